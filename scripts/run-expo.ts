import { PHONE_DIRECTORY, spawnExpo } from "./expo-cli";

spawnExpo(process.argv.slice(2), { projectDirectory: PHONE_DIRECTORY }).on("exit", (exitCode) => {
	process.exitCode = exitCode ?? 1;
});

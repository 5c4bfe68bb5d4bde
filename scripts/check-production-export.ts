import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { PHONE_DIRECTORY, runExpo } from "./expo-cli";

const PLATFORMS = ["ios", "android"];
const ENTRY_SOURCE = "/apps/phone/index.tsx";
const FORBIDDEN_SOURCE_PATTERN =
	/^\/(dev|test|bench)\/|\.test\.tsx?$|\/node_modules\/(react-native-web|react-dom)\//;

async function readJson<Value>(filePath: string): Promise<Value> {
	return JSON.parse(await readFile(filePath, "utf8"));
}

async function listBundleSources(outputDirectory: string, platform: string): Promise<string[]> {
	const { fileMetadata } = await readJson<{ fileMetadata: Record<string, { bundle: string }> }>(
		path.join(outputDirectory, "metadata.json"),
	);
	const sourceMapPath = path.join(outputDirectory, `${fileMetadata[platform]?.bundle}.map`);
	return (await readJson<{ sources: string[] }>(sourceMapPath)).sources;
}

function checkSources(platform: string, sources: string[]): void {
	// This also proves that the paths have the form that FORBIDDEN_SOURCE_PATTERN expects.
	if (!sources.includes(ENTRY_SOURCE)) throw new Error(`The ${platform} bundle lacks ${ENTRY_SOURCE}`);
	const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
	if (forbiddenSources.length > 0) {
		throw new Error(`The ${platform} bundle contains development code:\n${forbiddenSources.join("\n")}`);
	}
	console.log(`The ${platform} bundle has ${sources.length} modules and no development code.`);
}

async function checkProductionExport(): Promise<void> {
	const outputDirectory = await mkdtemp(path.join(tmpdir(), "amble-export-"));
	// The Hermes compiler for Linux is an x64 binary.
	const canCompileBytecode = process.platform !== "linux" || process.arch === "x64";
	const flags = [
		...PLATFORMS.map((platform) => `--platform=${platform}`),
		`--output-dir=${outputDirectory}`,
		...(canCompileBytecode ? [] : ["--no-bytecode"]),
		"--source-maps",
	];
	try {
		await runExpo(["export", ...flags], { projectDirectory: PHONE_DIRECTORY });
		for (const platform of PLATFORMS)
			checkSources(platform, await listBundleSources(outputDirectory, platform));
	} finally {
		await rm(outputDirectory, { recursive: true, force: true });
	}
}

checkProductionExport().catch((error: Error) => {
	console.error(error.message);
	process.exitCode = 1;
});

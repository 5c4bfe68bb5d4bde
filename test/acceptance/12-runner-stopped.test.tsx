import { screen, waitFor } from "@testing-library/react-native";
import { getRunnerGuidance } from "../../apps/desktop/src/guidance";
import { renderPairedPhone } from "../phone/render-with-desktop";
import { pressButton, sendMessage } from "../phone/user-steps";
import { CHAT_URL } from "../support/test-chat";

async function sendWhileRunnerIsStopped() {
	const { desktop } = await renderPairedPhone({ initialUrl: CHAT_URL });
	await desktop.fakeRunner.stop();
	await sendMessage("Shall we go out?");
	return desktop;
}

describe("Local runner stopped on the desktop. Send a message.", () => {
	it("reports runner_unavailable on the phone", async () => {
		await sendWhileRunnerIsStopped();

		expect(await screen.findByRole("alert")).toHaveTextContent(/Ollama isn’t running.*runner_unavailable/);
	});

	it("has startup guidance on the desktop", async () => {
		const { app } = await sendWhileRunnerIsStopped();

		await waitFor(() =>
			expect(getRunnerGuidance(app.runner.state.getValue())).toMatchObject({ command: "ollama serve" }),
		);
	});

	it("answers a retry once the runner is up", async () => {
		const desktop = await sendWhileRunnerIsStopped();
		await screen.findByText("runner_unavailable");
		await desktop.fakeRunner.start();

		await pressButton("Retry");

		expect(await screen.findByText("Nice day for a walk.")).toBeOnTheScreen();
	});
});

import { screen, waitFor } from "@testing-library/react-native";
import { readLatestTexts, renderPairedPhone } from "../phone/render-with-desktop";
import { sendMessage } from "../phone/user-steps";
import { CHAT_URL } from "../support/test-chat";

// The benchmark measures the 2 s limit of this check.
describe("Paired and using the host provider. Send a message on the phone.", () => {
	it("stores the phone's message on the desktop before the reply starts", async () => {
		const { desktop } = await renderPairedPhone({ initialUrl: CHAT_URL });
		desktop.fakeRunner.configure({ pauseAfterTokenCount: 0 });

		await sendMessage("Shall we go out?");

		await waitFor(async () =>
			expect(await readLatestTexts(desktop.app.database)).toEqual(["Shall we go out?", ""]),
		);
	});

	it("streams the host's reply on the phone", async () => {
		const { desktop } = await renderPairedPhone({ initialUrl: CHAT_URL });
		desktop.fakeRunner.configure({ reply: ["Nice day", " for a walk."], pauseAfterTokenCount: 1 });

		await sendMessage("Shall we go out?");

		expect(await screen.findByText(/^Nice day(?! for)/)).toBeOnTheScreen();
	});

	it("has the reply on both devices after both restart", async () => {
		const { desktop, phone } = await renderPairedPhone({ initialUrl: CHAT_URL });
		await sendMessage("Shall we go out?");
		await screen.findByRole("button", { name: "Copy reply" });

		await desktop.restart();
		await phone.restartApp(CHAT_URL);

		expect(await screen.findByText("Nice day for a walk.")).toBeOnTheScreen();
		expect(await readLatestTexts(desktop.app.database)).toEqual(["Shall we go out?", "Nice day for a walk."]);
	});
});

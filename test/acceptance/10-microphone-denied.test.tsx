import { screen } from "@testing-library/react-native";
import { renderChat } from "../phone/render-chat";
import { pressButton } from "../phone/user-steps";

describe("Microphone permission denied. Open Walk & Talk.", () => {
	async function openWalk() {
		const phone = await renderChat([], { deviceState: { recognitionAvailability: "permission_denied" } });
		await pressButton("Walk & Talk");
		await screen.findByRole("heading", { name: "Amble can’t hear you" });
		return phone;
	}

	it("An explanation and an Open Settings button are shown.", async () => {
		await openWalk();

		expect(screen.getByText(/^Allow the microphone to talk hands-free\./)).toBeOnTheScreen();
		expect(screen.getByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
	});

	it("opens the system settings from the button", async () => {
		const { services } = await openWalk();

		await pressButton("Open Settings");

		expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
	});

	it("starts listening on return with the permission granted", async () => {
		const { device } = await openWalk();

		device.updateState({ recognitionAvailability: "available" });

		expect(await screen.findByText("Listening")).toBeOnTheScreen();
	});
});

import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { renderPhoneApp } from "../../../../test/phone/render-phone-app";
import { pressButton } from "../../../../test/phone/user-steps";

it.each([
	[/^Providers/, "/providers"],
	[/^Voice/, "/settings/voice"],
	[/^Instructions/, "/settings/instructions"],
	[/^Appearance, System/, "/settings/appearance"],
	[/^Privacy/, "/settings/privacy"],
	[/^About, Version/, "/settings/about"],
])("leads from the row %s to %s", async (rowName, expectedPathname) => {
	const { getPathname } = await renderPhoneApp({ initialUrl: "/settings" });

	await pressButton(rowName);

	await waitFor(() => expect(getPathname()).toBe(expectedPathname));
});

it("keeps the dark appearance after a restart", async () => {
	const { restartApp } = await renderPhoneApp({ initialUrl: "/settings/appearance" });
	await userEvent.press(await screen.findByRole("radio", { name: "Dark" }));

	await restartApp("/settings");

	expect(await screen.findByText("Settings")).toHaveStyle({ color: "#FFFFFF" });
});

describe("Instructions", () => {
	async function typeInstructions(text) {
		const app = await renderPhoneApp({ initialUrl: "/settings" });
		await pressButton(/^Instructions/);
		fireEvent.changeText(await screen.findByLabelText("Your instructions"), text);
		return app;
	}

	it("saves the trimmed text", async () => {
		const { client } = await typeInstructions(" Be brief.\n");

		await pressButton("Save");

		await waitFor(() => expect(client.database.store.getValue("instructions")).toBe("Be brief."));
	});

	it("refuses more than 1,500 characters", async () => {
		await typeInstructions("🥖".repeat(1_501));

		expect(await screen.findByText("Shorten this by 1 character.")).toBeOnTheScreen();
		expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
	});

	it("keeps the text when saving fails", async () => {
		const { services } = await typeInstructions("Be brief.");
		services.keyValueStorage.failWritesAfter(0);

		await pressButton("Save");

		expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
		expect(screen.getByDisplayValue("Be brief.")).toBeOnTheScreen();
	});

	it.each([
		["Keep editing", "/settings/instructions"],
		["Discard", "/settings"],
	])("asks before unsaved text is lost, and after %j shows %s", async (answer, expectedPathname) => {
		const { getPathname } = await typeInstructions("Be brief.");

		await pressButton("Back");
		await pressButton(answer);

		await waitFor(() => expect(getPathname()).toBe(expectedPathname));
	});
});

import { screen } from "@testing-library/react-native";
import { renderPairedPhone } from "../../../../test/phone/render-with-desktop";
import { enterText, pressButton } from "../../../../test/phone/user-steps";

const initialUrl = "/providers/desktop";

async function addAddress(input: string) {
	await pressButton("Add an address");
	await enterText("Address", input);
	await pressButton("Add");
}

it("lists the desktop's models", async () => {
	await renderPairedPhone({ initialUrl });

	await pressButton("Model, demo");

	expect(await screen.findByRole("radio", { name: /^demo/ })).toBeOnTheScreen();
});

it("lists an address that the user adds", async () => {
	await renderPairedPhone({ initialUrl });

	await addAddress(" LocalHost ");

	expect(await screen.findByRole("button", { name: "Remove localhost" })).toBeOnTheScreen();
});

it("refuses an invalid address", async () => {
	await renderPairedPhone({ initialUrl });

	await addAddress("my desk");

	expect(await screen.findByText(/^Enter an address like/)).toBeOnTheScreen();
});

it("keeps the typed address after a failed write", async () => {
	const { phone } = await renderPairedPhone({ initialUrl });
	phone.services.keyValueStorage.failWritesAfter(0);

	await addAddress("localhost");

	expect(await screen.findByRole("alert")).toHaveTextContent(/^Couldn’t save/);
	expect(screen.getByLabelText("Address")).toHaveDisplayValue("localhost");
});

it("offers to pair again while the desktop is unreachable", async () => {
	const { desktop } = await renderPairedPhone({ initialUrl });

	await desktop.app.server.updateSettings({ isServerEnabled: false });

	expect(await screen.findByRole("button", { name: "Pair again" })).toBeOnTheScreen();
});

it("deletes the device token when the user unpairs", async () => {
	const { phone } = await renderPairedPhone({ initialUrl });

	await pressButton("Unpair this desktop");
	await pressButton("Unpair");

	await screen.findByText("Not paired");
	expect(await phone.services.secretStorage.getSecret("device-token")).toBeNull();
});

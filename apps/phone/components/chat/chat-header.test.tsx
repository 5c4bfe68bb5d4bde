import { screen, waitFor } from "@testing-library/react-native";
import { renderChat } from "../../../../test/phone/render-chat";
import { enterText, pressButton, selectMenuItem } from "../../../../test/phone/user-steps";

it("renames the conversation", async () => {
	await renderChat(["Hello", "Hi."]);
	await pressButton("More");
	await selectMenuItem("Rename");

	await enterText("Title", "Greetings");
	await pressButton("Save");

	expect(await screen.findByRole("heading", { name: "Greetings" })).toBeOnTheScreen();
});

it("shares the conversation as a Markdown file", async () => {
	const { services } = await renderChat(["Hello", "Hi."]);
	const shareSpy = jest.spyOn(services.privacy, "shareFile");
	await pressButton("More");

	await selectMenuItem("Share as Markdown");

	await waitFor(() =>
		expect(shareSpy).toHaveBeenCalledWith(expect.objectContaining({ name: "amble-hello.md" })),
	);
});

it("returns to the list after deleting the conversation", async () => {
	await renderChat(["Hello", "Hi."]);
	await pressButton("More");
	await selectMenuItem("Delete");

	await pressButton("Delete");

	expect(await screen.findByText("No conversations yet")).toBeOnTheScreen();
});

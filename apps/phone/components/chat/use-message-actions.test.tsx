import { waitFor } from "@testing-library/react-native";
import { renderChat } from "../../../../test/phone/render-chat";
import { pressButton, selectMenuItem } from "../../../../test/phone/user-steps";
import { CHAT_ID } from "../../../../test/support/test-chat";
import { readMessageTexts } from "../../../../test/support/test-rows";

it("copies a reply as Markdown", async () => {
	const { services } = await renderChat(["Hello", "**Hi**."]);

	await pressButton("Copy reply");

	expect(services.copyText).toHaveBeenCalledWith("**Hi**.");
});

it("copies a question from its menu", async () => {
	const { services } = await renderChat(["Hello", "Hi."]);
	await pressButton("You said: Hello");

	await selectMenuItem("Copy");

	await waitFor(() => expect(services.copyText).toHaveBeenCalledWith("Hello"));
});

it("replaces a finished reply on retry", async () => {
	const { client, device } = await renderChat(["Hello", "Hi."]);
	device.onDeviceModel.queueReply({ text: "Good day." });

	await pressButton("Retry reply");

	await waitFor(async () =>
		expect(await readMessageTexts(client.database, CHAT_ID)).toEqual(["Hello", "Good day."]),
	);
});

it("deletes a reply after a confirmation", async () => {
	const { client } = await renderChat(["Hello", "Hi."]);
	await pressButton("Delete reply");

	await pressButton("Delete");

	await waitFor(async () => expect(await readMessageTexts(client.database, CHAT_ID)).toEqual(["Hello"]));
});

it("ignores a second press of Retry while the first is pending", async () => {
	const { client } = await renderChat(["Hello", "Hi."]);
	const retrySpy = jest.spyOn(client.chat, "retryMessage").mockReturnValue(new Promise(() => undefined));

	await pressButton("Retry reply");
	await pressButton("Retry reply");

	expect(retrySpy).toHaveBeenCalledTimes(1);
});

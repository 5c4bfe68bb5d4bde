import { createObservable } from "@amble/core/utilities/observable";
import { createBindingContext } from "../window-context";
import { bindPreparation } from "./bind-preparation";

jest.mock("slint-ui", () => ({}));

function openChat() {
	const chat = { prepareReply: jest.fn(), cancelPreparation: jest.fn() };
	const app = { chat, database: {}, runner: { state: createObservable({}) } };
	const windowContext = { screen: createObservable("chat"), isWindowVisible: createObservable(true) };
	const isStreaming = createObservable(false);
	const context = createBindingContext(windowContext, app, jest.fn());
	return {
		chat,
		isStreaming,
		...windowContext,
		...bindPreparation(context, createObservable("lisbon"), isStreaming),
	};
}

it("prepares the conversation that opens", () => {
	expect(openChat().chat.prepareReply.mock.calls).toEqual([["lisbon"]]);
});

it("prepares again when a typed request's reply ends", () => {
	const { chat, isStreaming, prepareAfterReply } = openChat();
	isStreaming.setValue(true);
	prepareAfterReply();
	chat.prepareReply.mockClear();

	isStreaming.setValue(false);

	expect(chat.prepareReply).toHaveBeenCalledTimes(1);
});

it("does not prepare when another client's reply ends", () => {
	const { chat, isStreaming } = openChat();
	isStreaming.setValue(true);
	chat.prepareReply.mockClear();

	isStreaming.setValue(false);

	expect(chat.prepareReply).not.toHaveBeenCalled();
});

it.each([
	["screen", "host"],
	["isWindowVisible", false],
])("cancels when %s becomes %p", (name, value) => {
	const window = openChat();

	window[name].setValue(value);

	expect(window.chat.cancelPreparation).toHaveBeenCalledTimes(1);
});

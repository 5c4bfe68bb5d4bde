import { getMessageCaption, getMessageErrorCode } from "./message-description";

const REPLY = {
	conversationId: "",
	role: "assistant",
	text: "",
	providerId: "desktopHost",
	model: "qwen3",
	status: "done",
};

it.each([
	[{}, "qwen3"],
	[{ status: "stopped" }, "Stopped · qwen3"],
	[{ providerId: "onDevice" }, "On-device"],
	[{ providerId: "mistral", model: "mistral-small" }, "Mistral · mistral-small"],
])("captions a reply with %j", (fields, expectedCaption) => {
	expect(getMessageCaption({ ...REPLY, ...fields })).toBe(expectedCaption);
});

it.each([
	[{ status: "stopped" }, ""],
	[{ status: "interrupted" }, "stream_interrupted"],
	[{ status: "error", errorCode: "runner_auth" }, "runner_auth"],
	[{ status: "error" }, "unknown_error"],
])("finds the error code of a reply with %j", (fields, expectedCode) => {
	expect(getMessageErrorCode({ ...REPLY, ...fields })).toBe(expectedCode);
});

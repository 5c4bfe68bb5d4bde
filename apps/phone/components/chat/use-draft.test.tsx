import { setDraft } from "@amble/core/chat/drafts";
import { createAppStore } from "@amble/core/store/schema";
import { act, renderHook } from "@testing-library/react-native";
import { ClientContext } from "../../hooks/use-client";
import { useDraft } from "./use-draft";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function streamTexts(texts: string[]) {
	const store = createAppStore();
	const client = { database: { store } };
	const { result } = renderHook(() => useDraft("reply"), {
		wrapper: ({ children }) => <ClientContext value={client}>{children}</ClientContext>,
	});
	for (const text of texts)
		act(() => setDraft(store, { id: "reply", conversationId: "chat", text }, "streaming"));
	return result;
}

it("renders only the first token of a burst at once", () => {
	const result = streamTexts(["One", "One two", "One two three"]);

	expect(result.current.text).toBe("One");
});

it("renders the rest of a burst after 50 ms", () => {
	const result = streamTexts(["One", "One two", "One two three"]);

	act(() => jest.advanceTimersByTime(50));

	expect(result.current.text).toBe("One two three");
});

import { createObservable, type Observable } from "@amble/core/utilities/observable";
import type { BindingContext } from "../window-context";

/** Has the runner prepare the next reply of the chat on screen: when it opens, and after each reply. */
export function bindPreparation(
	context: BindingContext,
	conversationId: Observable<string>,
	isStreaming: Observable<boolean>,
): void {
	const { screen, isOnScreen } = context;
	const { chat, runner } = context.app;
	const isChatVisible = createObservable(false);

	function updateVisibility(): void {
		isChatVisible.setValue(screen.getValue() === "chat" && isOnScreen.getValue());
	}

	function prepareReply(): void {
		if (isChatVisible.getValue() && !isStreaming.getValue()) chat.prepareReply(conversationId.getValue());
	}

	isChatVisible.subscribe((isVisible) => (isVisible ? prepareReply() : chat.cancelPreparation()));
	for (const source of [conversationId, isStreaming, runner.state])
		context.addCleanup(source.subscribe(prepareReply));
	context.observeValue(screen, updateVisibility);
	context.observeValue(isOnScreen, updateVisibility);
}

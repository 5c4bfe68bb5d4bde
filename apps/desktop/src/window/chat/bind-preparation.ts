import { createObservable, type Observable } from "@amble/core/utilities/observable";
import type { BindingContext } from "../window-context";

export interface Preparation {
	/** Only a typed request calls this. A phone or a walk prepares its own context, which this would replace. */
	prepareAfterReply(): void;
}

/** Has the runner prepare the next reply of the chat while it is on screen. */
export function bindPreparation(
	context: BindingContext,
	conversationId: Observable<string>,
	isStreaming: Observable<boolean>,
): Preparation {
	const { screen, isWindowVisible } = context;
	const { chat, runner } = context.app;
	const isChatVisible = createObservable(false);
	let isPreparationDue = false;

	function updateVisibility(): void {
		isChatVisible.setValue(screen.getValue() === "chat" && isWindowVisible.getValue());
	}

	function prepareIfDue(): void {
		if (!isPreparationDue || !isChatVisible.getValue() || isStreaming.getValue()) return;
		isPreparationDue = false;
		chat.prepareReply(conversationId.getValue());
	}

	function requestPreparation(): void {
		isPreparationDue = true;
		prepareIfDue();
	}

	isChatVisible.subscribe((isVisible) => (isVisible ? requestPreparation() : chat.cancelPreparation()));
	context.addCleanup(conversationId.subscribe(requestPreparation));
	context.addCleanup(runner.state.subscribe(requestPreparation));
	context.observeValue(isStreaming, prepareIfDue);
	context.observeValue(screen, updateVisibility);
	context.observeValue(isWindowVisible, updateVisibility);
	return { prepareAfterReply: requestPreparation };
}

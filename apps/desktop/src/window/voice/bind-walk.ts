import type { ErrorDescription } from "@amble/core/chat/error-descriptions";
import { RUNNER_NAMES } from "@amble/core/providers/provider-ids";
import { startWalkSession, type WalkDependencies, type WalkSession } from "@amble/core/voice/walk-session";
import { joinTexts } from "@amble/core/voice/words";
import type { Composer } from "../chat/bind-composer";
import { describeDesktopError } from "../chat/message-description";
import { getRunnerChipText } from "../host/descriptions";
import type { BindingContext } from "../window-context";
import { type AvatarModelGlobal, loadAvatarModel, startAvatarAnimation } from "./avatar-animation";
import { getWalkContent, type WalkContent } from "./walk-content";

interface WalkGlobal {
	is_open: boolean;
	content: WalkContent;
	model_label: string;
	level: number;
	interrupt_reply(): void;
	pause_walk(): void;
	resume_walk(): void;
	retry_turn(): void;
	open_settings(): void;
	end_walk(): void;
}

interface WalkView {
	startWalk(conversationId: string): void;
	endWalk(): void;
}

export function bindWalk(
	context: BindingContext,
	composer: Composer,
	services: Pick<WalkDependencies, "recognizer" | "synthesizer" | "audio">,
): WalkView {
	const { chat, runner, database } = context.app;
	const { store } = database;
	const walk = context.getGlobal<WalkGlobal>("Walk");
	const avatarModel = context.getGlobal<AvatarModelGlobal>("AvatarModel");
	let session: WalkSession | undefined;
	let stopAnimation: (() => void) | undefined;

	function describeError(errorCode: string): ErrorDescription {
		return describeDesktopError(errorCode, RUNNER_NAMES[runner.state.getValue().runner], "desktopHost");
	}

	function showContent(): void {
		if (session)
			walk.content = getWalkContent(session.state.getValue(), session.caption.getValue(), describeError);
	}

	function showLevel(): void {
		const level =
			session?.state.getValue().status === "speaking" ? session.mouthAmplitude : session?.microphoneLevel;
		walk.level = level?.getValue() ?? 0;
	}

	function updateAnimation(): void {
		stopAnimation?.();
		const isVisible = context.isWindowVisible.getValue() && store.getValue("avatarEnabled");
		stopAnimation = session && isVisible ? startAvatarAnimation(avatarModel, session) : undefined;
	}

	function startWalk(conversationId: string): void {
		session = startWalkSession({ ...services, conversationId, store, chat, describeError });
		const typedText = composer.getText();
		session.unsentText.subscribe((speech) => composer.setText(joinTexts(typedText, speech)));
		for (const source of [session.state, session.caption]) source.subscribe(showContent);
		for (const source of [session.mouthAmplitude, session.microphoneLevel]) source.subscribe(showLevel);
		showContent();
		updateAnimation();
		walk.is_open = true;
	}

	function endWalk(): void {
		session?.endWalk();
		session = undefined;
		updateAnimation();
		walk.is_open = false;
	}

	loadAvatarModel(avatarModel);
	context.bindCallbacks(walk, {
		interrupt_reply: () => session?.interruptReply(),
		pause_walk: () => session?.pauseWalk(),
		resume_walk: () => session?.resumeWalk(),
		retry_turn: () => session?.retryTurn(),
		open_settings: () => context.screen.setValue("voice"),
		end_walk: endWalk,
	});
	context.observeValue(context.isWindowVisible, (isWindowVisible) => {
		// The microphone is never open without a window that shows it.
		if (!isWindowVisible) session?.pauseWalk();
		updateAnimation();
	});
	context.observeValue(runner.state, (state) => {
		walk.model_label = getRunnerChipText(state);
	});
	return { startWalk, endWalk };
}

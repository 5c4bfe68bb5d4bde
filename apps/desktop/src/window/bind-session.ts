import { ERASE_CONFIRMATION, RECOVERY_DESCRIPTIONS } from "@amble/core/store/recovery-descriptions";
import type { Unsubscribe } from "@amble/core/utilities/emitter";
import type { DesktopRecoveryReason, DesktopSession, DesktopState } from "../desktop-session";
import type { VoiceServices } from "../services/audio/voice-services";
import { bindChatScreen } from "./chat/bind-chat-screen";
import { bindDevices } from "./host/bind-devices";
import { bindPairing } from "./host/bind-pairing";
import { bindRunner } from "./host/bind-runner";
import { bindServer } from "./host/bind-server";
import { bindSettings } from "./settings/bind-settings";
import { bindTransfers } from "./settings/bind-transfers";
import { bindSidebar } from "./sidebar/bind-sidebar";
import type { NoticeText } from "./structs";
import { bindVoice } from "./voice/bind-voice";
import { type BindingContext, createBindingContext, type WindowContext } from "./window-context";

const DESKTOP_RECOVERY_DESCRIPTIONS: Record<DesktopRecoveryReason, NoticeText> = {
	...RECOVERY_DESCRIPTIONS,
	keyringUnavailable: {
		title: "Unlock your keyring",
		detail:
			"The key to your conversations is in the system keyring, which is locked or not running. Unlock it, then try again. Nothing has been changed or deleted.",
	},
};

const SECRET_LOCATIONS: Record<DesktopSession["secretLocation"], NoticeText> = {
	keyring: {
		title: "Keys are in the system keyring",
		detail: "The encryption key and your tokens are never part of an export or a sync.",
	},
	file: {
		title: "Keys are in a file that only you can read",
		detail:
			"This computer had no keyring when Amble first ran, so the encryption key and your tokens are stored beside your conversations.",
	},
};

const SCREENS_BY_STATUS = { running: "chat", needsRecovery: "recovery", stopped: "stopped" } as const;

interface SessionGlobal {
	data_directory: string;
	secret_location: NoticeText;
	recovery: NoticeText;
	restart_app(): void;
	delete_all_data(): void;
}

function bindScreens(context: BindingContext, voice: VoiceServices): void {
	bindSettings(context);
	bindTransfers(context);
	bindServer(context);
	bindRunner(context);
	bindPairing(context);
	bindDevices(context);
	const chatScreen = bindChatScreen(context);
	bindSidebar(context, chatScreen);
	bindVoice(context, chatScreen, voice);
}

/** Binds the screens to each app that the session starts, and shows the recovery screen if none starts. */
export function bindSession(
	context: WindowContext,
	session: DesktopSession,
	voice: VoiceServices,
): Unsubscribe {
	const sessionGlobal = context.getGlobal<SessionGlobal>("Session");
	const cleanups: (() => void)[] = [];

	/** In reverse order: ending a walk writes its unsent text to the composer, whose cleanup stores it. */
	function unbindScreens(): void {
		for (const cleanup of cleanups.splice(0).reverse()) cleanup();
	}

	function showState(state: DesktopState): void {
		unbindScreens();
		sessionGlobal.secret_location = SECRET_LOCATIONS[session.secretLocation];
		if (state.status === "needsRecovery")
			sessionGlobal.recovery = DESKTOP_RECOVERY_DESCRIPTIONS[state.reason];
		if (state.status === "running") {
			bindScreens(
				createBindingContext(context, state.app, (cleanup) => cleanups.push(cleanup)),
				voice,
			);
		}
		context.screen.setValue(SCREENS_BY_STATUS[state.status]);
	}

	sessionGlobal.data_directory = session.dataDirectory;
	context.bindCallbacks(sessionGlobal, {
		async restart_app() {
			await session.restartApp();
			if (session.state.getValue().status === "running") return;
			context.showToast({ tone: "warning", title: "Your data still doesn’t open", detail: "" });
		},
		async delete_all_data() {
			const confirmation = { ...ERASE_CONFIRMATION, action: "Delete everything" };
			if (!(await context.dialogs.confirmAction(confirmation, "destructive"))) return;
			await session.deleteAllData().then(
				() => context.showToast({ tone: "success", title: "All data was deleted", detail: "" }),
				() =>
					context.showToast({
						tone: "error",
						title: "Some data wasn’t deleted",
						detail: "Check that your keyring is unlocked, then try again.",
					}),
			);
		},
	});
	showState(session.state.getValue());
	const unsubscribeFromSession = session.state.subscribe(showState);

	return () => {
		unsubscribeFromSession();
		unbindScreens();
	};
}

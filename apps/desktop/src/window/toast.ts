import { debounce } from "es-toolkit/function";
import { type AppWindow, getGlobal } from "./load-ui";
import { NO_NOTICE, type ToastContent } from "./structs";

const TOAST_DURATION_MS = 5_000;

export type ShowToast = (content: ToastContent) => void;

export function bindToast(appWindow: AppWindow): ShowToast {
	const toastState = getGlobal<{ content: ToastContent }>(appWindow, "ToastState");
	const scheduleHide = debounce(() => {
		toastState.content = { ...NO_NOTICE, tone: "neutral" };
	}, TOAST_DURATION_MS);
	return (content) => {
		toastState.content = content;
		scheduleHide();
	};
}

import { type AppWindow, getGlobal } from "./load-ui";

const TOAST_DURATION_MS = 5_000;

interface Toast {
	tone: "success" | "warning" | "error";
	title: string;
	detail: string;
}

export type ShowToast = (toast: Toast) => void;

export function bindToast(appWindow: AppWindow): ShowToast {
	const toastState = getGlobal<{ content: Toast }>(appWindow, "ToastState");
	let timer: NodeJS.Timeout | undefined;
	return (toast) => {
		toastState.content = toast;
		clearTimeout(timer);
		timer = setTimeout(() => {
			toastState.content = { ...toast, title: "" };
		}, TOAST_DURATION_MS).unref();
	};
}

/** The `Status` struct of ui/components/status-label.slint. */
export interface Status {
	text: string;
	tone: "neutral" | "success" | "warning" | "error";
}

/** The `NoticeText` struct of ui/components/notice.slint. */
export interface NoticeText {
	title: string;
	detail: string;
}

/** The `ToastContent` struct of ui/components/toast.slint. */
export interface ToastContent extends NoticeText {
	tone: Status["tone"];
}

/** The required fields of the `Option` struct of ui/components/menu.slint. */
export interface Option {
	value: string;
	label: string;
}

/** A screen hides a notice whose title is empty. */
export const NO_NOTICE: NoticeText = { title: "", detail: "" };

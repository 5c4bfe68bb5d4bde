import type { ForegroundMonitor } from "@amble/core/services";
import { AppState } from "react-native";

export const foregroundMonitor: ForegroundMonitor = {
	subscribe(listener) {
		const subscription = AppState.addEventListener("change", (state) => {
			// iOS reports `inactive` while a system prompt covers the app, which is still in the foreground.
			if (state !== "inactive") listener({ isForeground: state === "active" });
		});
		return () => subscription.remove();
	},
};

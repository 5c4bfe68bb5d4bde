import { showToast } from "../components/ui/toast";
import { useServices } from "./use-services";

/** Returns a function that opens `url` in another app. It reports a failure with a toast. */
export function useOpenLink(): (url: string) => void {
	const { openUrl } = useServices();
	return (url) => {
		openUrl(url).catch(() => showToast("No app on this phone can open that link.", "error"));
	};
}

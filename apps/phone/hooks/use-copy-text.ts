import { playHaptic } from "../components/ui/haptics";
import { showToast } from "../components/ui/toast";
import { useServices } from "./use-services";

/** Returns a function that writes to the clipboard and reports its own failure. */
export function useCopyText(): (text: string, onCopied: () => void) => Promise<void> {
	const { copyText } = useServices();

	return async (text, onCopied) => {
		try {
			await copyText(text);
			playHaptic("success");
			onCopied();
		} catch {
			showToast("Couldn’t copy. Try again.", "error");
		}
	};
}

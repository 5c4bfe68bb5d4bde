import { router } from "expo-router";
import { useClientLifecycle } from "./use-client-lifecycle";

/**
 * Returns a function that removes all data and secrets and returns to the first launch. Every screen unmounts
 * when it is called, so report a rejection with a toast.
 */
export function useEraseAllData(): () => Promise<void> {
	const lifecycle = useClientLifecycle();
	return async () => {
		await lifecycle.eraseAllData();
		router.dismissTo("/");
	};
}

import { createContext } from "react";
import { useRequiredContext } from "./use-required-context";

type EraseAllData = () => Promise<void>;

export const EraseAllDataContext = createContext<EraseAllData | undefined>(undefined);

/**
 * Returns a function that removes all data and secrets and returns to the first launch. Every screen unmounts
 * when it is called, so report a rejection with a toast.
 */
export function useEraseAllData(): EraseAllData {
	return useRequiredContext(EraseAllDataContext, "EraseAllDataContext");
}

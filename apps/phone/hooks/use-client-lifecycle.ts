import { createContext } from "react";
import type { ClientLifecycle } from "../client-lifecycle";
import { useRequiredContext } from "./use-required-context";

export const ClientLifecycleContext = createContext<ClientLifecycle | undefined>(undefined);

export function useClientLifecycle(): ClientLifecycle {
	return useRequiredContext(ClientLifecycleContext, "ClientLifecycleContext");
}

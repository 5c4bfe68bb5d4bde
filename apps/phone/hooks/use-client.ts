import type { PhoneClient } from "@amble/core/phone-client";
import { createContext } from "react";
import { useRequiredContext } from "./use-required-context";

export const ClientContext = createContext<PhoneClient | undefined>(undefined);

export function useClient(): PhoneClient {
	return useRequiredContext(ClientContext, "ClientContext");
}

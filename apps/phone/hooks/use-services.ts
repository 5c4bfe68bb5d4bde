import { createContext } from "react";
import type { PhoneServices } from "../services/phone-services";
import { useRequiredContext } from "./use-required-context";

export const ServicesContext = createContext<PhoneServices | undefined>(undefined);

export function useServices(): PhoneServices {
	return useRequiredContext(ServicesContext, "ServicesContext");
}

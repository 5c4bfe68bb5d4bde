import type { StorageServices } from "@amble/core/services";
import type { RecoveryReason } from "@amble/core/store/database";

/** Each function changes an initialized storage so that the next launch needs recovery for that reason. */
export const STORAGE_FAULTS: Record<RecoveryReason, (services: StorageServices) => Promise<void>> = {
	missingKey: ({ secretStorage }) => secretStorage.deleteSecret("storage-key"),
	newerFormat: ({ keyValueStorage }) => keyValueStorage.setItem("format-version", "99"),
	unreadable: ({ keyValueStorage }) => keyValueStorage.setItem("settings", "damaged"),
};

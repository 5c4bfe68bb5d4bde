import type { RecoveryReason } from "./database";

interface Description {
	title: string;
	detail: string;
}

export const RECOVERY_DESCRIPTIONS: Record<RecoveryReason, Description> = {
	missingKey: {
		title: "Amble can’t unlock your data",
		detail:
			"The key that protects your conversations isn’t in this device’s secure storage. This can happen after a restore or a move to a new device. Nothing has been changed or deleted.",
	},
	newerFormat: {
		title: "Update Amble to continue",
		detail:
			"Your conversations were saved by a newer version of Amble. Install the latest version to open them. Nothing has been changed or deleted.",
	},
	unreadable: {
		title: "Amble can’t read your data",
		detail:
			"Your saved conversations didn’t open. Check that this device has free space, restart it, then try again. Nothing has been changed or deleted.",
	},
};

/** The confirmation before all data is deleted, on the recovery screen and in the Privacy panel. */
export const ERASE_CONFIRMATION: Description = {
	title: "Delete all data?",
	detail:
		"This removes every conversation, key, pairing and setting from this device, and can’t be undone. Your other device keeps its copy, and pairing again brings those conversations back.",
};

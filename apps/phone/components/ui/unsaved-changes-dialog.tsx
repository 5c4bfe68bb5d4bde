import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { type ReactElement, useState } from "react";
import { Dialog } from "./dialog";

/** Asks before the back button, the back gesture or a link leaves a screen with unsaved changes. */
export function UnsavedChangesDialog({ hasChanges }: { hasChanges: boolean }): ReactElement {
	const navigation = useNavigation();
	const [blockedAction, setBlockedAction] = useState<NavigationAction>();
	usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

	function discardChanges(): void {
		setBlockedAction(undefined);
		if (blockedAction) navigation.dispatch(blockedAction);
	}

	return (
		<Dialog
			isOpen={blockedAction !== undefined}
			title="Discard your changes?"
			message="What you typed hasn’t been saved."
			confirmLabel="Discard"
			cancelLabel="Keep editing"
			isDestructive
			onConfirm={discardChanges}
			onCancel={() => setBlockedAction(undefined)}
		/>
	);
}

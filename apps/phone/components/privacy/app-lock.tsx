import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useClient } from "../../hooks/use-client";
import { useObservable } from "../../hooks/use-observable";
import { useServices } from "../../hooks/use-services";
import { useSetting } from "../../hooks/use-store";
import { OverlaysHiddenContext } from "../ui/overlay";
import { showToast } from "../ui/toast";
import { createLockController } from "./lock-controller";
import { LockScreen } from "./lock-screen";

/** Covers `children` while the app is locked. They stay mounted, so that a walk or a reply continues. */
export function AppLock({ children }: { children: ReactNode }): ReactElement {
	const { privacy, foregroundMonitor } = useServices();
	const { store } = useClient().database;
	const isEnabled = useSetting("isAppLockEnabled");
	const [controller] = useState(() =>
		createLockController(
			() => store.getValue("isAppLockEnabled"),
			() => privacy.authenticateUser("Unlock Amble"),
		),
	);
	const status = useObservable(controller.status);
	const isLocked = status !== "unlocked";

	useEffect(() => {
		void controller.requestUnlock();
		return foregroundMonitor.subscribe(controller.handleForegroundChange);
	}, [controller, foregroundMonitor]);

	useEffect(() => {
		privacy.setHiddenInAppSwitcher(isEnabled).catch(() => {
			if (isEnabled) showToast("Amble may be visible in the app switcher until you restart it.", "error");
		});
	}, [privacy, isEnabled]);

	return (
		<View style={styles.container}>
			{/* If the view could be flattened, changing its props would move every native screen to a new parent. */}
			<View collapsable={false} aria-hidden={isLocked} style={[styles.container, isLocked && styles.hidden]}>
				<OverlaysHiddenContext value={isLocked}>{children}</OverlaysHiddenContext>
			</View>
			{isLocked && <LockScreen hasFailed={status === "failed"} onUnlock={controller.requestUnlock} />}
		</View>
	);
}

const styles = StyleSheet.create({
	container: { flex: 1 },
	hidden: { opacity: 0, pointerEvents: "none" },
});

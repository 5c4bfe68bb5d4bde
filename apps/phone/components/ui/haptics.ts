import * as Haptics from "expo-haptics";

const HAPTIC_EFFECTS = {
	press: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
	longPress: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
	success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
} satisfies Record<string, () => Promise<void>>;

export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
	// The call rejects on a device with no vibration motor, where the visual feedback is enough.
	HAPTIC_EFFECTS[effect]().catch(() => undefined);
}

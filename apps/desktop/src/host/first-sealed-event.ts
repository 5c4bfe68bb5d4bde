import type { SecureChannel } from "@amble/core/connection/secure-channel";

/**
 * Calls `listener` once, when the phone has proved that it holds the session keys. The handshake does not prove
 * that, because anyone who recorded it can replay it. Any other event is out of order as the first one.
 */
export function onFirstSealedEvent(channel: SecureChannel, listener: () => void): void {
	const subscriptions = [
		channel.onEvent("connection:ping", handleEvent),
		channel.onEvent("sync:pull", handleEvent),
	];

	function handleEvent(): void {
		for (const unsubscribe of subscriptions) unsubscribe();
		listener();
	}
}

import { Message, sessionBus, Variant } from "dbus-next";
import type { VirtualDesktop } from "./virtual-desktop";

/** Stands in for a desktop's panel: a StatusNotifierWatcher on the virtual desktop's bus. */
export async function startSystemTray({ environment }: VirtualDesktop) {
	const bus = sessionBus({ busAddress: environment.DBUS_SESSION_BUS_ADDRESS });
	const iconBusName = new Promise<string>((resolve) => {
		bus.addMethodHandler((message: Message) => {
			const isRegistration = message.member === "RegisterStatusNotifierItem";
			if (isRegistration) resolve(message.sender);
			// The only other call reads the property IsStatusNotifierHostRegistered.
			bus.send(
				isRegistration
					? Message.newMethodReturn(message)
					: Message.newMethodReturn(message, "v", [new Variant("b", true)]),
			);
			return true;
		});
	});
	await bus.requestName("org.kde.StatusNotifierWatcher", 0);

	return {
		waitForIcon: () => iconBusName,
		async clickIcon() {
			const icon = {
				destination: await iconBusName,
				path: "/StatusNotifierItem",
				interface: "org.kde.StatusNotifierItem",
			};
			await bus.call(new Message({ ...icon, member: "Activate", signature: "ii", body: [0, 0] }));
		},
		close: () => bus.disconnect(),
	};
}

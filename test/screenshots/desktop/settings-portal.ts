import { Message, sessionBus, Variant } from "dbus-next";
import type { VirtualDesktop } from "../../e2e/desktop/support/virtual-desktop";

/** The values of the setting `org.freedesktop.appearance.color-scheme`. */
const COLOR_SCHEME_CODES = { dark: 1, light: 2 };

/** Stands in for the XDG portal, from which Slint reads the system's colour scheme. */
export async function startSettingsPortal({ environment }: VirtualDesktop, colorScheme: "dark" | "light") {
	const bus = sessionBus({ busAddress: environment.DBUS_SESSION_BUS_ADDRESS });
	bus.addMethodHandler((message: Message) => {
		if (message.member !== "ReadOne" || message.body[1] !== "color-scheme") return false;
		bus.send(Message.newMethodReturn(message, "v", [new Variant("u", COLOR_SCHEME_CODES[colorScheme])]));
		return true;
	});
	await bus.requestName("org.freedesktop.portal.Desktop", 0);
	return { close: () => bus.disconnect() };
}

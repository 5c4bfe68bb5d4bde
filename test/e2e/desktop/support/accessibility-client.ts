import { Message, type MessageBus, sessionBus, Variant } from "dbus-next";
import type { VirtualDesktop } from "./virtual-desktop";

/** A bus name and an object path. */
type Reference = [string, string];

const LAUNCHER: Reference = ["org.a11y.Bus", "/org/a11y/bus"];
const REGISTRY_ROOT: Reference = ["org.a11y.atspi.Registry", "/org/a11y/atspi/accessible/root"];
const PROPERTIES = "org.freedesktop.DBus.Properties";
const ACCESSIBLE = "org.a11y.atspi.Accessible";
/** Values of AtspiRole: combo box, list item, password text, button, radio button, slider, toggle button, entry. */
const CONTROL_ROLES = [11, 32, 40, 43, 44, 51, 62, 79];
/** Bit positions of AtspiStateType. */
const STATE_BITS = { checked: 4, focused: 12 };

export type AccessibilityClient = Awaited<ReturnType<typeof connectAccessibilityClient>>;

export interface AccessibleElement {
	reference: Reference;
	label: string;
	isControl: boolean;
}

async function callMethod(
	bus: MessageBus,
	[destination, path]: Reference,
	method: string,
	signature = "",
	body: unknown[] = [],
) {
	const separatorIndex = method.lastIndexOf(".");
	const [interfaceName, member] = [method.slice(0, separatorIndex), method.slice(separatorIndex + 1)];
	const reply = await bus.call(
		new Message({ destination, path, interface: interfaceName, member, signature, body }),
	);
	return reply?.body[0];
}

/** Reads and operates windows through AT-SPI, as a screen reader does. */
export async function connectAccessibilityClient({ environment }: VirtualDesktop) {
	const session = sessionBus({ busAddress: environment.DBUS_SESSION_BUS_ADDRESS });
	for (const property of ["IsEnabled", "ScreenReaderEnabled"]) {
		await callMethod(session, LAUNCHER, `${PROPERTIES}.Set`, "ssv", [
			"org.a11y.Status",
			property,
			new Variant("b", true),
		]);
	}
	const bus = sessionBus({ busAddress: await callMethod(session, LAUNCHER, "org.a11y.Bus.GetAddress") });

	async function listElements(reference = REGISTRY_ROOT): Promise<AccessibleElement[]> {
		const [name, role, children] = await Promise.all([
			callMethod(bus, reference, `${PROPERTIES}.Get`, "ss", [ACCESSIBLE, "Name"]),
			callMethod(bus, reference, `${ACCESSIBLE}.GetRole`),
			callMethod(bus, reference, `${ACCESSIBLE}.GetChildren`),
		]);
		// An element can be removed during the walk.
		const descendants = await Promise.all(
			children.map((child: Reference) => listElements(child).catch(() => [])),
		);
		return [{ reference, label: name.value, isControl: CONTROL_ROLES.includes(role) }, ...descendants.flat()];
	}

	return {
		listElements,
		activateElement: ({ reference }: AccessibleElement) =>
			callMethod(bus, reference, "org.a11y.atspi.Action.DoAction", "i", [0]),
		focusElement: ({ reference }: AccessibleElement) =>
			callMethod(bus, reference, "org.a11y.atspi.Component.GrabFocus"),
		readText: ({ reference }: AccessibleElement): Promise<string> =>
			callMethod(bus, reference, "org.a11y.atspi.Text.GetText", "ii", [0, -1]),
		/** Returns x, y, width and height, relative to the window. */
		readBounds: ({ reference }: AccessibleElement): Promise<[number, number, number, number]> =>
			callMethod(bus, reference, "org.a11y.atspi.Component.GetExtents", "u", [1]),
		async hasState({ reference }: AccessibleElement, state: keyof typeof STATE_BITS) {
			const [lowBits] = await callMethod(bus, reference, `${ACCESSIBLE}.GetState`);
			return (lowBits & (1 << STATE_BITS[state])) !== 0;
		},
		disconnect() {
			bus.disconnect();
			session.disconnect();
		},
	};
}

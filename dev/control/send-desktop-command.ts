import type { DesktopCommand, DesktopStatus } from "./desktop-commands";

declare global {
	interface Window {
		/** Set by an end-to-end test that runs a desktop of its own. */
		controlServerUrl?: string;
	}
}

export async function sendDesktopCommand(command: DesktopCommand): Promise<DesktopStatus> {
	const serverUrl = window.controlServerUrl ?? process.env.EXPO_PUBLIC_CONTROL_SERVER_URL;
	const response = await fetch(`${serverUrl}/${command}`, { method: "POST" });
	if (!response.ok) throw new Error(`Desktop command ${command} failed with HTTP status ${response.status}`);
	return response.json();
}

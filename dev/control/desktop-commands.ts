export const DESKTOP_COMMANDS = [
	"getStatus",
	"getPairing",
	"stopRunner",
	"startRunner",
	"revokeDevices",
	"reset",
] as const;

export type DesktopCommand = (typeof DESKTOP_COMMANDS)[number];

/** The response to every command. */
export interface DesktopStatus {
	port: number;
	runnerDescription: string;
	isRunnerRunning: boolean;
	/** Present after `getPairing`, unless pairing is locked. */
	pairing?: { code: string; qrPayload: string };
}

import { type ReactNode, useCallback, useEffect, useState } from "react";
import type { DesktopCommand, DesktopStatus } from "../control/desktop-commands";
import { sendDesktopCommand } from "../control/send-desktop-command";
import { ActionRow, ControlGroup, SwitchRow } from "./control-rows";

export function DesktopControls(): ReactNode {
	const [status, setStatus] = useState<DesktopStatus>();
	const runCommand = useCallback((command: DesktopCommand): void => {
		sendDesktopCommand(command).then(setStatus, () => setStatus(undefined));
	}, []);

	useEffect(() => runCommand("getStatus"), [runCommand]);

	return (
		<ControlGroup
			title="Desktop"
			footer={status ? `127.0.0.1:${status.port} · ${status.runnerDescription}` : "Not connected"}
		>
			<SwitchRow
				label="Runner stopped"
				isOn={status?.isRunnerRunning === false}
				onChange={(isStopped) => runCommand(isStopped ? "stopRunner" : "startRunner")}
			/>
			<ActionRow
				label="Paired phones"
				buttonLabel="Revoke"
				onRun={() => sendDesktopCommand("revokeDevices")}
			/>
		</ControlGroup>
	);
}

import { eraseDatabase, openDatabase } from "@amble/core/store/database";
import { type ReactNode, useState } from "react";
import { useAppFonts } from "../../apps/phone/theme/fonts";
import { sendDesktopCommand } from "../control/send-desktop-command";
import { browserStorageServices } from "../phone/browser-storage";
import type { FakeDevice } from "../phone/fake-device";
import { storeSampleConversations } from "../phone/sample-conversations";
import { DEVICE_STATE_KEY } from "../phone/storage-names";
import { CloudKeyList } from "./cloud-key-list";
import { ActionRow, ControlGroup } from "./control-rows";
import { DesktopControls } from "./desktop-controls";
import { PhoneControls, VoiceControls } from "./device-controls";
import { PhoneFrame } from "./phone-frame";

async function addSampleConversations(): Promise<void> {
	const result = await openDatabase(browserStorageServices);
	if (result.status !== "opened") throw new Error(`openDatabase requires recovery, reason ${result.reason}`);
	await storeSampleConversations(result.database);
	await result.database.saveSettings({ hasCompletedFirstLaunch: true });
	await result.database.close();
}

async function resetBothApps(): Promise<void> {
	await eraseDatabase(browserStorageServices);
	localStorage.removeItem(DEVICE_STATE_KEY);
	await sendDesktopCommand("reset");
}

export function PreviewPage(): ReactNode {
	useAppFonts();
	const [device, setDevice] = useState<FakeDevice>();
	const [isAppRunning, setIsAppRunning] = useState(true);
	const [launchCount, setLaunchCount] = useState(0);

	/** Runs `changeStorage` while the app is not running. */
	async function relaunchApp(changeStorage?: () => Promise<void>): Promise<void> {
		setIsAppRunning(false);
		try {
			await changeStorage?.();
		} finally {
			setIsAppRunning(true);
			setLaunchCount((count) => count + 1);
		}
	}

	return (
		<main className="preview preview-page">
			<PhoneFrame isAppRunning={isAppRunning} onLaunch={setDevice} />
			<fieldset className="control-panel" disabled={!isAppRunning}>
				<header>
					<h1>Amble</h1>
					<p>
						The phone app, with stand-ins for what a browser lacks. <a href="/">Open it alone</a>
					</p>
				</header>
				<div>
					<ControlGroup title="Data">
						<ActionRow
							label="Sample conversations"
							buttonLabel="Add"
							onRun={() => relaunchApp(addSampleConversations)}
						/>
						<ActionRow
							label="Phone and desktop"
							buttonLabel="Reset"
							onRun={() => relaunchApp(resetBothApps)}
						/>
					</ControlGroup>
					<DesktopControls key={launchCount} />
					{device && <PhoneControls device={device} />}
				</div>
				<div>
					{device && <VoiceControls device={device} onRelaunch={() => relaunchApp()} />}
					<CloudKeyList />
				</div>
			</fieldset>
		</main>
	);
}

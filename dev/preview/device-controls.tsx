import type { ReactNode } from "react";
import { useObservable } from "../../apps/phone/hooks/use-observable";
import type { FakeDevice } from "../phone/fake-device";
import { ActionRow, ControlGroup, SelectRow, SwitchRow } from "./control-rows";

const ON_DEVICE_LABELS = {
	available: "Available",
	disabled: "Disabled",
	unsupported: "Unsupported",
	downloadable: "Downloadable",
	downloading: "Downloading",
};

const RECOGNITION_LABELS = {
	available: "Allowed",
	permission_denied: "Denied",
	language_missing: "Language missing",
	language_unsupported: "Language unsupported",
	recognition_unsupported: "No recognition",
	microphone_unavailable: "Unavailable",
	recognition_failed: "Recognition fails",
};

export function PhoneControls({ device }: { device: FakeDevice }): ReactNode {
	const state = useObservable(device.state);

	function sendToBackgroundAndReturn(): void {
		device.setIsForeground(false);
		device.setIsForeground(true);
	}

	return (
		<ControlGroup title="Phone">
			<SwitchRow
				label="Airplane mode"
				isOn={state.isAirplaneModeOn}
				onChange={(isAirplaneModeOn) => device.updateState({ isAirplaneModeOn })}
			/>
			<SelectRow
				label="On-device model"
				value={state.onDeviceAvailability}
				optionLabels={ON_DEVICE_LABELS}
				onChange={(onDeviceAvailability) => device.updateState({ onDeviceAvailability })}
			/>
			<SelectRow
				label="Camera"
				value={state.cameraPermission}
				optionLabels={{ granted: "Allowed", denied: "Denied" }}
				onChange={(cameraPermission) => device.updateState({ cameraPermission })}
			/>
			<ActionRow label="Another app and back" buttonLabel="Switch" onRun={sendToBackgroundAndReturn} />
		</ControlGroup>
	);
}

export function VoiceControls({ device, onRelaunch }: { device: FakeDevice; onRelaunch(): void }): ReactNode {
	const state = useObservable(device.state);
	const { sayPhrase, receiveCall, disconnectHeadphones } = device.voice.controls;

	function setIsSpeechScripted(isSpeechScripted: boolean): void {
		device.updateState({ isSpeechScripted });
		onRelaunch();
	}

	return (
		<ControlGroup title="Voice">
			<form className="control-row" action={(formData) => sayPhrase(String(formData.get("phrase")))}>
				<input
					type="text"
					name="phrase"
					aria-label="Phrase"
					placeholder="A phrase, while Amble listens"
					required
				/>
				<button type="submit">Say</button>
			</form>
			<SwitchRow label="Talk automatically" isOn={state.isSpeechScripted} onChange={setIsSpeechScripted} />
			<SelectRow
				label="Microphone"
				value={state.recognitionAvailability}
				optionLabels={RECOGNITION_LABELS}
				onChange={(recognitionAvailability) => device.updateState({ recognitionAvailability })}
			/>
			<SwitchRow
				label="Offline voices installed"
				isOn={state.hasVoices}
				onChange={(hasVoices) => device.updateState({ hasVoices })}
			/>
			<ActionRow label="Incoming call" buttonLabel="Ring" onRun={receiveCall} />
			<ActionRow label="Headphones" buttonLabel="Disconnect" onRun={disconnectHeadphones} />
		</ControlGroup>
	);
}

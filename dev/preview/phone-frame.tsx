import BatteryFull from "lucide-react-native/icons/battery-full";
import type { ReactNode } from "react";
import type { FakeDevice } from "../phone/fake-device";

interface PhoneFrameProps {
	isAppRunning: boolean;
	onLaunch(device: FakeDevice | undefined): void;
}

export function PhoneFrame({ isAppRunning, onLaunch }: PhoneFrameProps): ReactNode {
	return (
		<div className="phone-frame">
			{isAppRunning && (
				<iframe
					name="phone-frame"
					title="Amble"
					src="/"
					onLoad={(event) => onLaunch(event.currentTarget.contentWindow?.fakeDevice)}
				/>
			)}
			<div className="status-bar" aria-hidden>
				9:41
				<BatteryFull color="#FFFFFF" size={24} />
			</div>
			<div className="camera-cutout" />
			<div className="home-indicator" />
		</div>
	);
}

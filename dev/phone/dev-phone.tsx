import { type ReactNode, useEffect, useState } from "react";
import { PhoneApp } from "../../apps/phone/phone-app";
import { createBrowserDevice, createBrowserServices } from "./browser-services";
import type { FakeDevice } from "./fake-device";

declare global {
	interface Window {
		/** The preview page and the end-to-end tests control the stand-ins through this. */
		fakeDevice: FakeDevice;
	}
}

window.fakeDevice = createBrowserDevice();
const services = createBrowserServices(window.fakeDevice);

/** Returns false once the app has started in another tab. Two clients would overwrite each other's data. */
function useIsNewestTab(): boolean {
	const [isNewestTab, setIsNewestTab] = useState(true);
	useEffect(() => {
		const channel = new BroadcastChannel("amble-launches");
		channel.onmessage = () => setIsNewestTab(false);
		channel.postMessage("launched");
		return () => channel.close();
	}, []);
	return isNewestTab;
}

export function DevPhone(): ReactNode {
	const isNewestTab = useIsNewestTab();
	if (isNewestTab) return <PhoneApp services={services} />;
	return (
		<main className="preview preview-notice">
			<p>Amble is open in another tab.</p>
			<button type="button" onClick={() => location.reload()}>
				Use it here
			</button>
		</main>
	);
}

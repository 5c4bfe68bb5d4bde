import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect, useState } from "react";
import { createClientLifecycle } from "./client-lifecycle";
import { ClientLifecycleContext } from "./hooks/use-client-lifecycle";
import { ServicesContext } from "./hooks/use-services";
import type { PhoneServices } from "./services/phone-services";

const routeContext = require.context("./app", true, /\.tsx$/);

// The root layout hides the splash screen when the fonts and the database have loaded.
void SplashScreen.preventAutoHideAsync();

export function PhoneApp({ services }: { services: PhoneServices }): ReactNode {
	const [lifecycle] = useState(() => createClientLifecycle(services));

	useEffect(() => {
		void lifecycle.openClient();
		return () => void lifecycle.closeClient();
	}, [lifecycle]);

	return (
		<ServicesContext value={services}>
			<ClientLifecycleContext value={lifecycle}>
				<ExpoRoot context={routeContext} />
			</ClientLifecycleContext>
		</ServicesContext>
	);
}

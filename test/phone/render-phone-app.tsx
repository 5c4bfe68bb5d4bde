import type { Database } from "@amble/core/store/database";
import { act, cleanup, render } from "@testing-library/react-native";
import { ExpoRoot, usePathname } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import type { PropsWithChildren } from "react";
import { ScrollView, View } from "react-native";
import { type ClientLifecycle, createClientLifecycle } from "../../apps/phone/client-lifecycle";
import { ClientLifecycleContext } from "../../apps/phone/hooks/use-client-lifecycle";
import { ServicesContext } from "../../apps/phone/hooks/use-services";
import { openTestDatabase } from "../support/test-database";
import { createTestPhone, type TestPhoneOptions } from "./test-phone";

interface RenderOptions extends TestPhoneOptions {
	initialUrl?: string;
	/** Starts as a fresh install. By default, the first launch is already completed. */
	isFirstLaunch?: boolean;
	/** Runs before the launch, on a database that is closed again afterwards. */
	prepareDatabase?(database: Database): Promise<unknown>;
}

let runningLifecycle: ClientLifecycle | undefined;

/** Jest computes no layout, and a virtualized list works only once it and its rows have a size. */
function emitLayoutOnMount(componentClass, height: number) {
	componentClass.prototype.componentDidMount = function emitLayout() {
		this.props.onLayout?.({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });
	};
}

emitLayoutOnMount(ScrollView, 2_000);
emitLayoutOnMount(View, 100);

/** Loads every route now: with an empty transform cache, loading one can exceed a query's timeout. */
function loadRouteContext() {
	const context = getMockContext("./apps/phone/app");
	// `+native-intent` would replace `initialUrl` with "/".
	const routeKeys = context.keys().filter((key) => key !== "./+native-intent.tsx");
	for (const routeKey of routeKeys) context(routeKey);
	return Object.assign(context, { keys: () => routeKeys });
}

const routeContext = loadRouteContext();

async function closePhoneApp() {
	cleanup();
	await runningLifecycle?.closeClient();
	runningLifecycle = undefined;
}

afterEach(closePhoneApp);

/** Renders the real routes with in-memory services and real timers. Use `findBy*` and `waitFor` to observe it. */
export async function renderPhoneApp(options: RenderOptions = {}) {
	const { initialUrl = "/", isFirstLaunch = false, prepareDatabase } = options;
	const { services, device, scanQrCode } = createTestPhone(options);
	const lifecycle = createClientLifecycle(services);
	let pathname = "";

	function Providers({ children }: PropsWithChildren) {
		pathname = usePathname();
		return (
			<ServicesContext value={services}>
				<ClientLifecycleContext value={lifecycle}>{children}</ClientLifecycleContext>
			</ServicesContext>
		);
	}

	/** A restart and "Delete all data" each replace the client. */
	function getClient() {
		const state = lifecycle.state.getValue();
		if (state.status !== "open") throw new Error(`The client is not open, status ${state.status}`);
		return state.client;
	}

	async function restartApp(url = "/") {
		await closePhoneApp();
		runningLifecycle = lifecycle;
		// Sockets, timers and storage update the screens at any time, so no act() scope can enclose them.
		globalThis.IS_REACT_ACT_ENVIRONMENT = false;
		render(<ExpoRoot context={routeContext} location={url} wrapper={Providers} />);
		await act(lifecycle.openClient);
	}

	if (!isFirstLaunch) {
		const database = await openTestDatabase(services);
		await database.saveSettings({ hasCompletedFirstLaunch: true });
		await prepareDatabase?.(database);
		await database.close();
	}
	await restartApp(initialUrl);

	return {
		services,
		device,
		scanQrCode,
		restartApp,
		getPathname: () => pathname,
		getClient,
		get client() {
			return getClient();
		},
	};
}

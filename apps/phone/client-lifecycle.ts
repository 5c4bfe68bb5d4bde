import { type PhoneClient, startPhoneClient } from "@amble/core/phone-client";
import { eraseDatabase, openDatabase, type RecoveryReason } from "@amble/core/store/database";
import { createObservable, type Observable } from "@amble/core/utilities/observable";
import { createTaskQueue } from "@amble/core/utilities/task-queue";
import type { PhoneServices } from "./services/phone-services";

type ClientState =
	| { status: "closed" }
	| { status: "open"; client: PhoneClient }
	| { status: "needsRecovery"; reason: RecoveryReason };

/** Opens and closes the database and its client. The operations run one at a time, in call order. */
export interface ClientLifecycle {
	state: Observable<ClientState>;
	openClient(): Promise<void>;
	closeClient(): Promise<void>;
	/** Opens the client again afterwards, also if erasing fails. */
	eraseAllData(): Promise<void>;
}

/** Shared by all lifecycles: when Android recreates the activity, the previous client may still be closing. */
const enqueueTask = createTaskQueue();

export function createClientLifecycle(services: PhoneServices): ClientLifecycle {
	const state = createObservable<ClientState>({ status: "closed" });

	async function openClient(): Promise<void> {
		if (state.getValue().status === "open") return;
		const result = await openDatabase(services);
		state.setValue(
			result.status === "opened"
				? { status: "open", client: startPhoneClient(result.database, services) }
				: result,
		);
	}

	async function closeClient(): Promise<void> {
		const currentState = state.getValue();
		if (currentState.status !== "open") return;
		state.setValue({ status: "closed" });
		await currentState.client.close();
	}

	async function eraseAllData(): Promise<void> {
		try {
			await closeClient();
			services.privacy.deleteCachedFiles();
			await eraseDatabase(services);
		} finally {
			await openClient();
		}
	}

	return {
		state,
		openClient: () => enqueueTask(openClient),
		closeClient: () => enqueueTask(closeClient),
		eraseAllData: () => enqueueTask(eraseAllData),
	};
}

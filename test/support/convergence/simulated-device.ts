import { type ChatService, createChatService } from "@amble/core/chat/chat-service";
import type { GetRandomBytes, StorageCipher } from "@amble/core/services";
import type { Database } from "@amble/core/store/database";
import type { Message, Row } from "@amble/core/store/entities";
import { createMemorySecretStorage, createMemoryStorage } from "../../fakes/memory-storage";
import { openTestDatabase } from "../test-database";

/** Encryption has no effect on convergence, and would take most of the run time. */
const identityCipher: StorageCipher = {
	importKey: async () => ({ encryptText: async (text) => text, decryptText: async (text) => text }),
};

/** The real store and chat service on a storage that can crash, and a clock that can be wrong. */
export class SimulatedDevice {
	database!: Database;
	chat!: ChatService;
	/** Replies that were requested on this device. Any device can write their outcome. */
	readonly requestedReplies: Message[] = [];
	clockOffsetMs = 0;
	hasCrashed = false;
	private readonly secretStorage = createMemorySecretStorage();
	private storage = createMemoryStorage();
	private backupItems: Map<string, string> | undefined;

	constructor(
		private readonly environment: {
			getRandomBytes: GetRandomBytes;
			getNowMs(): number;
			onLocalRowStored(row: Row): void;
		},
	) {}

	async launch(): Promise<void> {
		const storage = createMemoryStorage(new Map(this.storage.items));
		this.storage = storage;
		this.hasCrashed = false;
		const setItem = (key: string, value: string) =>
			storage.setItem(key, value).catch((error) => {
				this.hasCrashed = true;
				throw error;
			});
		this.database = await openTestDatabase({
			keyValueStorage: { ...storage, setItem },
			secretStorage: this.secretStorage,
			storageCipher: identityCipher,
			getRandomBytes: this.environment.getRandomBytes,
			getNowMs: () => this.environment.getNowMs() + this.clockOffsetMs,
		});
		this.database.history.subscribe(({ acceptedRows }) => {
			for (const { row } of acceptedRows.filter(({ isLocal }) => isLocal))
				this.environment.onLocalRowStored(row);
		});
		this.chat = createChatService(this.database, {
			selectTarget: () => ({
				providerId: "desktopHost",
				model: "demo",
				maxContextTokenCount: 12_000,
				startReply: ({ reply }) => this.requestedReplies.push(reply),
			}),
			stopReply: () => undefined,
			getPreparationModel: () => undefined,
			prepareReply: () => undefined,
		});
	}

	crashAfterWrites(writeCount: number): void {
		this.storage.failWritesAfter(writeCount);
	}

	createBackup(): void {
		this.backupItems = new Map(this.storage.items);
	}

	/** Takes effect at the next launch. */
	restoreBackup(): void {
		this.storage = createMemoryStorage(this.backupItems ?? this.storage.items);
	}

	/** Includes tombstones. */
	async readAllRows(): Promise<Row[]> {
		const { history } = this.database;
		const { changedPages } = await history.listChangedPages(0);
		const pages = await Promise.all(changedPages.map(({ pageKey }) => history.readPage(pageKey)));
		return pages.flat().map(({ row }) => row);
	}
}

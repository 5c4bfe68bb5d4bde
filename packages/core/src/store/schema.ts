import { createStore, type Row, type Store, type Values } from "tinybase/store/with-schemas";
import { PROVIDER_IDS, RUNNER_KINDS } from "../providers/provider-ids";

const requiredString = { type: "string", required: true } as const;
const optionalString = { type: "string" } as const;
const emptyString = { type: "string", default: "" } as const;
const requiredNumber = { type: "number", required: true } as const;
const requiredArray = { type: "array", required: true } as const;
const defaultFalse = { type: "boolean", default: false } as const;
const defaultTrue = { type: "boolean", default: true } as const;

export const DEFAULT_HOST_PORT = 8765;

/** Tables that mirror the history pages or a running stream. They are never stored as tables. */
const derivedTablesSchema = {
	/** One summary for each listed conversation, by conversation id. */
	conversations: {
		title: emptyString,
		snippet: emptyString,
		lastMessageAt: requiredString,
		lastProviderId: emptyString,
	},
	/** The messages that an open conversation view shows, by message id. */
	messages: {
		conversationId: requiredString,
		role: { enum: ["user", "assistant", "system"], required: true },
		text: emptyString,
		providerId: emptyString,
		model: emptyString,
		status: { enum: ["pending", "done", "error", "stopped"], required: true },
		errorCode: optionalString,
	},
	/** The text of each reply that has no final row yet, by message id. */
	drafts: {
		conversationId: requiredString,
		text: emptyString,
		status: { enum: ["streaming", "interrupted", "unsaved"], required: true },
	},
	/** By conversation id: the typed text that was last saved in this launch, also if its write failed. */
	unsentTexts: { text: emptyString },
} as const;

/** Small tables, each stored as one encrypted value. */
const persistedTablesSchema = {
	/** By provider id. An empty `model` selects the provider's default. */
	providers: {
		kind: { enum: ["desktopHost", "onDevice", "cloud"], required: true },
		vendor: requiredString,
		model: emptyString,
		isDefault: defaultFalse,
		enabled: defaultTrue,
	},
	/** By provider id. The key itself is in secure storage. */
	apiKeyRefs: { last4: requiredString, testedAt: optionalString },
	/** By provider id. */
	vendorUsages: { promptCount: requiredNumber, lastPromptAt: requiredString },
	/** By `<conversation id>/<provider id>`. */
	vendorConsents: { grantedAt: requiredString },
	/** By host id, with at most one row. The device token is in secure storage. */
	hostPairings: {
		hostName: emptyString,
		hostPublicKey: requiredString,
		address: requiredString,
		addresses: requiredArray,
		customAddresses: requiredArray,
		port: requiredNumber,
		pairedAt: requiredString,
		lastSeenAt: optionalString,
	},
	/** By device id. */
	pairedDevices: {
		name: emptyString,
		tokenHash: requiredString,
		pairedAt: requiredString,
		lastSeenAt: optionalString,
		revoked: defaultFalse,
	},
	/** By runner kind. The token is in secure storage. */
	localRunnerConfigs: { baseUrl: requiredString, defaultModel: emptyString, tokenLast4: optionalString },
	/** By peer id: the position in the peer's changes up to which this device has stored them. */
	syncCursors: { epochId: requiredString, lastSeq: requiredNumber },
	/** By peer id: the position in this device's changes up to which the peer has acknowledged them. */
	syncAcknowledgements: { lastSeq: requiredNumber, acknowledgedAt: requiredString },
} as const;

const settingsSchema = {
	deviceId: emptyString,
	newConversationId: emptyString,
	hasCompletedFirstLaunch: defaultFalse,
	instructions: emptyString,
	appearance: { enum: ["system", "light", "dark"], default: "system" },
	isAppLockEnabled: defaultFalse,
	currentProviderId: { enum: ["", ...PROVIDER_IDS], default: "" },

	voiceId: emptyString,
	speechRate: { type: "number", default: 1 },
	avatarEnabled: defaultTrue,
	/** A BCP 47 tag, or empty for the device's language. */
	voiceLanguage: emptyString,
	silenceTimeoutMs: { type: "number", default: 1_200 },
	isVoiceInterruptEnabled: defaultTrue,
	speechModelDirectory: emptyString,

	isServerEnabled: defaultFalse,
	listenAddress: { type: "string", default: "0.0.0.0" },
	port: { type: "number", default: DEFAULT_HOST_PORT },
	runner: { enum: RUNNER_KINDS, default: "primary" },
} as const;

const tablesSchema = { ...derivedTablesSchema, ...persistedTablesSchema };

export type AppSchemas = [typeof tablesSchema, typeof settingsSchema];
export type AppStore = Store<AppSchemas>;
export type TableId = keyof typeof tablesSchema;
export type PersistedTableId = keyof typeof persistedTablesSchema;
export type TableRow<Id extends TableId> = Row<typeof tablesSchema, Id>;
export type Settings = Values<typeof settingsSchema>;

export const PERSISTED_TABLE_IDS = Object.keys(persistedTablesSchema) as PersistedTableId[];

export function createAppStore(): AppStore {
	return createStore().setSchema(tablesSchema, settingsSchema);
}

/** Returns undefined for a missing row, where `store.getRow` returns an empty object. */
export function findRow<Id extends TableId>(
	store: AppStore,
	tableId: Id,
	rowId: string,
): TableRow<Id> | undefined {
	return store.hasRow(tableId, rowId) ? store.getRow(tableId, rowId) : undefined;
}

/** TinyBase reserves strings that start with U+FFFC or U+FFFD, and would discard the whole cell. */
export function toCellText(text: string): string {
	return text.replace(/^[\uFFFC\uFFFD]+/, "");
}

import { getHostPairing, type HostPairing } from "@amble/core/connection/host-pairing";
import type { AppSchemas, AppStore, Settings, TableId, TableRow } from "@amble/core/store/schema";
import { useMemo } from "react";
import * as UiReact from "tinybase/ui-react/with-schemas";
import { useClient } from "./use-client";

const { useHasRow, useRow, useSortedRowIds, useTable, useValue } = UiReact as UiReact.WithSchemas<AppSchemas>;

function useStore(): AppStore {
	return useClient().database.store;
}

export function useSetting<Id extends keyof Settings>(settingId: Id): Settings[Id] {
	// The hook's type allows undefined for a missing store, but every setting has a default.
	return useValue(settingId, useStore()) as Settings[Id];
}

/** Unlike `useSetting`, this also works while the database is closed and `store` is undefined. */
export function useAppearance(store: AppStore | undefined): Settings["appearance"] {
	return useValue("appearance", store) ?? "system";
}

/** Returns undefined for a missing row. */
export function useStoreRow<Id extends TableId>(tableId: Id, rowId: string): TableRow<Id> | undefined {
	const store = useStore();
	const row = useRow(tableId, rowId, store);
	return useHasRow(tableId, rowId, store) ? row : undefined;
}

export function useStoreTable<Id extends TableId>(tableId: Id): Record<string, TableRow<Id>> {
	return useTable(tableId, useStore());
}

/** Lists the conversations with the most recent first. */
export function useConversationIds(): string[] {
	return useSortedRowIds({ tableId: "conversations", cellId: "lastMessageAt", descending: true }, useStore());
}

export function useHostPairing(): HostPairing | undefined {
	const store = useStore();
	const hostPairings = useTable("hostPairings", store);
	return useMemo(() => getHostPairing(store), [store, hostPairings]);
}

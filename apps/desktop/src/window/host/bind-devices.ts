import { mapStorageError } from "@amble/core/chat/chat-error";
import type { Status } from "../structs";
import type { BindingContext } from "../window-context";
import { getDeviceStatus } from "./descriptions";

interface DevicesGlobal {
	items: { id: string; name: string; status: Status }[];
	revoke_device(deviceId: string, name: string): void;
}

export function bindDevices(context: BindingContext): void {
	const { database, server } = context.app;
	const devices = context.getGlobal<DevicesGlobal>("Devices");

	function showDevices(): void {
		const connectedDeviceIds = server.connectedDeviceIds.getValue();
		devices.items = Object.entries(database.store.getTable("pairedDevices"))
			.filter(([, device]) => !device.revoked)
			.map(([id, device]) => ({
				id,
				name: device.name || "Phone",
				status: getDeviceStatus(device, connectedDeviceIds.includes(id), database.getNowMs()),
			}));
	}

	context.observeTable("pairedDevices", showDevices);
	context.observeValue(server.connectedDeviceIds, showDevices);
	context.observeValue(context.currentMinute, showDevices);
	context.bindCallbacks(devices, {
		async revoke_device(deviceId, name) {
			const detail =
				"It can’t use this computer’s models or sync until you pair it again. It keeps the conversations that it has.";
			if (
				await context.dialogs.confirmAction(
					{ title: `Revoke ${name}?`, detail, action: "Revoke" },
					"destructive",
				)
			) {
				await mapStorageError(server.revokeDevice(deviceId));
			}
		},
	});
}

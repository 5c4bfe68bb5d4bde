import { adaptSystemModel } from "@amble/core/providers/on-device/adapt-system-model";
import type { OnDeviceModel } from "@amble/core/providers/on-device/on-device-model";
import type { SystemModel } from "@amble/core/providers/on-device/system-model";
import { requireNativeModule } from "expo";

export function createOnDeviceModel(): OnDeviceModel {
	return adaptSystemModel(requireNativeModule<SystemModel>("OnDeviceModel"));
}

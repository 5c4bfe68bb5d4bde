import { useEffect, useState } from "react";
import { useServices } from "../../hooks/use-services";
import type { CameraPermission } from "../../services/phone-services";

/** Requests the permission once, and reads it again on each return from the system settings. */
export function useCameraPermission(): CameraPermission | "requesting" {
	const { requestCameraPermission, getCameraPermission, foregroundMonitor } = useServices();
	const [permission, setPermission] = useState<CameraPermission | "requesting">("requesting");

	useEffect(() => {
		void requestCameraPermission().then(setPermission);
		return foregroundMonitor.subscribe(({ isForeground }) => {
			if (isForeground) void getCameraPermission().then(setPermission);
		});
	}, [requestCameraPermission, getCameraPermission, foregroundMonitor]);

	return permission;
}

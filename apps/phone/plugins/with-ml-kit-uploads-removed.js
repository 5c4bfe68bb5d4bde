const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const TRANSPORT_PACKAGE = "com.google.android.datatransport.runtime";
const UPLOAD_SERVICES = [
	`${TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery`,
	`${TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`,
];
const UPLOAD_RECEIVERS = [
	`${TRANSPORT_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
];

function addRemovalMarkers(components, classNames) {
	return [
		...components.filter((component) => !classNames.includes(component.$["android:name"])),
		...classNames.map((className) => ({ $: { "android:name": className, "tools:node": "remove" } })),
	];
}

/**
 * The QR scanner and the on-device model use ML Kit on Android, which uploads usage metrics and has no opt-out.
 * Without these components, its transport library discards each event.
 */
module.exports = function withMlKitUploadsRemoved(config) {
	return withAndroidManifest(config, (manifestConfig) => {
		AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
		application.service = addRemovalMarkers(application.service ?? [], UPLOAD_SERVICES);
		application.receiver = addRemovalMarkers(application.receiver ?? [], UPLOAD_RECEIVERS);
		return manifestConfig;
	});
};

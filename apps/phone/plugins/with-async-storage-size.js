const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

const MAX_DATABASE_SIZE_MB = 2048;

/** Raises AsyncStorage's size limit on Android, where every write fails once the default 6 MB are full. */
module.exports = function withAsyncStorageSize(config) {
	return withGradleProperties(config, (gradleConfig) => {
		gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
			gradleConfig.modResults,
			"AsyncStorage_db_size_in_MB",
			String(MAX_DATABASE_SIZE_MB),
		);
		return gradleConfig;
	});
};

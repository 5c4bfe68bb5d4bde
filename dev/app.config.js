const { expo } = require("../apps/phone/app.json");

module.exports = {
	name: expo.name,
	slug: expo.slug,
	version: expo.version,
	platforms: ["web"],
	web: { output: "single" },
};

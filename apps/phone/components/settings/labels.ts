import type { Settings } from "@amble/core/store/schema";
import appConfig from "../../app.json";

export const VERSION_LABEL = `Version ${appConfig.expo.version}`;

export const APPEARANCE_LABELS: Record<Settings["appearance"], string> = {
	system: "System",
	light: "Light",
	dark: "Dark",
};

import type { Observable } from "@amble/core/utilities/observable";
import { useEffect } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";

/** Mirrors `level` to the UI thread, with no React render for a change. */
export function useSharedLevel(level: Observable<number>): SharedValue<number> {
	const sharedLevel = useSharedValue(0);
	useEffect(() => {
		sharedLevel.set(level.getValue());
		return level.subscribe((value) => sharedLevel.set(value));
	}, [level, sharedLevel]);
	return sharedLevel;
}

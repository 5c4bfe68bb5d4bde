import { type SettingRange, snapToRange } from "@amble/core/voice/voice-settings";
import { type ReactElement, useState } from "react";
import { useClient } from "../../hooks/use-client";
import { Slider } from "../ui/slider";
import { showStorageError } from "../ui/toast";

interface SettingSliderProps {
	settingId: "speechRate" | "silenceTimeoutMs";
	label: string;
	range: SettingRange;
	formatValue: (value: number) => string;
}

export function SettingSlider({ settingId, label, range, formatValue }: SettingSliderProps): ReactElement {
	const { database } = useClient();
	// The stored value lags behind a drag, and would pull the thumb back.
	const [value, setValue] = useState(() => database.store.getValue(settingId));

	function handleChange(sliderValue: number): void {
		const nextValue = snapToRange(sliderValue, range);
		setValue(nextValue);
		database.saveSettings({ [settingId]: nextValue }).catch(() => {
			setValue(database.store.getValue(settingId));
			showStorageError();
		});
	}

	return <Slider label={label} value={value} {...range} formatValue={formatValue} onChange={handleChange} />;
}

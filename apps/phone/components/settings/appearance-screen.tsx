import type { Settings } from "@amble/core/store/schema";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useClient } from "../../hooks/use-client";
import { useSetting } from "../../hooks/use-store";
import { createThemedStyles } from "../../theme/themed-styles";
import { RADIUS, SPACING } from "../../theme/tokens";
import { COMPACT_MAX_FONT_SCALE } from "../../theme/typography";
import { Icon } from "../ui/icon";
import { ListSection } from "../ui/list-section";
import { Pressable } from "../ui/pressable";
import { Screen } from "../ui/screen";
import { Text } from "../ui/text";
import { showStorageError } from "../ui/toast";
import { AppearancePreview } from "./appearance-preview";
import { APPEARANCE_LABELS } from "./labels";

function AppearanceOption({ appearance }: { appearance: Settings["appearance"] }): ReactElement {
	const styles = useStyles();
	const { database } = useClient();
	const isSelected = useSetting("appearance") === appearance;

	return (
		<Pressable
			role="radio"
			aria-label={APPEARANCE_LABELS[appearance]}
			aria-checked={isSelected}
			style={styles.option}
			onPress={() => database.saveSettings({ appearance }).catch(showStorageError)}
		>
			<View style={styles.preview}>
				<AppearancePreview appearance={appearance} />
			</View>
			<Text variant="secondary" weight="medium" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
				{APPEARANCE_LABELS[appearance]}
			</Text>
			<View style={[styles.radio, isSelected && styles.selectedRadio]}>
				{isSelected && <Icon icon={Check} size={15} color="onPrimary" />}
			</View>
		</Pressable>
	);
}

export function AppearanceScreen(): ReactElement {
	const styles = useStyles();

	return (
		<Screen title="Appearance">
			<ListSection footer="System follows your phone’s setting. Walk & Talk is always dark.">
				<View role="radiogroup" aria-label="Appearance" style={styles.options}>
					<AppearanceOption appearance="system" />
					<AppearanceOption appearance="light" />
					<AppearanceOption appearance="dark" />
				</View>
			</ListSection>
		</Screen>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	options: { flexDirection: "row", gap: SPACING.md, padding: SPACING.lg },
	option: { flex: 1, alignItems: "center", gap: SPACING.sm },
	preview: {
		width: "100%",
		aspectRatio: 0.62,
		borderRadius: RADIUS.block,
		borderWidth: 1,
		borderColor: colors.hairline,
		overflow: "hidden",
	},
	radio: {
		width: 24,
		height: 24,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.pill,
		borderWidth: 1.5,
		borderColor: colors.mutedText,
	},
	selectedRadio: { borderColor: colors.primary, backgroundColor: colors.primary },
}));

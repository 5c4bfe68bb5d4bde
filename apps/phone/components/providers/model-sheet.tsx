import type { ErrorDescription } from "@amble/core/chat/error-descriptions";
import { MAX_MODEL_NAME_LENGTH } from "@amble/core/limits";
import type { ProviderId } from "@amble/core/providers/provider-ids";
import { setProviderModel } from "@amble/core/providers/provider-settings";
import PencilLine from "lucide-react-native/icons/pencil-line";
import { type ReactElement, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useClient } from "../../hooks/use-client";
import { useProviderStatus } from "../../hooks/use-provider-status";
import { useTheme } from "../../theme/theme-provider";
import { SPACING } from "../../theme/tokens";
import { Button } from "../ui/button";
import { FieldError } from "../ui/field-error";
import { ListRow } from "../ui/list-row";
import { ListSection } from "../ui/list-section";
import { Notice } from "../ui/notice";
import { SearchField } from "../ui/search-field";
import { Sheet } from "../ui/sheet";
import { showStorageError } from "../ui/toast";

export type ModelList =
	| { status: "loading" }
	| { status: "loaded"; models: readonly string[] }
	| { status: "failed"; error: ErrorDescription };

interface ModelOptionsProps {
	providerId: ProviderId;
	modelList: ModelList;
	onRetry: () => void;
	onClose: () => void;
}

/** Matches each word of `query` separately, so that "GPT 5 mini" finds "gpt-5.4-mini". */
function filterModels(models: readonly string[], query: string): string[] {
	const words = query.toLowerCase().split(/\s+/);
	return models.filter((model) => words.every((word) => model.toLowerCase().includes(word)));
}

/** Saves the model that the user picks from `modelList` or types. */
export function ModelSheet({ isOpen, ...props }: ModelOptionsProps & { isOpen: boolean }): ReactElement {
	return (
		<Sheet
			isOpen={isOpen}
			title="Choose a model"
			subtitle="Pick one from the list, or type its name."
			onClose={props.onClose}
		>
			<ModelOptions {...props} />
		</Sheet>
	);
}

function ModelOptions({ providerId, modelList, onRetry, onClose }: ModelOptionsProps): ReactElement {
	const { database } = useClient();
	const { colors } = useTheme();
	const { model: currentModel, defaultModel } = useProviderStatus(providerId);
	const [input, setInput] = useState("");
	// The greatest height so far keeps the search field in position while the results shrink.
	const [minHeight, setMinHeight] = useState(0);

	const query = input.trim();
	const listedModels = modelList.status === "loaded" ? modelList.models : [];
	const models = [...new Set([defaultModel, currentModel, ...listedModels])].filter(Boolean);
	const matchingModels = filterModels(models, query);
	const isTooLong = query.length > MAX_MODEL_NAME_LENGTH;
	const isUnlistedName = query !== "" && !models.some((model) => model.toLowerCase() === query.toLowerCase());

	function selectModel(model: string): void {
		onClose();
		setProviderModel(database, providerId, model === defaultModel ? "" : model).catch(showStorageError);
	}

	return (
		<View
			style={[styles.options, { minHeight }]}
			onLayout={(event) => setMinHeight(Math.floor(event.nativeEvent.layout.height))}
		>
			<SearchField label="Search models" value={input} onChangeText={setInput} />
			{isTooLong && <FieldError message={`A model name has at most ${MAX_MODEL_NAME_LENGTH} characters.`} />}
			<ListSection>
				{matchingModels.map((model) => (
					<ListRow
						key={model}
						title={model}
						badge={model === defaultModel ? "Default" : undefined}
						accessory="check"
						isChecked={model === currentModel}
						onPress={() => selectModel(model)}
					/>
				))}
				{isUnlistedName && !isTooLong && (
					<ListRow
						icon={PencilLine}
						title={`Use “${query}”`}
						subtitle="Exactly as typed"
						onPress={() => selectModel(query)}
					/>
				)}
			</ListSection>
			{modelList.status === "loading" && (
				<ActivityIndicator aria-label="Loading models" color={colors.mutedText} />
			)}
			{modelList.status === "loaded" && listedModels.length === 0 && (
				<Notice title="No models are listed" detail="You can still type a model’s name above." />
			)}
			{modelList.status === "failed" && (
				<Notice tone="warning" {...modelList.error}>
					<Button label="Try again" size="small" onPress={() => onRetry()} />
				</Notice>
			)}
		</View>
	);
}

const styles = StyleSheet.create({ options: { gap: SPACING.lg } });

import { applySuggestion } from "@amble/core/chat/suggestions";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import AudioLines from "lucide-react-native/icons/audio-lines";
import Square from "lucide-react-native/icons/square";
import { type ReactElement, type Ref, useImperativeHandle, useRef } from "react";
import { Keyboard, type TextInput as NativeTextInput, useWindowDimensions, View } from "react-native";
import { useAndroidBack } from "../../hooks/use-android-back";
import { useClient } from "../../hooks/use-client";
import { createThemedStyles } from "../../theme/themed-styles";
import { SPACING } from "../../theme/tokens";
import { openWalk } from "../conversations/navigation";
import { IconButton } from "../ui/icon-button";
import { TextInput } from "../ui/text-input";
import { UnsavedChangesDialog } from "../ui/unsaved-changes-dialog";
import { DictationButton } from "../voice/dictation-button";
import { CharacterCount } from "./character-count";
import { EditBanner } from "./edit-banner";
import { type MessageEdit, type SubmitMessage, useComposerState } from "./use-composer-state";
import { useIsStreaming } from "./use-is-streaming";
import { useReplyPreparation } from "./use-reply-preparation";

const COMPOSER_HEIGHT = 52;
const BORDER_WIDTH = 1;
const LINE_HEIGHT = 22;
const SEND_BUTTON_SIZE = 38;
/** Leaves part of the list in view above the keyboard. */
const MAX_INPUT_WINDOW_FRACTION = 0.17;
/** Longer text takes the whole width of the field, with the buttons under it. */
const MAX_INLINE_TEXT_LENGTH = 40;
/** In a narrower window, even the placeholder does not fit beside the buttons. */
const MIN_INLINE_WINDOW_WIDTH = 180;

export interface ComposerHandle {
	prefillText(prompt: string): void;
	startEditing(edit: MessageEdit): void;
}

interface ComposerProps {
	ref: Ref<ComposerHandle>;
	conversationId: string;
	onSubmit: SubmitMessage;
}

/** Owns the typed text, so that a keystroke renders nothing outside the composer. */
export function Composer({ ref, conversationId, onSubmit }: ComposerProps): ReactElement {
	const styles = useStyles();
	const { chat } = useClient();
	const { width, height, fontScale } = useWindowDimensions();
	const maxHeight = height * MAX_INPUT_WINDOW_FRACTION;
	const inputRef = useRef<NativeTextInput>(null);
	const { text, isEditing, hasChangedEdit, setText, startEditing, endEditing, submitText } = useComposerState(
		conversationId,
		onSubmit,
	);
	const isStreaming = useIsStreaming(conversationId);
	const isStacked =
		text.length * fontScale > MAX_INLINE_TEXT_LENGTH || width / fontScale < MIN_INLINE_WINDOW_WIDTH;

	useReplyPreparation(conversationId, isStreaming);
	useAndroidBack(isEditing && !hasChangedEdit, endEditing);
	useImperativeHandle(ref, () => ({
		prefillText(prompt) {
			setText(applySuggestion(text, prompt));
			inputRef.current?.focus();
		},
		startEditing(edit) {
			startEditing(edit);
			inputRef.current?.focus();
		},
	}));

	return (
		<>
			{isEditing && <EditBanner onCancel={endEditing} />}
			<CharacterCount text={text} />
			<View style={styles.row}>
				<View style={[styles.field, !isStacked && styles.inlineField]}>
					<TextInput
						ref={inputRef}
						aria-label="Message"
						placeholder="Message"
						multiline
						value={text}
						style={[styles.input, isStacked ? styles.stackedInput : styles.inlineInput, { maxHeight }]}
						onChangeText={setText}
					/>
					<View style={styles.buttons}>
						<DictationButton text={text} onChangeText={setText} />
						{isStreaming && !isEditing ? (
							<IconButton
								icon={Square}
								label="Stop"
								variant="primary"
								size={SEND_BUTTON_SIZE}
								iconSize={14}
								isIconFilled
								onPress={() => chat.stopReplies(conversationId)}
							/>
						) : (
							<IconButton
								icon={ArrowUp}
								label="Send"
								variant="primary"
								size={SEND_BUTTON_SIZE}
								disabled={text.trim() === ""}
								onPress={submitText}
							/>
						)}
					</View>
				</View>
				<IconButton
					icon={AudioLines}
					label="Walk & Talk"
					variant="accent"
					size={COMPOSER_HEIGHT}
					iconSize={22}
					onPress={() => {
						Keyboard.dismiss();
						openWalk(conversationId);
					}}
				/>
			</View>
			<UnsavedChangesDialog hasChanges={hasChangedEdit} />
		</>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	row: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.sm },
	field: {
		flex: 1,
		alignItems: "flex-end",
		borderRadius: COMPOSER_HEIGHT / 2,
		borderWidth: BORDER_WIDTH,
		borderColor: colors.hairline,
		backgroundColor: colors.card,
	},
	inlineField: { flexDirection: "row" },
	input: { paddingStart: 18, lineHeight: LINE_HEIGHT },
	inlineInput: { flex: 1, paddingVertical: (COMPOSER_HEIGHT - LINE_HEIGHT) / 2 - BORDER_WIDTH },
	stackedInput: { alignSelf: "stretch", marginTop: 14, paddingEnd: 18 },
	buttons: {
		height: COMPOSER_HEIGHT - 2 * BORDER_WIDTH,
		flexDirection: "row",
		alignItems: "center",
		paddingEnd: 6,
	},
}));

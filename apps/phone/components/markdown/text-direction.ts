import { StyleSheet, type TextStyle } from "react-native";

const FIRST_LETTER_PATTERN = /\p{L}/u;
/** Hebrew, Arabic, Syriac, Thaana and their neighbouring blocks, and the presentation forms. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** The first letter decides, as in the Unicode bidirectional algorithm. iOS would align by the app's language. */
export function isRightToLeft(text: string): boolean {
	return RIGHT_TO_LEFT_PATTERN.test(FIRST_LETTER_PATTERN.exec(text)?.[0] ?? "");
}

export function getDirectionStyle(text: string): TextStyle | undefined {
	return isRightToLeft(text) ? styles.rightToLeft : undefined;
}

const styles = StyleSheet.create({ rightToLeft: { textAlign: "right", writingDirection: "rtl" } });

import type { TextInputProps } from "../ui/text-input";

/** An address can be a host name, so the keypad needs letters as well as digits and dots. */
export const ADDRESS_INPUT_PROPS: TextInputProps = {
	placeholder: "IP address or name",
	inputMode: "url",
	autoCapitalize: "none",
	autoCorrect: false,
};

import { isOpenableLink } from "@amble/core/chat/markdown-blocks";
import type { MarkedToken, Token } from "marked";
import type { ReactElement, ReactNode } from "react";
import { Text } from "react-native";
import { useOpenLink } from "../../hooks/use-open-link";
import { createThemedStyles } from "../../theme/themed-styles";
import { FONT_FAMILIES } from "../../theme/typography";

/** Each combination of weight and slant is a font family, so nested emphasis has to know both. */
interface Emphasis {
	isBold?: boolean;
	isItalic?: boolean;
}

/** Renders inside a `Text`, whose style the tokens inherit. */
export function InlineTokens({ tokens, ...emphasis }: Emphasis & { tokens: Token[] }): ReactNode {
	// `Token` also covers the tokens of extensions, and the parser has none.
	return tokens.map((token, index) => <InlineToken key={index} token={token as MarkedToken} {...emphasis} />);
}

function InlineToken({ token, ...emphasis }: Emphasis & { token: MarkedToken }): ReactNode {
	const styles = useStyles();

	switch (token.type) {
		case "strong":
			return (
				<Text style={emphasis.isItalic ? styles.boldItalic : styles.bold}>
					<InlineTokens tokens={token.tokens} {...emphasis} isBold />
				</Text>
			);
		case "em":
			return (
				<Text style={emphasis.isBold ? styles.boldItalic : styles.italic}>
					<InlineTokens tokens={token.tokens} {...emphasis} isItalic />
				</Text>
			);
		case "del":
			return (
				<Text style={styles.strikethrough}>
					<InlineTokens tokens={token.tokens} {...emphasis} />
				</Text>
			);
		case "link": {
			const label = <InlineTokens tokens={token.tokens} {...emphasis} />;
			return isOpenableLink(token.href) ? <Link href={token.href}>{label}</Link> : label;
		}
		case "codespan":
			return <Text style={styles.code}>{token.text}</Text>;
		// Loading an image would send a request to an address that the model chose.
		case "image":
			return <Text style={styles.imageLabel}>{token.text ? `[Image: ${token.text}]` : "[Image]"}</Text>;
		case "br":
			return "\n";
		// The list item draws the checkbox as its marker.
		case "checkbox":
			return null;
		case "text":
		case "escape":
			return token.text;
		default:
			return token.raw;
	}
}

function Link({ href, children }: { href: string; children: ReactNode }): ReactElement {
	const styles = useStyles();
	const openLink = useOpenLink();

	return (
		<Text role="link" style={styles.link} onPress={() => openLink(href)}>
			{children}
		</Text>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	bold: { fontFamily: FONT_FAMILIES.semibold },
	italic: { fontFamily: FONT_FAMILIES.italic },
	boldItalic: { fontFamily: FONT_FAMILIES.semiboldItalic },
	strikethrough: { textDecorationLine: "line-through" },
	code: { fontFamily: FONT_FAMILIES.monospace, fontSize: 14, backgroundColor: colors.fill },
	imageLabel: { color: colors.mutedText },
	link: { color: colors.link, textDecorationLine: "underline" },
}));

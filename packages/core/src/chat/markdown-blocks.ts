import type { Token } from "marked";
import { type Fragment, type FragmentStart, splitIntoFragments } from "./markdown-fragments";
import { createPlainParagraph, lexFragment } from "./markdown-lexer";

/** Bounds the number of views for one reply. Any further text is one plain paragraph. */
const MAX_FRAGMENT_COUNT = 2_000;
const TEXT_START: FragmentStart = { startIndex: 0, tableHeader: "", isContinuation: false };

/** Takes the whole text of a reply so far, and returns its top-level blocks. */
export type MarkdownParser = (text: string) => readonly Token[];

interface ParsedFragment extends Fragment {
	/** The blocks of the text up to the end of this fragment. */
	blocks: readonly Token[];
}

interface ParserState {
	text: string;
	finishedBlocks: readonly Token[];
	finishedFragmentCount: number;
	/** The last fragments, which appended text can still change. */
	openFragments: readonly ParsedFragment[];
}

const INITIAL_STATE: ParserState = {
	text: "",
	finishedBlocks: [],
	finishedFragmentCount: 0,
	openFragments: [],
};

function normalizeText(input: string): string {
	// marked takes quadratic time on a run of tildes, so a zero-width space divides a very long one.
	return input.replace(/\r\n?|[\u2028\u2029]/g, "\n").replace(/~{200}/g, "$&\u200b");
}

function joinBlocks(block: Token, continuation: Token, tableHeader: string): Token[] {
	const raw = `${block.raw}\n${continuation.raw.slice(tableHeader.length)}`;
	if (block.type === "list" && continuation.type === "list") {
		return [{ ...block, raw, items: block.items.concat(continuation.items) }];
	}
	if (block.type === "table" && continuation.type === "table") {
		return [{ ...block, raw, rows: block.rows.concat(continuation.rows) }];
	}
	return [block, continuation];
}

function appendFragment(blocks: readonly Token[], fragment: Fragment): Token[] {
	const tokens = lexFragment(fragment.source);
	const lastBlock = blocks.at(-1);
	const [firstToken, ...otherTokens] = tokens;
	if (!fragment.isContinuation || !lastBlock || !firstToken) return blocks.concat(tokens);
	return blocks.slice(0, -1).concat(joinBlocks(lastBlock, firstToken, fragment.tableHeader), otherTokens);
}

function parseOpenFragments(state: ParserState, text: string): ParsedFragment[] {
	const parsedFragments: ParsedFragment[] = [];
	let blocks = state.finishedBlocks;
	let isUnchanged = true;
	for (const [index, fragment] of splitIntoFragments(text, state.openFragments[0] ?? TEXT_START).entries()) {
		if (state.finishedFragmentCount + index === MAX_FRAGMENT_COUNT) {
			const remainder = createPlainParagraph(text.slice(fragment.startIndex));
			return [...parsedFragments, { ...fragment, blocks: blocks.concat(remainder) }];
		}
		const previous = state.openFragments[index];
		isUnchanged &&=
			previous?.source === fragment.source && previous.isContinuation === fragment.isContinuation;
		blocks = previous && isUnchanged ? previous.blocks : appendFragment(blocks, fragment);
		parsedFragments.push({ ...fragment, blocks });
	}
	return parsedFragments;
}

function advanceParser(state: ParserState, text: string): ParserState {
	const fragments = parseOpenFragments(state, text);
	// The start of a fragment is final once two complete lines follow it, since a table needs its delimiter row.
	const maxFinalIndex = text.lastIndexOf("\n", text.lastIndexOf("\n") - 1);
	const finishedCount = fragments.slice(1).filter(({ startIndex }) => startIndex <= maxFinalIndex).length;
	return {
		text,
		finishedBlocks: fragments[finishedCount - 1]?.blocks ?? state.finishedBlocks,
		finishedFragmentCount: state.finishedFragmentCount + finishedCount,
		openFragments: fragments.slice(finishedCount),
	};
}

/**
 * Returns a parser for one reply. While the text only grows, it parses just the last blocks, list items or
 * table rows again, and every unchanged one keeps its identity.
 */
export function createMarkdownParser(): MarkdownParser {
	let state = INITIAL_STATE;
	return (input) => {
		const text = normalizeText(input);
		state = advanceParser(text.startsWith(state.text) ? state : INITIAL_STATE, text);
		return state.openFragments.at(-1)?.blocks ?? state.finishedBlocks;
	};
}

/** A model writes the links, so no scheme may open a local file or start an action in another app. */
export function isOpenableLink(href: string): boolean {
	return /^(https?:\/\/|mailto:)[^\s\p{Cc}]+$/iu.test(href);
}

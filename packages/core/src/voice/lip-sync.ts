import { createObservable, type Observable } from "../utilities/observable";
import { isUnspacedCharacter } from "./words";

const FRAME_INTERVAL_MS = 50;
const LETTER_DURATION_MS = 65;
const SYLLABLE_DURATION_MS = 190;
/** A measured level replaces the text envelope for this many frames. */
const MEASUREMENT_FRAME_COUNT = 5;

const AMPLITUDES_BY_LETTER: [pattern: RegExp, amplitude: number][] = [
	[/[aoао]/i, 0.95],
	[/[eе]/i, 0.7],
	[/[iuyиу]/i, 0.55],
	[/[bmpбмп]/i, 0],
	[/[a-zа-я]/i, 0.25],
];

export interface Caption {
	/** The segment that is being spoken. */
	text: string;
	/** The length of the part of `text` that the voice has reached. */
	spokenLength: number;
}

/** Follows the position of the voice in one utterance at a time. */
export interface LipSync {
	/** From 0 to 1, and 0 whenever nothing is being spoken. */
	mouthAmplitude: Observable<number>;
	caption: Observable<Caption>;
	startUtterance(text: string, speechRate: number): void;
	/** Corrects the estimated position with a boundary event. */
	alignToCharacter(characterIndex: number): void;
	/** The synthesizer's own level, which takes precedence over the other sources. */
	setOutputAmplitude(amplitude: number): void;
	/** The microphone's level while it hears the reply. */
	setEchoAmplitude(amplitude: number): void;
	endUtterance(): void;
}

/** Estimates how far the mouth is open at `position`, a fractional index into `text`. */
function getEnvelopeAmplitude(text: string, position: number): number {
	const baseLetter = text.charAt(position).normalize("NFD").charAt(0);
	const letterAmplitude = AMPLITUDES_BY_LETTER.find(([pattern]) => pattern.test(baseLetter))?.[1];
	if (letterAmplitude !== undefined) return letterAmplitude;
	if (/[\s\p{P}]/u.test(baseLetter)) return 0.1;
	// Digits, other scripts and positions past the end of `text` get an even syllable rhythm.
	const charactersPerSyllable = isUnspacedCharacter(baseLetter) ? 1 : 3;
	return 0.15 + 0.7 * Math.abs(Math.sin((Math.PI * position) / charactersPerSyllable));
}

function findWordEnd(text: string, index: number): number {
	if (isUnspacedCharacter(text.charAt(index))) return index + 1;
	const spaceIndex = text.indexOf(" ", index);
	return spaceIndex < 0 ? text.length : spaceIndex;
}

export function createLipSync(): LipSync {
	const mouthAmplitude = createObservable(0);
	const caption = createObservable<Caption>({ text: "", spokenLength: 0 });
	let frameTimer: ReturnType<typeof setInterval> | undefined;
	let position = 0;
	let measuredFrameCount = 0;
	let hasOutputAmplitude = false;

	function setMeasuredAmplitude(amplitude: number): void {
		if (frameTimer === undefined) return;
		measuredFrameCount = MEASUREMENT_FRAME_COUNT;
		mouthAmplitude.setValue(amplitude);
	}

	function publishPosition(): void {
		const { text, spokenLength } = caption.getValue();
		const wordEnd = findWordEnd(text, Math.floor(position));
		if (wordEnd > spokenLength) caption.setValue({ text, spokenLength: wordEnd });
		if (measuredFrameCount === 0) mouthAmplitude.setValue(getEnvelopeAmplitude(text, position));
	}

	function advanceFrame(text: string, speechRate: number): void {
		const durationMs = isUnspacedCharacter(text.charAt(position)) ? SYLLABLE_DURATION_MS : LETTER_DURATION_MS;
		position += (FRAME_INTERVAL_MS * speechRate) / durationMs;
		measuredFrameCount = Math.max(0, measuredFrameCount - 1);
		publishPosition();
	}

	return {
		mouthAmplitude,
		caption,
		startUtterance(text, speechRate) {
			clearInterval(frameTimer);
			frameTimer = setInterval(() => advanceFrame(text, speechRate), FRAME_INTERVAL_MS);
			position = 0;
			caption.setValue({ text, spokenLength: findWordEnd(text, 0) });
		},
		alignToCharacter(characterIndex) {
			position = characterIndex;
			if (frameTimer !== undefined) publishPosition();
		},
		setOutputAmplitude(amplitude) {
			hasOutputAmplitude = true;
			setMeasuredAmplitude(amplitude);
		},
		setEchoAmplitude(amplitude) {
			if (!hasOutputAmplitude) setMeasuredAmplitude(amplitude);
		},
		endUtterance() {
			clearInterval(frameTimer);
			frameTimer = undefined;
			mouthAmplitude.setValue(0);
			const { text } = caption.getValue();
			caption.setValue({ text, spokenLength: text.length });
		},
	};
}

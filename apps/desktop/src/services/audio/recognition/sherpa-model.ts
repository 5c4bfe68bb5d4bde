import { OnlineRecognizer } from "sherpa-onnx-node";
import type { ModelFiles } from "./model-files";
import { SAMPLE_RATE_HZ, type SpeechModel } from "./speech-model";

/** Converts the output of a model that knows only capital letters to sentence case. */
function normalizeLetterCase(text: string): string {
	if (/\p{Ll}/u.test(text)) return text;
	return text.toLowerCase().replace(/^\p{Ll}|(?<= )i(?=$|[ '])/gu, (letter) => letter.toUpperCase());
}

export function loadSherpaModel({ tokens, ...transducer }: ModelFiles): SpeechModel {
	const recognizer = new OnlineRecognizer({
		featConfig: { sampleRate: SAMPLE_RATE_HZ, featureDim: 80 },
		modelConfig: { transducer, tokens, numThreads: 2, provider: "cpu" },
		decodingMethod: "greedy_search",
		// These rules, in seconds, only close a segment. The `silenceTimeoutMs` setting ends an utterance.
		enableEndpoint: true,
		rule1MinTrailingSilence: 2.4,
		rule2MinTrailingSilence: 1.2,
		rule3MinUtteranceLength: 300,
	});

	return {
		createDecoder() {
			const stream = recognizer.createStream();
			return (samples) => {
				stream.acceptWaveform({ samples, sampleRate: SAMPLE_RATE_HZ });
				while (recognizer.isReady(stream)) recognizer.decode(stream);
				const text = normalizeLetterCase(recognizer.getResult(stream).text.trim());
				const isFinal = recognizer.isEndpoint(stream);
				if (isFinal) recognizer.reset(stream);
				return { text, isFinal };
			};
		},
	};
}

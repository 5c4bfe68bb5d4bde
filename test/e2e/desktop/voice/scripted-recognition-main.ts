import { readFileSync } from "node:fs";
import { serveRecognition } from "../../../../apps/desktop/src/services/audio/recognition/serve-recognition";

const SEGMENT_END_FRAME_COUNT = 30;

// The model reports the whole content of its tokens file at the first sound. No later result changes the text,
// so only the app's voice activity detection can keep the utterance open.
serveRecognition(({ tokens }) => ({
	createDecoder() {
		let segmentText = "";
		let silentFrameCount = 0;
		return (samples) => {
			const isAudible = samples.some((sample) => sample > 0.05);
			silentFrameCount = isAudible ? 0 : silentFrameCount + 1;
			const text = isAudible ? readFileSync(tokens, "utf8") : segmentText;
			const isFinal = silentFrameCount === SEGMENT_END_FRAME_COUNT;
			segmentText = isFinal ? "" : text;
			return { text, isFinal };
		};
	},
}));

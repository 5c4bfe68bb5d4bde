// The package has no typings. These follow the JSDoc in its streaming-asr.js and types.js.
declare module "sherpa-onnx-node" {
	interface OnlineRecognizerConfig {
		featConfig: { sampleRate: number; featureDim: number };
		modelConfig: {
			transducer: { encoder: string; decoder: string; joiner: string };
			tokens: string;
			numThreads: number;
			provider: string;
		};
		decodingMethod: string;
		enableEndpoint: boolean;
		rule1MinTrailingSilence: number;
		rule2MinTrailingSilence: number;
		rule3MinUtteranceLength: number;
	}

	interface OnlineStream {
		acceptWaveform(waveform: { samples: Float32Array; sampleRate: number }): void;
	}

	export class OnlineRecognizer {
		constructor(config: OnlineRecognizerConfig);
		createStream(): OnlineStream;
		isReady(stream: OnlineStream): boolean;
		decode(stream: OnlineStream): void;
		isEndpoint(stream: OnlineStream): boolean;
		reset(stream: OnlineStream): void;
		getResult(stream: OnlineStream): { text: string };
	}
}

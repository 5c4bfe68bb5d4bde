import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { createTensor, encodeGguf, type MetadataEntry, type Tensor } from "./gguf";

const DEFAULT_REPLY = "Hello from the test model. This reply is always identical. Have a nice walk!";
const CONTEXT_LENGTH = 32_768;
const EMBEDDING_LENGTH = 64;
const FEED_FORWARD_LENGTH = 32;
/** RMS normalization scales a one-hot vector by 8, so the expected token has logit 80. */
const TRANSITION_WEIGHT = 10;
const TOKEN_IDS = { unknown: 0, bos: 1, eos: 2 };
const TOKEN_TYPES = { normal: 1, unknown: 2, control: 3, byte: 6 };
const SENTENCEPIECE_SPACE = "\u2581";
/** Ends in a newline, so that the last prompt token is never a reply token. */
const OLLAMA_TEMPLATE = "{{ range .Messages }}{{ .Role }}: {{ .Content }}\n{{ end }}assistant:\n";

interface Token {
	text: string;
	type: number;
}

export interface TestModelOptions {
	/** From 1 to 63 unique words. */
	reply?: string;
	/** More layers make prompt evaluation measurable. */
	layerCount?: number;
	/** Restarts the reply instead of ending it. */
	isRepeating?: boolean;
	isEmbedding?: boolean;
}

/** One byte of a prompt is one token. */
const PROMPT_TOKENS: Token[] = [
	{ text: "<unk>", type: TOKEN_TYPES.unknown },
	{ text: "<s>", type: TOKEN_TYPES.control },
	{ text: "</s>", type: TOKEN_TYPES.control },
	...Array.from({ length: 256 }, (_, byte) => ({
		text: `<0x${byte.toString(16).toUpperCase().padStart(2, "0")}>`,
		type: TOKEN_TYPES.byte,
	})),
	{ text: SENTENCEPIECE_SPACE, type: TOKEN_TYPES.normal },
];

function tokenizeReply(reply: string): Token[] {
	const words = reply.match(/ ?[^ ]+/g) ?? [];
	if (words.length === 0 || words.length >= EMBEDDING_LENGTH || new Set(words).size < words.length) {
		throw new RangeError(`reply must have 1 to ${EMBEDDING_LENGTH - 1} unique words, received "${reply}"`);
	}
	return words.map((word) => ({ text: word.replace(" ", SENTENCEPIECE_SPACE), type: TOKEN_TYPES.normal }));
}

/**
 * Embeddings are one-hot: dimension 0 for every prompt token, and dimension i + 1 for reply token i. The output
 * matrix maps each dimension to the next token.
 */
function createTransitionTensors(tokenCount: number, isRepeating: boolean): Tensor[] {
	const embeddings = createTensor("token_embd.weight", [EMBEDDING_LENGTH, tokenCount]);
	const output = createTensor("output.weight", [EMBEDDING_LENGTH, tokenCount]);
	const firstReplyId = PROMPT_TOKENS.length;
	const idAfterReply = isRepeating ? firstReplyId : TOKEN_IDS.eos;
	for (let tokenId = 0; tokenId < tokenCount; tokenId += 1) {
		const dimension = Math.max(0, tokenId - firstReplyId + 1);
		const nextId = tokenId === tokenCount - 1 ? idAfterReply : firstReplyId + dimension;
		embeddings.values[tokenId * EMBEDDING_LENGTH + dimension] = 1;
		output.values[nextId * EMBEDDING_LENGTH + dimension] = TRANSITION_WEIGHT;
	}
	return [embeddings, output, createTensor("output_norm.weight", [EMBEDDING_LENGTH], 1)];
}

/** Attention and feed-forward weights are zero, so the logits depend only on the last token. */
function createLayerTensors(layerIndex: number): Tensor[] {
	const prefix = `blk.${layerIndex}`;
	return [
		createTensor(`${prefix}.attn_norm.weight`, [EMBEDDING_LENGTH], 1),
		createTensor(`${prefix}.ffn_norm.weight`, [EMBEDDING_LENGTH], 1),
		...["q", "k", "v", "output"].map((name) =>
			createTensor(`${prefix}.attn_${name}.weight`, [EMBEDDING_LENGTH, EMBEDDING_LENGTH]),
		),
		createTensor(`${prefix}.ffn_gate.weight`, [EMBEDDING_LENGTH, FEED_FORWARD_LENGTH]),
		createTensor(`${prefix}.ffn_up.weight`, [EMBEDDING_LENGTH, FEED_FORWARD_LENGTH]),
		createTensor(`${prefix}.ffn_down.weight`, [FEED_FORWARD_LENGTH, EMBEDDING_LENGTH]),
	];
}

function encodeModel(options: TestModelOptions): Buffer {
	const { reply = DEFAULT_REPLY, layerCount = 1, isRepeating = false, isEmbedding = false } = options;
	const tokens = [...PROMPT_TOKENS, ...tokenizeReply(reply)];
	const metadata: MetadataEntry[] = [
		["general.architecture", "string", "llama"],
		["general.name", "string", "test-model"],
		["general.file_type", "uint32", 0],
		["llama.context_length", "uint32", CONTEXT_LENGTH],
		["llama.embedding_length", "uint32", EMBEDDING_LENGTH],
		["llama.feed_forward_length", "uint32", FEED_FORWARD_LENGTH],
		["llama.block_count", "uint32", layerCount],
		["llama.attention.head_count", "uint32", 1],
		["llama.attention.head_count_kv", "uint32", 1],
		["llama.attention.layer_norm_rms_epsilon", "float32", 1e-5],
		["tokenizer.ggml.model", "string", "llama"],
		["tokenizer.ggml.tokens", "string", tokens.map((token) => token.text)],
		["tokenizer.ggml.scores", "float32", tokens.map(() => 0)],
		["tokenizer.ggml.token_type", "int32", tokens.map((token) => token.type)],
		["tokenizer.ggml.unknown_token_id", "uint32", TOKEN_IDS.unknown],
		["tokenizer.ggml.bos_token_id", "uint32", TOKEN_IDS.bos],
		["tokenizer.ggml.eos_token_id", "uint32", TOKEN_IDS.eos],
	];
	if (isEmbedding) metadata.push(["llama.pooling_type", "uint32", 1]);
	return encodeGguf(metadata, [
		...createTransitionTensors(tokens.length, isRepeating),
		...Array.from({ length: layerCount }, (_, layerIndex) => createLayerTensors(layerIndex)).flat(),
	]);
}

/** Writes a minimal llama model that answers every prompt with one fixed reply. Returns its Modelfile's path. */
export async function writeTestModel(outputDirectory: string, options: TestModelOptions): Promise<string> {
	const modelfilePath = join(outputDirectory, "Modelfile");
	await mkdir(outputDirectory, { recursive: true });
	await writeFile(join(outputDirectory, "model.gguf"), encodeModel(options));
	await writeFile(
		modelfilePath,
		`FROM ./model.gguf\nTEMPLATE """${OLLAMA_TEMPLATE}"""\nPARAMETER num_thread 1\n`,
	);
	return modelfilePath;
}

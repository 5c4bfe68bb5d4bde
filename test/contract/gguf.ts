const GGUF_VERSION = 3;
const ALIGNMENT_BYTES = 32;
const TENSOR_TYPE_F32 = 0;
const VALUE_TYPES = { uint32: 4, int32: 5, float32: 6, string: 8, array: 9 };

type ScalarType = Exclude<keyof typeof VALUE_TYPES, "array">;
type Scalar = string | number;

export type MetadataEntry = [key: string, type: ScalarType, value: Scalar | Scalar[]];

export interface Tensor {
	name: string;
	shape: number[];
	values: Float32Array;
}

function encodeUint32(value: number): Buffer {
	const buffer = Buffer.alloc(4);
	buffer.writeUInt32LE(value);
	return buffer;
}

function encodeUint64(value: number): Buffer {
	const buffer = Buffer.alloc(8);
	buffer.writeBigUInt64LE(BigInt(value));
	return buffer;
}

function encodeFloat32(value: number): Buffer {
	const buffer = Buffer.alloc(4);
	buffer.writeFloatLE(value);
	return buffer;
}

function encodeString(value: string): Buffer {
	return Buffer.concat([encodeUint64(Buffer.byteLength(value)), Buffer.from(value)]);
}

function encodeScalar(type: ScalarType, value: Scalar): Buffer {
	if (typeof value === "string") return encodeString(value);
	return type === "float32" ? encodeFloat32(value) : encodeUint32(value);
}

function encodeMetadataEntry([key, type, value]: MetadataEntry): Buffer {
	const typeHeader = Array.isArray(value)
		? [encodeUint32(VALUE_TYPES.array), encodeUint32(VALUE_TYPES[type]), encodeUint64(value.length)]
		: [encodeUint32(VALUE_TYPES[type])];
	const elements = [value].flat().map((element) => encodeScalar(type, element));
	return Buffer.concat([encodeString(key), ...typeHeader, ...elements]);
}

function concatWithPadding(buffers: Buffer[]): Buffer {
	const byteCount = buffers.reduce((sum, buffer) => sum + buffer.length, 0);
	return Buffer.concat(buffers, Math.ceil(byteCount / ALIGNMENT_BYTES) * ALIGNMENT_BYTES);
}

export function createTensor(name: string, shape: number[], initialValue = 0): Tensor {
	const elementCount = shape.reduce((product, size) => product * size);
	return { name, shape, values: new Float32Array(elementCount).fill(initialValue) };
}

export function encodeGguf(metadata: MetadataEntry[], tensors: Tensor[]): Buffer {
	const header = [
		Buffer.from("GGUF"),
		encodeUint32(GGUF_VERSION),
		encodeUint64(tensors.length),
		encodeUint64(metadata.length),
		...metadata.map(encodeMetadataEntry),
	];
	let data = Buffer.alloc(0);
	for (const { name, shape, values } of tensors) {
		header.push(encodeString(name), encodeUint32(shape.length), ...shape.map(encodeUint64));
		header.push(encodeUint32(TENSOR_TYPE_F32), encodeUint64(data.length));
		data = Buffer.concat([data, concatWithPadding(Array.from(values, encodeFloat32))]);
	}
	return Buffer.concat([concatWithPadding(header), data]);
}

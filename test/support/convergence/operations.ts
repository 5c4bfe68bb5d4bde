import fc from "fast-check";

/** Each number selects one of the candidates that exist when the operation runs. */
const parametersArbitrary = { deviceIndex: fc.nat(2), targetIndex: fc.nat(1), variant: fc.nat(11) };

const OPERATION_WEIGHTS = {
	send: 6,
	finishReply: 6,
	retry: 2,
	rename: 4,
	deleteMessage: 2,
	deleteConversation: 1,
	connect: 3,
	deliverFrames: 6,
	deliverAllFrames: 4,
	duplicateFrame: 1,
	disconnect: 1,
	crash: 3,
	skewClock: 1,
	createBackup: 1,
	restoreBackup: 1,
};

export interface Operation {
	type: keyof typeof OPERATION_WEIGHTS;
	deviceIndex: number;
	targetIndex: number;
	variant: number;
}

const typeArbitrary = fc.oneof(
	...Object.entries(OPERATION_WEIGHTS).map(([type, weight]) => ({
		weight,
		arbitrary: fc.constant(type as Operation["type"]),
	})),
);

export const operationsArbitrary: fc.Arbitrary<Operation[]> = fc.array(
	fc.record({ type: typeArbitrary, ...parametersArbitrary }),
	{ maxLength: 150, size: "max" },
);

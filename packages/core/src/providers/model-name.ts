import { MAX_MODEL_NAME_LENGTH } from "../limits";

/** Trims `input`. Throws for a name that is too long for a message row, which could then not sync. */
export function parseModelName(input: string): string {
	const model = input.trim();
	if (model.length <= MAX_MODEL_NAME_LENGTH) return model;
	throw new RangeError(
		`model must have at most ${MAX_MODEL_NAME_LENGTH} characters, received ${model.length}`,
	);
}

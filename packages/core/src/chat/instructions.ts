import { MAX_INSTRUCTIONS_LENGTH } from "../limits";
import type { Database } from "../store/database";
import { toCellText } from "../store/schema";
import { countCharacters } from "../utilities/text";

export function normalizeInstructions(input: string): string {
	return toCellText(input.trim()).trim();
}

export function isInstructionsTooLong(input: string): boolean {
	return countCharacters(normalizeInstructions(input)) > MAX_INSTRUCTIONS_LENGTH;
}

export async function saveInstructions(database: Database, input: string): Promise<void> {
	const instructions = normalizeInstructions(input);
	if (isInstructionsTooLong(instructions)) {
		throw new RangeError(
			`instructions must have at most ${MAX_INSTRUCTIONS_LENGTH} characters, received ${countCharacters(instructions)}`,
		);
	}
	await database.saveSettings({ instructions });
}

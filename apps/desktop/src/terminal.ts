export function printLines(...lines: string[]): void {
	process.stdout.write(`${lines.join("\n")}\n`);
}

export function printError(message: string): void {
	process.stderr.write(`${message}\n`);
}

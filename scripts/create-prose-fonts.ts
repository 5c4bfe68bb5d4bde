// Writes apps/desktop/ui/fonts: copies of Inter, named Prose, with a line height of 1.45 in place of 1.21.
import { copyFileSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

const STYLES = ["400Regular", "400Regular_Italic", "600SemiBold"];
const SOURCE_DIRECTORY = path.dirname(require.resolve("@expo-google-fonts/inter/package.json"));
const OUTPUT_DIRECTORY = path.join(__dirname, "../apps/desktop/ui/fonts");
/** In font units, of which Inter has 2,048 to the em. */
const ASCENT = 2_232;
const DESCENT = -742;

/** Passes the bytes of an OpenType table to `update`, then stores the table's new checksum. */
function updateTable(font: Buffer, tag: string, update: (table: Buffer) => void): void {
	const recordOffset = font.indexOf(tag, 12, "latin1");
	const tableOffset = font.readUInt32BE(recordOffset + 8);
	const paddedLength = Math.ceil(font.readUInt32BE(recordOffset + 12) / 4) * 4;
	const table = font.subarray(tableOffset, tableOffset + paddedLength);
	update(table);
	let checksum = 0;
	for (let offset = 0; offset < table.length; offset += 4)
		checksum = (checksum + table.readUInt32BE(offset)) >>> 0;
	font.writeUInt32BE(checksum, recordOffset + 4);
}

function writeMetrics(table: Buffer, ascentOffset: number): void {
	table.writeInt16BE(ASCENT, ascentOffset);
	table.writeInt16BE(DESCENT, ascentOffset + 2);
}

/** Both names have five letters, so no offset in the table changes. The legal notices keep the name. */
function renameFamily(table: Buffer): void {
	const strings = table.subarray(table.readUInt16BE(4));
	const text = Buffer.from(strings).swap16().toString("utf16le");
	Buffer.from(text.replace(/Inter(?! Project| UI| is)/g, "Prose"), "utf16le")
		.swap16()
		.copy(strings);
}

for (const style of STYLES) {
	const font = readFileSync(path.join(SOURCE_DIRECTORY, style, `Inter_${style}.ttf`));
	updateTable(font, "hhea", (table) => writeMetrics(table, 4));
	updateTable(font, "OS/2", (table) => writeMetrics(table, 68));
	updateTable(font, "name", renameFamily);
	writeFileSync(path.join(OUTPUT_DIRECTORY, `Prose_${style}.ttf`), font);
}
copyFileSync(path.join(SOURCE_DIRECTORY, "LICENSE_FONT"), path.join(OUTPUT_DIRECTORY, "LICENSE"));

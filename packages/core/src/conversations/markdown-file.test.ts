import { readOutputFile } from "../../../../test/fakes/memory-files";
import { openTestDatabase } from "../../../../test/support/test-database";
import { storeTestConversation } from "../../../../test/support/test-rows";
import { createMarkdownFile } from "./markdown-file";

async function createFileFromTexts(texts) {
	const database = await openTestDatabase();
	return readOutputFile(await createMarkdownFile(database, await storeTestConversation(database, texts)));
}

it("writes the title, and each message under its speaker", async () => {
	expect(await createFileFromTexts(["Café in Lisbon?", "Try **Alfama**."])).toEqual({
		name: "amble-café-in-lisbon.md",
		mimeType: "text/markdown",
		text: "# Café in Lisbon?\n\n## You\n\nCafé in Lisbon?\n\n## Amble · Desktop · demo\n\nTry **Alfama**.\n",
	});
});

it("omits a reply without text", async () => {
	expect((await createFileFromTexts(["Hi", ""])).text).toBe("# Hi\n\n## You\n\nHi\n");
});

it("closes a code fence that a stopped reply left open", async () => {
	const { text } = await createFileFromTexts(["Hi", "````md\n```\nrun(", "Thanks"]);

	expect(text).toContain("run(\n````\n\n## You");
});

it("escapes markup in the title", async () => {
	expect((await createFileFromTexts(["<b>*Hi*"])).text).toContain("# \\<b\\>\\*Hi\\*\n");
});

it.each([
	["../../notes: a/b?", "amble-notes-a-b.md"],
	["CON", "amble-con.md"],
	["🥖", "amble.md"],
])("names the file for the title %j %j", async (title, expectedName) => {
	expect((await createFileFromTexts([title])).name).toBe(expectedName);
});

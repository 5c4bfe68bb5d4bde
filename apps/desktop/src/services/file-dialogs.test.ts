import { createDialogCommand } from "./file-dialogs";

const FILE_NAME = 'Tom’s "$5" plan.md';

it.each([
	["linux", [`--filename=${FILE_NAME}`]],
	["darwin", [FILE_NAME]],
	["win32", []],
])("keeps the file name out of any script on %s", (platform, expectedParameters) => {
	const { parameters } = createDialogCommand(
		{ kind: "saveFile", title: "Save", fileName: FILE_NAME },
		platform,
	);

	expect(parameters.filter((parameter) => parameter.includes(FILE_NAME))).toEqual(expectedParameters);
});

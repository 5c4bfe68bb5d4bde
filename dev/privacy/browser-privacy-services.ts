import type { InputFile, OutputFile } from "@amble/core/conversations/files";
import type {
	AuthenticationResult,
	PrivacyServices,
} from "../../apps/phone/services/privacy/privacy-services";
import { createInputFile, readOutputFile } from "../../test/fakes/memory-files";
import { createFakePrivacyServices } from "./fake-privacy-services";

async function downloadFile(file: OutputFile): Promise<"saved"> {
	const { name, mimeType, text } = await readOutputFile(file);
	const link = document.createElement("a");
	link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
	link.download = name;
	link.click();
	URL.revokeObjectURL(link.href);
	return "saved";
}

async function chooseFile(): Promise<InputFile | undefined> {
	const input = document.createElement("input");
	input.type = "file";
	await new Promise((resolve) => {
		input.addEventListener("change", resolve);
		input.addEventListener("cancel", resolve);
		input.click();
	});
	const file = input.files?.[0];
	return file && createInputFile(new Uint8Array(await file.arrayBuffer()));
}

async function confirmIdentity(promptMessage: string): Promise<AuthenticationResult> {
	// `confirm` blocks rendering, so the lock screen gets two frames to appear first.
	await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
	return window.confirm(`${promptMessage}\n\nOK stands in for Face ID.`) ? "authenticated" : "cancelled";
}

export function createBrowserPrivacyServices(): PrivacyServices {
	return {
		...createFakePrivacyServices(),
		shareFile: downloadFile,
		pickFile: chooseFile,
		authenticateUser: confirmIdentity,
	};
}

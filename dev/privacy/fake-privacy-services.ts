import type { InputFile } from "@amble/core/conversations/files";
import type {
	AuthenticationResult,
	PrivacyServices,
} from "../../apps/phone/services/privacy/privacy-services";
import { readOutputFile, type TextFile } from "../../test/fakes/memory-files";

interface FakePrivacyState {
	sharedFiles: TextFile[];
	/** Undefined cancels the picker. */
	fileToPick: InputFile | undefined;
	hasCachedFile: boolean;
	authenticationResult: AuthenticationResult;
	authenticationCount: number;
	isHiddenInAppSwitcher: boolean;
}

export interface FakePrivacyServices extends PrivacyServices {
	/** Mutable, so that a test can choose the next result. */
	state: FakePrivacyState;
}

export function createFakePrivacyServices(initialState: Partial<FakePrivacyState> = {}): FakePrivacyServices {
	const state: FakePrivacyState = {
		sharedFiles: [],
		fileToPick: undefined,
		hasCachedFile: false,
		authenticationResult: "authenticated",
		authenticationCount: 0,
		isHiddenInAppSwitcher: false,
		...initialState,
	};
	return {
		state,
		async shareFile(file) {
			state.sharedFiles.push(await readOutputFile(file));
			return "saved";
		},
		async pickFile() {
			state.hasCachedFile ||= state.fileToPick !== undefined;
			return state.fileToPick;
		},
		deleteCachedFiles() {
			state.hasCachedFile = false;
		},
		async authenticateUser() {
			state.authenticationCount += 1;
			return state.authenticationResult;
		},
		async setHiddenInAppSwitcher(isHidden) {
			state.isHiddenInAppSwitcher = isHidden;
		},
	};
}

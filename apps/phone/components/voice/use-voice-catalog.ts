import { getLanguageName } from "@amble/core/voice/languages";
import type { Voice } from "@amble/core/voice/speech-synthesizer";
import { useEffect, useState } from "react";
import { useServices } from "../../hooks/use-services";
import type { PhoneVoiceServices, RecognitionLanguage } from "../../services/voice/voice-services";

interface VoiceCatalog {
	voices: Voice[];
	languages: RecognitionLanguage[];
}

async function loadCatalog({
	speechSynthesizer,
	speechRecognizer,
}: PhoneVoiceServices): Promise<VoiceCatalog> {
	const [voices, languages] = await Promise.all([
		speechSynthesizer.listVoices(),
		// The phone's own language stays selectable.
		speechRecognizer.listLanguages().catch(() => []),
	]);
	languages.sort((first, second) => getLanguageName(first.tag).localeCompare(getLanguageName(second.tag)));
	return { voices, languages };
}

/** Undefined while loading. It loads again on return from the system settings, where voices are installed. */
export function useVoiceCatalog(): VoiceCatalog | undefined {
	const { voice, foregroundMonitor } = useServices();
	const [catalog, setCatalog] = useState<VoiceCatalog>();

	useEffect(() => {
		void loadCatalog(voice).then(setCatalog);
		return foregroundMonitor.subscribe(({ isForeground }) => {
			if (isForeground) void loadCatalog(voice).then(setCatalog);
		});
	}, [voice, foregroundMonitor]);

	return catalog;
}

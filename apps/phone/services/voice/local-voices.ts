import type { Voice } from "@amble/core/voice/speech-synthesizer";
import { getAvailableVoicesAsync } from "expo-speech";
import { Platform } from "react-native";
import { walkSessionModule } from "./walk-session-module";

/** Sound effects such as Bells and Bubbles. */
const IOS_NOVELTY_VOICE_PREFIX = "com.apple.speech.synthesis.voice.";

async function listSystemVoices(): Promise<Voice[]> {
	const voices = await getAvailableVoicesAsync();
	return voices.map(({ identifier, name, language }) => ({ id: identifier, name, language }));
}

/** Android names a voice by its id, such as `en-us-x-iol-local`. */
function assignNumberedNames(voices: readonly Voice[]): Voice[] {
	return voices.map((voice) => {
		const index = voices.filter(({ language }) => language === voice.language).indexOf(voice);
		return { ...voice, name: `Voice ${index + 1}` };
	});
}

/** Lists the voices that synthesize on this phone. On Android, a network voice would upload the reply. */
export async function listLocalVoices(): Promise<Voice[]> {
	const voices = await listSystemVoices();
	if (Platform.OS === "ios") return voices.filter(({ id }) => !id.startsWith(IOS_NOVELTY_VOICE_PREFIX));
	const localVoiceIds = await walkSessionModule.listLocalVoiceIds();
	const localVoices = voices.filter(({ id }) => localVoiceIds.includes(id));
	// Google's engine also has `-language` aliases, which do not say which voice they resolve to.
	const concreteVoices = localVoices.filter(({ id }) => !id.endsWith("-language"));
	return assignNumberedNames(concreteVoices.sort((first, second) => first.id.localeCompare(second.id)));
}

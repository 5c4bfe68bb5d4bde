import { runDesktop } from "./run-desktop";
import { createVoiceServices } from "./services/audio/voice-services";

void runDesktop({ voice: createVoiceServices() });

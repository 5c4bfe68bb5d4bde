// The production entry, with a scripted speech model. Capture, silence detection and speech output are real.
import path from "node:path";
import { runDesktop } from "../../../../apps/desktop/src/run-desktop";
import { createVoiceServices } from "../../../../apps/desktop/src/services/audio/voice-services";

void runDesktop({ voice: createVoiceServices(path.join(__dirname, "scripted-recognition-main.ts")) });

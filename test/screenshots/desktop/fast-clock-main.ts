// The production entry, with a clock on which a pairing code expires in 5 s.
import { runDesktop } from "../../../apps/desktop/src/run-desktop";
import { createVoiceServices } from "../../../apps/desktop/src/services/audio/voice-services";

const CLOCK_SPEED_FACTOR = 60;

Date.now = () => Math.round(performance.timeOrigin + performance.now() * CLOCK_SPEED_FACTOR);
void runDesktop({ voice: createVoiceServices() });

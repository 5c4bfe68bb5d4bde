export { VoiceSettingsScreen as default } from "../../components/voice/voice-settings-screen";

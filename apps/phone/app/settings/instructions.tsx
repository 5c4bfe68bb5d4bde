export { InstructionsScreen as default } from "../../components/settings/instructions-screen";

export { DesktopHostScreen as default } from "../../components/pairing/desktop-host-screen";

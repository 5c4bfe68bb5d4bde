export { OnDeviceScreen as default } from "../../components/providers/on-device-screen";

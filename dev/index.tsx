import "@expo/metro-runtime";
import "./preview/preview.css";
import "./preview/phone-frame.css";
import { registerRootComponent } from "expo";
import { DevPhone } from "./phone/dev-phone";
import { PreviewPage } from "./preview/preview-page";

document.documentElement.classList.toggle("in-phone-frame", window.name === "phone-frame");
registerRootComponent(location.pathname === "/preview" ? PreviewPage : DevPhone);

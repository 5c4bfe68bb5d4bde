import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { PhoneApp } from "./phone-app";
import { createPhoneServices } from "./services/create-phone-services";

const services = createPhoneServices();

function App(): ReactNode {
	return <PhoneApp services={services} />;
}

registerRootComponent(App);

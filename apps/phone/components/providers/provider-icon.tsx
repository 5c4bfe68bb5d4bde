import {
	getProviderKind,
	isCloudVendor,
	PROVIDER_NAMES,
	type ProviderKind,
} from "@amble/core/providers/provider-ids";
import type { LucideIcon } from "lucide-react-native";
import Cloud from "lucide-react-native/icons/cloud";
import Monitor from "lucide-react-native/icons/monitor";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactElement } from "react";
import type { ColorName } from "../../theme/colors";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";

export const PROVIDER_KIND_ICONS: Record<ProviderKind, LucideIcon> = {
	desktopHost: Monitor,
	onDevice: Smartphone,
	cloud: Cloud,
};
const INITIAL_SIZE_RATIO = 0.8;

interface ProviderIconProps {
	providerId: string;
	size?: number;
	color?: ColorName;
}

/** A monitor, a phone or the vendor's initial. An unknown `providerId` gets a cloud. */
export function ProviderIcon({ providerId, size = 20, color }: ProviderIconProps): ReactElement {
	if (!isCloudVendor(providerId)) {
		return <Icon icon={PROVIDER_KIND_ICONS[getProviderKind(providerId)]} size={size} color={color} />;
	}
	const sizeStyle = { fontSize: size * INITIAL_SIZE_RATIO, lineHeight: size };
	return (
		<Text aria-hidden allowFontScaling={false} weight="semibold" color={color} style={sizeStyle}>
			{PROVIDER_NAMES[providerId].charAt(0)}
		</Text>
	);
}

import { isCloudVendor } from "@amble/core/providers/provider-ids";
import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { VendorScreen } from "../../components/providers/vendor-screen";

export default function VendorRoute(): ReactElement {
	const { vendor } = useLocalSearchParams<{ vendor: string }>();
	return isCloudVendor(vendor) ? (
		<VendorScreen key={vendor} vendor={vendor} />
	) : (
		<Redirect href="/providers" />
	);
}

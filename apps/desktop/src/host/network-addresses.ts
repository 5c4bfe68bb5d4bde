export interface LabelledAddress {
	address: string;
	/** The user's name for the network, such as "Home" or "VPN". */
	label: string;
}

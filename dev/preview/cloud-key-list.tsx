import type { ReactNode } from "react";
import { ACCEPTED_KEY, REFUSAL_KEYS } from "../test-keys";
import { ControlGroup } from "./control-rows";

export function CloudKeyList(): ReactNode {
	return (
		<ControlGroup
			title="Cloud keys"
			footer="The vendors are simulated. The first key works, and each other one fails as it says."
		>
			<ul className="key-list">
				{[ACCEPTED_KEY, ...REFUSAL_KEYS.keys()].map((apiKey) => (
					<li key={apiKey}>{apiKey}</li>
				))}
			</ul>
		</ControlGroup>
	);
}

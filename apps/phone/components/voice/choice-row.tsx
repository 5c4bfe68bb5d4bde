import type { LucideIcon } from "lucide-react-native";
import { type ReactElement, useState } from "react";
import { ListRow } from "../ui/list-row";
import { ListSection } from "../ui/list-section";
import { Sheet } from "../ui/sheet";

interface Choice {
	value: string;
	title: string;
	subtitle?: string;
}

interface ChoiceRowProps {
	icon: LucideIcon;
	title: string;
	explanation: string;
	/** The first choice applies when no other matches `value`. */
	choices: [Choice, ...Choice[]];
	value: string;
	/** Keeps the sheet open, so that the user can compare choices. */
	staysOpen?: boolean;
	onSelect: (value: string) => void;
}

export function ChoiceRow({
	icon,
	title,
	explanation,
	choices,
	value,
	staysOpen,
	onSelect,
}: ChoiceRowProps): ReactElement {
	const [isOpen, setIsOpen] = useState(false);
	const selectedChoice = choices.find((choice) => choice.value === value) ?? choices[0];

	function selectChoice(choice: Choice): void {
		if (!staysOpen) setIsOpen(false);
		onSelect(choice.value);
	}

	return (
		<>
			<ListRow
				icon={icon}
				title={title}
				subtitle={selectedChoice.title}
				accessory="chevron"
				onPress={() => setIsOpen(true)}
			/>
			<Sheet isOpen={isOpen} title={title} subtitle={explanation} onClose={() => setIsOpen(false)}>
				<ListSection>
					{choices.map((choice) => (
						<ListRow
							key={choice.value}
							title={choice.title}
							subtitle={choice.subtitle}
							accessory="check"
							isChecked={choice === selectedChoice}
							onPress={() => selectChoice(choice)}
						/>
					))}
				</ListSection>
			</Sheet>
		</>
	);
}

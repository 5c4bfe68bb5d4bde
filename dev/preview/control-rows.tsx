import { type ReactNode, useState } from "react";

interface ControlGroupProps {
	title: string;
	footer?: string;
	children: ReactNode;
}

export function ControlGroup({ title, footer, children }: ControlGroupProps): ReactNode {
	return (
		<section className="control-group">
			<h2>{title}</h2>
			<div className="control-card">{children}</div>
			{footer && <p>{footer}</p>}
		</section>
	);
}

interface SwitchRowProps {
	label: string;
	isOn: boolean;
	onChange(isOn: boolean): void;
}

export function SwitchRow({ label, isOn, onChange }: SwitchRowProps): ReactNode {
	return (
		<label className="control-row">
			{label}
			<input type="checkbox" checked={isOn} onChange={(event) => onChange(event.target.checked)} />
		</label>
	);
}

interface SelectRowProps<Value extends string> {
	label: string;
	value: Value;
	optionLabels: Record<Value, string>;
	onChange(value: Value): void;
}

export function SelectRow<Value extends string>({
	label,
	value,
	optionLabels,
	onChange,
}: SelectRowProps<Value>): ReactNode {
	return (
		<label className="control-row">
			{label}
			<select value={value} onChange={(event) => onChange(event.target.value as Value)}>
				{Object.entries<string>(optionLabels).map(([optionValue, optionLabel]) => (
					<option key={optionValue} value={optionValue}>
						{optionLabel}
					</option>
				))}
			</select>
		</label>
	);
}

interface ActionRowProps {
	label: string;
	buttonLabel: string;
	onRun(): unknown;
}

export function ActionRow({ label, buttonLabel, onRun }: ActionRowProps): ReactNode {
	const [errorMessage, setErrorMessage] = useState("");

	async function runAction(): Promise<void> {
		setErrorMessage("");
		try {
			await onRun();
		} catch (error) {
			setErrorMessage(String(error));
		}
	}

	return (
		<div className="control-row">
			<span>
				{label}
				{errorMessage && <small role="alert">{errorMessage}</small>}
			</span>
			<button type="button" onClick={runAction}>
				{buttonLabel}
			</button>
		</div>
	);
}

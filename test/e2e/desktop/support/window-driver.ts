import { expect } from "@playwright/test";
import type { AccessibilityClient, AccessibleElement } from "./accessibility-client";
import { runProgram } from "./processes";
import type { VirtualDesktop } from "./virtual-desktop";

const POLLING = { intervals: [40], timeout: 30_000 };

type Label = string | RegExp;

export type WindowDriver = ReturnType<typeof createWindowDriver>;

function hasLabel(element: AccessibleElement, label: Label) {
	return typeof label === "string" ? element.label === label : label.test(element.label);
}

export async function retryUntilResolved<Result>(attempt: () => Promise<Result>) {
	const results: Result[] = [];
	await expect(async () => results.push(await attempt())).toPass(POLLING);
	return results[0];
}

/** Finds controls by their accessible labels. Where several have one label, it takes the last. */
export function createWindowDriver({ environment }: VirtualDesktop, accessibility: AccessibilityClient) {
	const runXdotool = (...parameters: (string | number)[]) =>
		runProgram("xdotool", parameters.map(String), environment);
	const findWindowId = (title = "Amble") =>
		retryUntilResolved(() => runXdotool("search", "--onlyvisible", "--name", `^${title}$`));
	const listLabels = async () =>
		(await accessibility.listElements()).map(({ label }) => label).filter(Boolean);
	const matchLabel = (label: Label) => (typeof label === "string" ? label : expect.stringMatching(label));
	const isWindowVisible = (title = "Amble") =>
		runXdotool("search", "--onlyvisible", "--name", `^${title}$`).then(Boolean, () => false);
	const pressKeys = (...keys: string[]) => runXdotool("key", ...keys);
	const typeText = (text: string) => runXdotool("type", "--delay", 2, "--", text);

	function withControl<Result>(label: Label, action: (control: AccessibleElement) => Promise<Result>) {
		return retryUntilResolved(async () => {
			const controls = (await accessibility.listElements()).filter(({ isControl }) => isControl);
			const control = controls.findLast((element) => hasLabel(element, label));
			if (control) return action(control);
			throw new Error(
				`No control has the label ${label}. Labels: ${controls.map((element) => element.label)}`,
			);
		});
	}

	const waitForFocus = (label: Label) =>
		withControl(label, async (control) =>
			expect(await accessibility.hasState(control, "focused")).toBe(true),
		);

	async function focusControl(label: Label) {
		await withControl(label, accessibility.focusElement);
		await waitForFocus(label);
	}

	function readBounds(label: Label) {
		return retryUntilResolved(async () => {
			const element = (await accessibility.listElements()).findLast((candidate) =>
				hasLabel(candidate, label),
			);
			if (!element) throw new Error(`No element has the label ${label}`);
			return accessibility.readBounds(element);
		});
	}

	async function hoverElement(label: Label) {
		const [x, y, width, height] = await readBounds(label);
		const center = [x + width / 2, y + height / 2].map(Math.round);
		await runXdotool("mousemove", "--window", await findWindowId(), ...center);
	}

	return {
		listLabels,
		pressKeys,
		typeText,
		waitForFocus,
		focusControl,
		readBounds,
		hoverElement,
		waitForLabel: (label: Label) => expect.poll(listLabels, POLLING).toContainEqual(matchLabel(label)),
		waitForNoLabel: (label: Label) => expect.poll(listLabels, POLLING).not.toContainEqual(matchLabel(label)),
		clickControl: (label: Label) => withControl(label, accessibility.activateElement),
		readField: (label: Label) => withControl(label, accessibility.readText),
		isChecked: (label: Label) => withControl(label, (control) => accessibility.hasState(control, "checked")),
		readClipboard: () =>
			runProgram("xclip", ["-out", "-selection", "clipboard"], environment).catch(() => ""),
		async fillField(label: Label, text: string) {
			await focusControl(label);
			await pressKeys("ctrl+a", "BackSpace");
			await typeText(text);
		},
		/** Unlike `clickControl`, this uses the pointer. */
		async clickElement(label: Label, button = 1) {
			await hoverElement(label);
			await runXdotool("click", button);
		},
		async activateWindow(title?: string) {
			await runXdotool("windowactivate", "--sync", await findWindowId(title));
		},
		isWindowVisible,
		async closeWindow() {
			await pressKeys("alt+F4");
			await expect.poll(isWindowVisible).toBe(false);
		},
		async minimizeWindow() {
			await runXdotool("windowminimize", await findWindowId());
			await expect.poll(isWindowVisible).toBe(false);
		},
		async resizeWindow(width: number, height: number) {
			await runXdotool(
				"windowmove",
				await findWindowId(),
				0,
				0,
				"windowsize",
				await findWindowId(),
				width,
				height,
			);
		},
		async saveScreenshot(filePath: string) {
			await runProgram(
				"import",
				["-silent", "-window", await findWindowId(), "-strip", filePath],
				environment,
			);
		},
	};
}

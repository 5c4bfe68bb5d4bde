import { act, fireEvent, render, screen, userEvent, waitFor } from "@testing-library/react-native";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { Dialog } from "./dialog";
import { Menu } from "./menu";
import { OverlaysHiddenContext } from "./overlay";
import { PromptDialog } from "./prompt-dialog";
import { Sheet } from "./sheet";

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function OpenOverlay({ component: Component, isHidden = false, items = [] }) {
	const [isOpen, setIsOpen] = useState(true);
	const closeOverlay = () => setIsOpen(false);

	return (
		<SafeAreaInsetsContext value={INSETS}>
			<OverlaysHiddenContext value={isHidden}>
				<Component
					isOpen={isOpen}
					title="Overlay"
					label="Name"
					confirmLabel="Save"
					anchor={{}}
					items={items}
					onClose={closeOverlay}
					onCancel={closeOverlay}
				/>
			</OverlaysHiddenContext>
		</SafeAreaInsetsContext>
	);
}

describe.each([
	["sheet", Sheet],
	["dialog", Dialog],
	["menu", Menu],
])("the %s", (_, component) => {
	it("closes on Android's back button", async () => {
		render(<OpenOverlay component={component} />);

		await act(async () => fireEvent(screen.getByText("Overlay"), "requestClose"));

		await waitFor(() => expect(screen.queryByText("Overlay")).not.toBeOnTheScreen());
	});

	it("closes on a press outside it", async () => {
		render(<OpenOverlay component={component} />);

		await userEvent.press(screen.getByRole("button", { name: "Dismiss" }));

		await waitFor(() => expect(screen.queryByText("Overlay")).not.toBeOnTheScreen());
	});
});

it("keeps a prompt with typed text open on a press outside it", async () => {
	render(<OpenOverlay component={PromptDialog} />);
	fireEvent.changeText(screen.getByLabelText("Name"), "Porto");

	await userEvent.press(screen.getByRole("button", { name: "Dismiss" }));

	expect(screen.getByLabelText("Name")).toHaveDisplayValue("Porto");
});

it("keeps a prompt's typed text while overlays are hidden", () => {
	render(<OpenOverlay component={PromptDialog} />);
	fireEvent.changeText(screen.getByLabelText("Name"), "Porto");

	screen.rerender(<OpenOverlay component={PromptDialog} isHidden />);
	screen.rerender(<OpenOverlay component={PromptDialog} />);

	expect(screen.getByLabelText("Name")).toHaveDisplayValue("Porto");
});

it("runs a menu item only after the menu has unmounted", async () => {
	const onSelect = jest.fn(() => screen.queryAllByRole("menuitem").length);
	render(<OpenOverlay component={Menu} items={[{ label: "Rename", icon: Pencil, onSelect }]} />);

	await userEvent.press(screen.getByRole("menuitem", { name: "Rename" }));

	await waitFor(() => expect(onSelect).toHaveReturnedWith(0));
});

import { render, screen, userEvent } from "@testing-library/react-native";
import { ServicesContext } from "../../hooks/use-services";
import { Markdown } from "./markdown";

function renderMarkdown(text: string) {
	const services = { openUrl: jest.fn(async () => undefined), copyText: jest.fn(async () => undefined) };
	render(
		<ServicesContext value={services}>
			<Markdown text={text} isStreaming={false} />
		</ServicesContext>,
	);
	return services;
}

it.each(["https://example.com/a", "http://example.com/", "mailto:hello@example.com"])(
	"opens a link to %s",
	async (href) => {
		const { openUrl } = renderMarkdown(`See [this](${href}).`);

		await userEvent.press(screen.getByRole("link", { name: "this" }));

		expect(openUrl).toHaveBeenCalledWith(href);
	},
);

it.each(["javascript:alert(1)", "tel:5550100", "file:///notes.txt", "amble://pairing", "/settings"])(
	"shows a link to %s as plain text",
	(href) => {
		renderMarkdown(`See [this](${href}).`);

		expect(screen.getByText("See this.")).toBeOnTheScreen();
		expect(screen.queryByRole("link")).not.toBeOnTheScreen();
	},
);

it("passes an image's address to no element", () => {
	renderMarkdown("![A map](https://example.com/map.png)");

	expect(screen.getByText("[Image: A map]")).toBeOnTheScreen();
	expect(JSON.stringify(screen.toJSON())).not.toContain("example.com");
});

it.each([
	["HTML", "<b>bold</b>", "<b>bold</b>"],
	["comparison signs", "1 < 2 & 3 > 2", "1 < 2 & 3 > 2"],
	["an escaped mark", "2 \\* 3", "2 * 3"],
	["the first number of a list", "7. Seven", "7."],
	["a task", "- [x] Pack", "Pack"],
	["a task in a loose list", "- [x] Pack\n\n- [ ] Leave", "Pack"],
	["a deeply nested quote", `${"> ".repeat(8)}Deep`, "> Deep"],
])("shows the text of %s", (_, source, expectedText) => {
	renderMarkdown(source);

	expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("uses the bold italic font for nested emphasis", () => {
	renderMarkdown("**Very _nested_**");

	expect(screen.getByText("nested")).toHaveStyle({ fontFamily: "Inter_600SemiBold_Italic" });
});

it("aligns a right-to-left paragraph to the right", () => {
	renderMarkdown("12 שלום world");

	expect(screen.getByText("12 שלום world")).toHaveStyle({ textAlign: "right" });
});

it("copies a code block without its fence", async () => {
	const { copyText } = renderMarkdown("```js\nif (a) {\n\tb();\n}\n```");

	await userEvent.press(screen.getByRole("button", { name: "Copy code" }));

	expect(copyText).toHaveBeenCalledWith("if (a) {\n\tb();\n}");
});

it("gives a table's cells their roles", () => {
	renderMarkdown("| Week |\n| - |\n| 6 |");

	expect(screen.getByRole("columnheader")).toHaveTextContent("Week");
	expect(screen.getByRole("cell")).toHaveTextContent("6");
});

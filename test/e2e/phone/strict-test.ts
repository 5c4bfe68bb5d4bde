import { expect } from "@playwright/test";
import { test as phoneTest } from "./fixtures";

/** Also fails if the page logs a warning or an error, or throws. */
export const test = phoneTest.extend({
	async page({ page }, use) {
		const problems: string[] = [];
		page.on("pageerror", (error) => problems.push(error.message));
		page.on("console", (message) => {
			if (["warning", "error"].includes(message.type())) problems.push(message.text());
		});
		await use(page);
		expect(problems).toEqual([]);
	},
});

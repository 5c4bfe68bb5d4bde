import { redirectSystemPath } from "../../apps/phone/app/+native-intent";

const WALK_LINK = "amble://walk/5a3b1e00-0000-4000-8000-000000000001";

it("starts at Conversations when a link launches the app", () => {
	expect(redirectSystemPath({ path: WALK_LINK, initial: true })).toBe("/");
});

it("does not navigate when a link opens the running app", () => {
	expect(redirectSystemPath({ path: WALK_LINK, initial: false })).toBeNull();
});

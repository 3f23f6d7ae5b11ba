import { test as base, expect, type Page } from "@playwright/test";
import sirv from "sirv";
import { FakeStack } from "../../dev/fake-servers/stack";
import { AppDriver } from "./app-driver";
import { installTapClock } from "./double-tap";
import { DEV_EXPORT_DIRECTORY } from "./export-app";

/** The browser itself logs each failed request, which tests cause on purpose. */
const NETWORK_LOG_PATTERN =
	/Failed to load resource|blocked by CORS policy|WebSocket connection to|GL Driver Message/;

/** Pass it to `test.use` in a file whose gestures meet running animations. */
export const WITH_ANIMATIONS = { contextOptions: { reducedMotion: "no-preference" } } as const;

/** Collects the page's uncaught errors, and the errors and warnings that it writes to the console. */
export function recordConsoleProblems(page: Page): string[] {
	const problems: string[] = [];
	page.on("pageerror", (error) => problems.push(error.stack ?? error.message));
	page.on("console", (message) => {
		const isProblem = message.type() === "error" || message.type() === "warning";
		if (isProblem && !NETWORK_LOG_PATTERN.test(message.text())) problems.push(message.text());
	});
	return problems;
}

export function serveDevExport(stack: FakeStack): void {
	stack.proxy.appTarget = sirv(DEV_EXPORT_DIRECTORY, { single: true });
}

export const test = base.extend<{ stack: FakeStack; app: AppDriver }, { workerStack: FakeStack }>({
	workerStack: [
		// biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern.
		async ({}, use) => {
			const stack = await FakeStack.start();
			await use(stack);
			await stack.stop();
		},
		{ scope: "worker" },
	],

	context: async ({ context }, use) => {
		await installTapClock(context);
		await use(context);
	},

	stack: async ({ workerStack }, use) => {
		workerStack.reset();
		serveDevExport(workerStack);
		await use(workerStack);
	},

	/** Fails the test when the app throws or writes an error or a warning to the console. */
	app: async ({ page, stack }, use) => {
		const consoleProblems = recordConsoleProblems(page);
		await use(new AppDriver(page, stack.url));
		expect(consoleProblems).toEqual([]);
	},
});

export { expect };

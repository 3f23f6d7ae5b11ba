import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { CHROMIUM_LAUNCH_OPTIONS } from "./dev/testing/chromium";
import { SCREENSHOT_VARIANTS } from "./e2e/support/screenshot-variants";

export default defineConfig({
	globalSetup: "./e2e/support/export-app.ts",
	fullyParallel: true,
	forbidOnly: true,
	// The report lists a test that passes only on its second attempt as flaky.
	retries: process.env.CI ? 1 : 0,
	// The default of half the processors leaves them idle while the tests wait for the app.
	workers: Math.max(2, availableParallelism() - 1),
	timeout: 90_000,
	expect: { timeout: 15_000 },
	reporter: "list",
	use: {
		viewport: { width: 390, height: 844 },
		colorScheme: "dark",
		locale: "en-GB",
		timezoneId: "UTC",
		actionTimeout: 15_000,
		screenshot: "only-on-failure",
		launchOptions: CHROMIUM_LAUNCH_OPTIONS,
	},
	projects: [
		{
			name: "e2e",
			testDir: "e2e",
			testMatch: "*.spec.ts",
			// Drawing animations costs an eighth of the CPU time. `WITH_ANIMATIONS` restores them.
			use: { contextOptions: { reducedMotion: "reduce" } },
		},
		...Object.entries(SCREENSHOT_VARIANTS).map(([name, [{ viewport }]]) => ({
			name,
			testDir: "e2e/screenshots",
			testMatch: "*.shots.ts",
			timeout: 900_000,
			use: { viewport, deviceScaleFactor: 1.5 },
		})),
	],
});

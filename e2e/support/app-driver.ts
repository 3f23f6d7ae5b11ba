import type { Locator, Page } from "@playwright/test";
import type { InstanceIds } from "../../dev/entry/connect-fakes";
import type { FakeInstanceName } from "../../dev/test-logins";

/** The steps that many flows share. */
export class AppDriver {
	/** The open sheet or dialog. */
	readonly sheet: Locator;

	constructor(
		private readonly page: Page,
		private readonly origin: string,
	) {
		this.sheet = page.getByRole("dialog");
	}

	/** Starts the app at `path`, as a cold start or a deep link does. */
	async launch(path = "/"): Promise<void> {
		await this.page.goto(this.origin + path);
		await this.page.waitForFunction(() => "cuestackDev" in globalThis);
		await this.page.addStyleTag({ content: '[data-testid="developer-menu"] { display: none }' });
	}

	/** Adds the named fakes as instances, starting the app first if necessary, and returns their ids. */
	async connect(...names: FakeInstanceName[]): Promise<InstanceIds> {
		if (!this.page.url().startsWith(this.origin)) await this.launch();
		const instanceIds = await this.page.evaluate(
			(fakeNames) => globalThis.cuestackDev.connectFakes(fakeNames),
			names,
		);
		await this.page.waitForURL((url) => url.pathname !== "/welcome");
		return instanceIds;
	}

	/** Opens `path` in the running app. */
	async navigate(path: string): Promise<void> {
		await this.page.evaluate((href) => globalThis.cuestackDev.navigate(href), path);
	}

	/** Limits `locator` to the visible screen. Screens beneath it and other tabs stay in the document. */
	getExposed(locator: Locator): Locator {
		const exposed = this.page.locator('*:not([aria-hidden="true"], [aria-hidden="true"] *)');
		return locator.and(exposed).filter({ visible: true });
	}

	getText(text: string | RegExp): Locator {
		return this.getExposed(this.page.getByText(text));
	}

	getButton(name: string | RegExp): Locator {
		return this.page.getByRole("button", { name, exact: true });
	}
}

import { expect, type Page, type Route } from "@playwright/test";
import { type InstanceSecrets, SERVICE_TYPES, type ServiceType } from "~/models/instances/instance";
import type { Backend } from "../../dev/backend/backend";
import type { FakeStack } from "../../dev/fake-servers/stack";
import { TEST_LOGINS } from "../../dev/test-logins";
import { AppDriver } from "./app-driver";
import { signInByMail } from "./backend-fixtures";
import { recordConsoleProblems } from "./fixtures";
import { fillCredentials, fillField } from "./instance-form";
import { readBrowserStorage, recordTraffic } from "./traffic";

/** Each secret names its service, so that a match tells whose secret it is. */
const SECRET_PATTERN = /secret0([a-z]+)0/gi;
export const NAME_MARKER = "PrivateName";

function createMarkerSecrets(type: ServiceType): InstanceSecrets {
	const { secrets } = TEST_LOGINS[type];
	const createMarker = (field: "apiKey" | "username" | "password") =>
		secrets[field] && `secret0${type}0${field}`;
	return {
		...secrets,
		apiKey: createMarker("apiKey"),
		username: createMarker("username"),
		password: createMarker("password"),
	};
}

export function listSecretOwners(text: string): string[] {
	return [...new Set([...text.matchAll(SECRET_PATTERN)].map(([, owner]) => String(owner)))];
}

async function connectThroughForm(app: AppDriver, page: Page, stack: FakeStack, type: ServiceType) {
	await app.navigate(`/connect?type=${type}`);
	await fillField(page, "Name", `${NAME_MARKER} ${type}`);
	await fillField(page, "Address", stack.getUrl(type));
	await fillCredentials(page, type, stack.getSecrets(type));
	if (type === "radarr") {
		await app.getButton("Advanced").click();
		await fillField(page, "Header 1 name", "X-Access-Secret");
		await fillField(page, "Header 1 value", "secret0radarr0header");
	}
	await app.getButton("Save").click();
	await expect(app.getButton(new RegExp(`^${NAME_MARKER} ${type}, Online`))).toBeVisible();
}

/** Each path with a text that its screen shows. */
const SCREENS = [
	["/", "Your stack"],
	["/problems", /Salt.&.Ember/],
	["/library", "Night Signal"],
	["/calendar", /Dead Air/],
	["/queue", /Ocean.of.Glass/],
	["/activity", /Imported/],
	["/search?term=ocean", "Ocean Avenue"],
	["/discover", /trending/i],
	["/requests", "Approve"],
	["/stats", "Stats"],
	["/indexers", "Test all"],
] as const;

async function signInAndConnect(app: AppDriver, page: Page, stack: FakeStack, backend: Backend) {
	await app.launch("/account");
	await signInByMail(page, backend);
	await app.navigate("/privacy");
	await page.getByRole("switch", { name: "Collect diagnostics" }).check();
	await app.launch();
	for (const type of SERVICE_TYPES) await connectThroughForm(app, page, stack, type);
}

async function visitScreens(app: AppDriver, page: Page) {
	for (const [path, text] of SCREENS) {
		await app.navigate(path);
		await expect(app.getText(text).first()).toBeVisible();
		await expect(page.getByTestId("skeleton").filter({ visible: true })).toHaveCount(0);
	}
}

/** Every service repeats its secrets in an error, and the app throws an error that holds one. */
async function causeErrors(app: AppDriver, page: Page, stack: FakeStack) {
	for (const type of SERVICE_TYPES) {
		const message = `Failed for ${JSON.stringify(stack.getSecrets(type))}`;
		const body = JSON.stringify({ message, error: message, response: { message } });
		stack.setFault(type, { type: "status", status: 500, body });
	}
	await app.launch("/instances");
	await expect(app.getButton(/, Offline/)).toHaveCount(SERVICE_TYPES.length);
	await page.evaluate(() => {
		const error = new TypeError("Ocean of Glass failed with secret0radarr0apiKey");
		window.dispatchEvent(new ErrorEvent("error", { error }));
	});
}

async function sendReport(app: AppDriver, page: Page) {
	await app.navigate("/privacy");
	await app.getButton("Review and send report").click();
	await page.getByRole("tab", { name: "Exact file" }).click();
	const preview = JSON.parse(await app.getText(/"appVersion"/).innerText());
	// Chromium can discard a body that the page has read as a stream, so the route reads it first.
	const pendingRoute = new Promise<Route>((resolve) =>
		page.route("**/backend/diagnostics", resolve),
	);
	await app.getButton(/^Send report/).click();
	const route = await pendingRoute;
	const response = await route.fetch();
	const storedReport = await response.json();
	await route.fulfill({ response });
	await expect(app.getText("Report sent")).toBeVisible();
	return { preview, storedReport, headers: await route.request().allHeaders() };
}

async function eraseAppData(app: AppDriver) {
	await app.getButton("Erase app data").click();
	await app.sheet.getByRole("button", { name: "Erase app data" }).click();
	await expect(app.getButton("Add a service")).toBeVisible();
}

/**
 * The browser itself prints the URL of a socket that fails. A manager's hub URL holds that manager's key,
 * because a browser cannot send it as a header.
 */
const HUB_FAILURE_PATTERN = /^WebSocket connection to '[^']*\/signalr\/messages\?[^']*' failed/;

/** Uses the app with a marker in every secret, and returns everything that it sent, stored and logged. */
export async function runLeakScenario(page: Page, stack: FakeStack, backend: Backend) {
	const app = new AppDriver(page, stack.url);
	const requests = recordTraffic(page, stack.url);
	const consoleProblems = recordConsoleProblems(page);
	const consoleLines: string[] = [];
	page.on("console", (message) => consoleLines.push(message.text()));
	stack.reset({
		secrets: Object.fromEntries(SERVICE_TYPES.map((type) => [type, createMarkerSecrets(type)])),
	});

	await signInAndConnect(app, page, stack, backend);
	await visitScreens(app, page);
	const storageAfterUse = await readBrowserStorage(page);
	await causeErrors(app, page, stack);
	const storageAfterErrors = await readBrowserStorage(page);
	const report = await sendReport(app, page);
	await eraseAppData(app);
	const storageAfterErase = await readBrowserStorage(page);

	const appLines = consoleLines.filter((line) => !HUB_FAILURE_PATTERN.test(line));
	const logText = [...appLines, ...backend.logs].join("\n");
	return {
		requests,
		consoleProblems,
		logText,
		report,
		storageAfterUse,
		storageAfterErrors,
		storageAfterErase,
	};
}

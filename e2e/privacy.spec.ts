import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { type InstanceSecrets, SERVICE_TYPES, type ServiceType } from "~/models/instances/instance";
import { signInTestAccount } from "../dev/backend/test-account";
import type { FakeStack } from "../dev/fake-servers/stack";
import { TEST_LOGINS } from "../dev/test-logins";
import type { AppDriver } from "./support/app-driver";
import { expect, signInByMail, test } from "./support/backend-fixtures";
import { fillCredentials, fillField } from "./support/instance-form";
import { readBrowserStorage, recordTraffic } from "./support/traffic";

test("a fresh install sends nothing, then signs in by mail, exports and deletes the account", async ({
	app,
	page,
	stack,
	backend,
}) => {
	const requests = recordTraffic(page, stack.url);

	await test.step("no screen sends a request, however long it stays open", async () => {
		await page.clock.install();
		await app.launch("/discover");
		for (const [button, heading] of [
			["About", "Cuestack supplies no media"],
			["Privacy", "Stays on this device"],
			["Account", "Sign in with your email"],
		] as const) {
			await app.getButton(button).click();
			await expect(page.getByRole("heading", { name: heading })).toBeVisible();
			await page.clock.fastForward("30:00");
			await app.getButton("Back").click();
		}
		await expect(app.getButton("Add a service")).toBeVisible();
		expect(requests).toEqual([]);
	});

	await app.getButton("Account").click();
	const email = await signInByMail(page, backend);
	const otherDevice = await signInTestAccount(backend, email);

	await test.step("a relaunch while signed in sends nothing either", async () => {
		await app.launch();
		requests.length = 0;
		await app.launch();
		await page.clock.fastForward("30:00");
		await expect(app.getButton("Add a service")).toBeVisible();
		expect(requests).toEqual([]);
	});

	await test.step("Privacy shows the account's values and exports them", async () => {
		await app.getButton("Privacy").click();
		await expect(app.getText(email)).toBeVisible();
		await expect(app.getText(otherDevice.uid)).toBeVisible();
		await expect(app.getText(/Test device/)).toBeVisible();

		const download = page.waitForEvent("download");
		await app.getButton("Export my data").click();
		const exported = JSON.parse(await readFile(await (await download).path(), "utf8"));
		expect(exported.account).toMatchObject({ email, uid: otherDevice.uid });
		expect(exported.sessions).toHaveLength(2);
	});

	await test.step("deletion ends every session and leaves nothing on the device", async () => {
		await app.getButton("Delete account").click();
		await app.sheet.getByRole("button", { name: "Delete account" }).click();
		await expect(app.getText("Account deleted")).toBeVisible();

		expect((await otherDevice.client.GET("/account")).response.status).toBe(401);
		expect(await readBrowserStorage(page)).not.toMatch(new RegExp(`${email}|session-token`));
	});
});

test("a device that another one signs out shows the sign-in form", async ({
	app,
	page,
	backend,
}) => {
	await app.launch("/account");
	const otherDevice = await signInTestAccount(backend, await signInByMail(page, backend));
	const { data: sessions } = await otherDevice.client.GET("/account/sessions");
	const sessionId = String(sessions?.find(({ isCurrent }) => !isCurrent)?.id);
	await otherDevice.client.DELETE("/account/sessions/{sessionId}", {
		params: { path: { sessionId } },
	});

	await app.launch("/account");

	await expect(app.getText("You've been signed out")).toBeVisible();
	await expect(app.getButton("Email me a code")).toBeVisible();
});

/** Each secret names its service, so that a match tells whose secret it is. */
const SECRET_PATTERN = /secret0([a-z]+)0/gi;
const NAME_MARKER = "PrivateName";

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

function listSecretOwners(text: string): string[] {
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

test("no secret reaches our server, another host, plain storage or a log", async ({
	app,
	page,
	stack,
	backend,
}) => {
	test.slow();
	const requests = recordTraffic(page, stack.url);
	const consoleLines: string[] = [];
	page.on("console", (message) => consoleLines.push(message.text()));
	stack.reset({
		secrets: Object.fromEntries(SERVICE_TYPES.map((type) => [type, createMarkerSecrets(type)])),
	});

	await test.step("sign in, opt in and connect every service type", async () => {
		await app.launch("/account");
		await signInByMail(page, backend);
		await app.navigate("/privacy");
		await page.getByRole("switch", { name: "Collect diagnostics" }).check();
		await app.launch();
		for (const type of SERVICE_TYPES) await connectThroughForm(app, page, stack, type);
	});

	await test.step("use the app", async () => {
		for (const [path, text] of SCREENS) {
			await app.navigate(path);
			await expect(app.getText(text).first()).toBeVisible();
			await expect(page.getByTestId("skeleton").filter({ visible: true })).toHaveCount(0);
		}
	});
	const storageAfterUse = await readBrowserStorage(page);

	await test.step("force errors that repeat the secrets, and a crash", async () => {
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
	});
	const storageAfterErrors = await readBrowserStorage(page);

	await test.step("read and send the report", async () => {
		await app.navigate("/privacy");
		await app.getButton("Review and send report").click();
		await page.getByRole("tab", { name: "Exact file" }).click();
		const preview = JSON.parse(await app.getText(/"appVersion"/).innerText());
		const response = page.waitForResponse(/\/backend\/diagnostics$/);
		await app.getButton(/^Send report/).click();
		await expect(app.getText("Report sent")).toBeVisible();

		expect(await (await response).json()).toEqual(preview);
		expect(await (await response).request().allHeaders()).not.toHaveProperty("authorization");
		expect(await (await response).request().allHeaders()).not.toHaveProperty("cookie");
		expect(preview.crashes).toMatchObject([{ errorName: "TypeError" }]);
		expect(preview.errors).toContainEqual(expect.objectContaining({ kind: "server_error" }));
		expect(preview.timings).toContainEqual(expect.objectContaining({ operation: "titles" }));
	});

	await test.step("each secret went to its own service and nowhere else", async () => {
		const deliveries = requests.flatMap(({ url, text }) =>
			listSecretOwners(text).map((owner) => ({ owner, url })),
		);
		expect(requests.some(({ url }) => url.startsWith(stack.getUrl("tmdb")))).toBe(true);
		expect(new Set(deliveries.map(({ owner }) => owner))).toEqual(new Set(SERVICE_TYPES));
		expect(
			deliveries.filter(({ owner, url }) => !url.startsWith(`${stack.url}/${owner}/`)),
		).toEqual([]);
	});

	await test.step("our server received no name, title or search term", async () => {
		const backendText = requests
			.filter(({ url }) => url.startsWith(`${stack.url}/backend/`))
			.map(({ text }) => text)
			.join("\n");
		expect(backendText).toContain("appVersion");
		expect(backendText).not.toMatch(new RegExp(`${NAME_MARKER}|ocean|Night Signal`, "i"));
	});

	await test.step("plain storage and the logs hold no secret", async () => {
		expect(storageAfterUse).toContain("Night Signal");
		expect(listSecretOwners(storageAfterUse + storageAfterErrors)).toEqual([]);
		expect(listSecretOwners([...consoleLines, ...backend.logs].join("\n"))).toEqual([]);
	});

	await test.step("Erase app data removes the rest", async () => {
		await app.getButton("Erase app data").click();
		await app.sheet.getByRole("button", { name: "Erase app data" }).click();
		await expect(app.getButton("Add a service")).toBeVisible();
		const storedWords = (await readBrowserStorage(page)).match(/[a-z]+/gi);
		expect(storedWords).toEqual(["settings", "formatVersion"]);
	});
});

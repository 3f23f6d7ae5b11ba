import { signInTestAccount } from "../../dev/backend/test-account";
import { AppDriver } from "../support/app-driver";
import { expect, signInByMail, test } from "../support/backend-fixtures";
import { captureAt, captureScreen } from "../support/capture";

test("sign-in and account", async ({ app, page, backend }) => {
	const email = "samantha.okafor-lindqvist@home-server.example.com";
	await app.launch("/account");
	await captureScreen(page, "account-sign-in");

	await page.getByRole("textbox", { name: "Email address" }).fill("samantha");
	await app.getButton("Email me a code").click();
	await expect(page.getByRole("alert")).toBeVisible();
	await captureScreen(page, "account-email-wrong");

	await page.getByRole("textbox", { name: "Email address" }).fill(email);
	await app.getButton("Email me a code").click();
	const codeField = page.getByRole("textbox", { name: "Sign-in code" });
	const code = await backend.mail.waitForCode(email);
	await codeField.fill(code.slice(0, 4));
	await captureScreen(page, "account-code");
	await codeField.fill(code === "000000" ? "111111" : "000000");
	await expect(page.getByRole("alert")).toBeVisible();
	await captureScreen(page, "account-code-wrong");
	await codeField.fill(code);
	await expect(app.getText("This device")).toBeVisible();

	await signInTestAccount(backend, email);
	await app.getButton("Refresh").click();
	await expect(app.getText("Test device")).toBeVisible();
	await captureScreen(page, "account");
	await captureAt(page, "Signed-in devices", "account-devices");
	await app.getButton("Delete account").click();
	await captureScreen(page, "account-delete");

	await page.route("**/backend/**", (route) => route.abort());
	await app.launch("/account");
	await expect(app.getText("Account unavailable")).toBeVisible();
	await captureScreen(page, "account-unavailable");
	await app.getButton("Sign out").click();
	await expect(app.getButton("Sign out anyway")).toBeVisible();
	await captureScreen(page, "account-sign-out-locally");
	await app.launch("/privacy");
	await expect(app.getText("Account unavailable")).toBeVisible();
	await captureAt(page, "Linked to your account", "privacy-unavailable");

	await page.route(/\/(backend|store)\//, () => undefined);
	await app.launch("/account");
	await expect(page.getByTestId("skeleton").first()).toBeVisible();
	await captureScreen(page, "account-loading");
});

test("privacy and diagnostics", async ({ app, page, stack, backend }) => {
	await app.launch("/privacy");
	await captureAt(page, "Linked to your account", "privacy-signed-out");
	await app.navigate("/diagnostics");
	await captureScreen(page, "diagnostics-off");
	await app.getButton("Switch on diagnostics").click();
	await captureScreen(page, "diagnostics-empty");

	await app.launch("/account");
	await signInByMail(page, backend, "sam@example.com");
	await app.launch();
	stack.setFault("sabnzbd", { type: "status", status: 502 });
	await app.connect("sonarr", "radarr", "sabnzbd");
	await app.navigate("/library");
	await expect(app.getText("Night Signal").first()).toBeVisible();
	await page.evaluate(() =>
		window.dispatchEvent(new ErrorEvent("error", { error: new TypeError() })),
	);
	await app.launch("/privacy");
	await captureScreen(page, "privacy");
	await captureAt(page, "Linked to your account", "privacy-linked");
	await captureAt(page, "Not linked to you", "privacy-unlinked");

	await app.getButton(/^Account ID/).click();
	await captureScreen(page, "privacy-datum");
	await app.getButton("Done").click();
	await app.getButton("Erase app data").click();
	await captureScreen(page, "privacy-erase");
	await app.getButton("Cancel").click();

	await app.getButton("Review and send report").click();
	await captureScreen(page, "diagnostics");
	await page.getByRole("tab", { name: "Exact file" }).click();
	await captureScreen(page, "diagnostics-file");
	await page.route("**/backend/diagnostics", (route) => route.abort());
	await app.getButton(/^Send report/).click();
	await expect(app.getText("Report not sent")).toBeVisible();
	await captureScreen(page, "diagnostics-failed");
});

test("about and licences", async ({ app, page }) => {
	await app.launch("/about");
	await captureScreen(page, "about");
	await captureAt(page, "Credits", "about-credits");
	await app.getButton("Open-source licences").click();
	await captureScreen(page, "licences");
	await app.getButton(/^@babel\/code-frame/).click();
	await captureScreen(page, "licence-text");
	await page.keyboard.press("Escape");
	await page.getByRole("searchbox").fill("cuestack");
	await expect(app.getText("No package matches")).toBeVisible();
	await captureScreen(page, "licences-no-match");
});

// It takes no `app` fixture, which would fail the test for the logged error.
test("crash recovery", async ({ page, stack }) => {
	const app = new AppDriver(page, stack.url);
	await app.connect("radarr");
	await app.navigate("/more");
	await page.evaluate(() => {
		Object.defineProperty(Intl.DateTimeFormat.prototype, "format", {
			get() {
				throw new Error("Injected fault in Intl.DateTimeFormat.format");
			},
		});
	});
	await app.navigate("/calendar");
	await expect(app.getText("Something went wrong")).toBeVisible();
	await captureScreen(page, "crash");
});

test("damaged settings", async ({ app, page }) => {
	await app.connect("sonarr", "radarr", "qbittorrent");
	await page.evaluate(() => {
		const key = "settings\\instances";
		localStorage.setItem(key, localStorage.getItem(key)?.slice(0, -30) ?? "");
		localStorage.setItem("settings\\notificationEvents", '{"gr');
	});
	await app.launch();
	await expect(app.sheet.getByText("You have 2 services now")).toBeVisible();
	await captureScreen(page, "damaged-settings");
});

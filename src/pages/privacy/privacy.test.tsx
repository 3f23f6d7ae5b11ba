import { readdirSync } from "node:fs";
import path from "node:path";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { createFetchTransport } from "~/platform/transport/fetch-transport";
import { areDiagnosticsEnabledAtom, diagnosticsLogAtom } from "~/privacy/diagnostics/log";
import { deleteInstance } from "~/queries/instance-changes";
import { getTitlesQuery } from "~/queries/titles";
import { accountAtom } from "~/state/account";
import { instancesAtom } from "~/state/instances";
import { renderApp } from "../../../dev/testing/render-app";
import { pressButton } from "../../../dev/testing/user-actions";

/** Any other route file shows content, and must lead to Welcome while there is no instance. */
const OPEN_PATHS = ["/about", "/account", "/connect", "/diagnostics", "/licences", "/privacy"];

const ACCOUNT = {
	uid: "3f2b8c1e-5a47-4d09-9c11-7e6a0b2d4f58",
	email: "sam@example.com",
	isPro: false,
	proExpiresAt: null,
	createdAt: "2027-01-05T12:00:00Z",
	subscription: null,
};

function listRoutePaths() {
	const files = readdirSync(path.resolve(__dirname, "../../app"), { recursive: true });
	return files
		.map(String)
		.filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
		.map(
			(file) => `/${file.replace(/\(.*?\)\/|\/?index\.tsx$|\.tsx$/g, "").replace(/\[.*?\]/g, "1")}`,
		)
		.map((routePath) => routePath.replace("+not-found", "unknown/route"));
}

/** Answers each "METHOD /path" with its JSON, and fails any other request as a network error. */
function createStubTransport(responses: Record<string, [status: number, body: unknown]> = {}) {
	const send = jest.fn(async (url, { method }) => {
		const response = responses[`${method} ${String(url).replace(/^.*\/backend/, "")}`];
		if (!response) throw new TypeError("Network request failed");
		return new Response(JSON.stringify(response[1]), { status: response[0] });
	});
	return { send, transport: createFetchTransport(send as typeof fetch, false) };
}

function findWelcome() {
	return screen.findByRole("button", { name: "Add a service" });
}

afterEach(() => jest.restoreAllMocks());

describe("without an instance", () => {
	const contentPaths = listRoutePaths().filter((routePath) => !OPEN_PATHS.includes(routePath));

	test.each(contentPaths)("a link to %s opens Welcome and sends nothing", async (contentPath) => {
		const { send, transport } = createStubTransport();

		await renderApp(contentPath, { overrides: { transport } });

		expect(await findWelcome()).toBeOnTheScreen();
		expect(send).not.toHaveBeenCalled();
	});

	test.each([
		["Privacy", "Stays on this device"],
		["Account", "Sign in with your email"],
		["About", "Cuestack supplies no media"],
	])("Welcome leads to %s", async (label, heading) => {
		await renderApp("/");

		await pressButton(label);

		expect(await screen.findByRole("heading", { name: heading })).toBeOnTheScreen();
	});
});

test("deleting the last instance returns to Welcome", async () => {
	const { runtime, instanceIds } = await renderApp("/more", { fakes: ["sonarr"] });
	await screen.findByRole("button", { name: "Instances" });

	await act(() => deleteInstance(runtime, instanceIds.sonarr));

	expect(await findWelcome()).toBeOnTheScreen();
});

test("Erase this device returns to Welcome after a confirmation", async () => {
	const { runtime } = await renderApp("/privacy", { fakes: ["sonarr"] });
	await pressButton("Erase this device");
	await screen.findByText("Erase this device?");
	expect(runtime.store.get(instancesAtom)).toHaveLength(1);

	await pressButton("Erase this device");

	expect(await findWelcome()).toBeOnTheScreen();
	expect(runtime.store.get(instancesAtom)).toEqual([]);
});

describe("Account", () => {
	async function requestCode() {
		fireEvent.changeText(await screen.findByLabelText("Email address"), " Sam@Example.com ");
		await pressButton("Email me a code");
	}

	test("says so in a build without an account server", async () => {
		await renderApp("/account", { overrides: { backend: { url: null } } });

		expect(await screen.findByText("No accounts in this build")).toBeOnTheScreen();
	});

	test("keeps the typed address when the server is unreachable", async () => {
		await renderApp("/account", { overrides: { transport: createStubTransport().transport } });

		await requestCode();

		expect(await screen.findByText("Account unavailable")).toBeOnTheScreen();
		expect(screen.getByLabelText("Email address")).toHaveDisplayValue(" Sam@Example.com ");
	});

	test("signs in as soon as a code is pasted", async () => {
		const { send, transport } = createStubTransport({
			"POST /auth/code": [202, {}],
			"POST /auth/verify": [200, { token: "token", account: ACCOUNT }],
			"GET /account/sessions": [200, []],
		});
		const { runtime } = await renderApp("/account", { overrides: { transport } });
		await requestCode();

		fireEvent.changeText(await screen.findByLabelText("Sign-in code"), "123 456");

		await screen.findByText("Signed-in devices");
		expect(runtime.store.get(accountAtom)).toEqual(ACCOUNT);
		expect(JSON.parse(send.mock.calls[1]?.[1].body)).toMatchObject({
			email: "sam@example.com",
			code: "123456",
		});
	});

	test("offers a new code only after the countdown", async () => {
		const { transport } = createStubTransport({ "POST /auth/code": [202, {}] });
		await renderApp("/account", { overrides: { transport } });
		await requestCode();
		expect(await screen.findByRole("button", { name: /Send a new code in/ })).toBeDisabled();

		jest.spyOn(Date, "now").mockReturnValue(Date.now() + 30_000);

		expect(await screen.findByRole("button", { name: "Send a new code" })).toBeEnabled();
	});
});

describe("a screen that crashes", () => {
	async function crashLibrary() {
		jest.spyOn(console, "error").mockImplementation(() => undefined);
		const { runtime, instanceIds } = await renderApp("/more", { fakes: ["radarr"] });
		const { queryKey } = getTitlesQuery(runtime, instanceIds.radarr);
		act(() => {
			runtime.store.set(areDiagnosticsEnabledAtom, true);
			runtime.queryClient.setQueryData<unknown>([...queryKey], [null]);
			router.navigate("/library");
		});
		await screen.findByText("Something went wrong");
		return runtime;
	}

	test("recovers once the saved lists are cleared", async () => {
		await crashLibrary();

		await pressButton("Clear saved lists and try again");

		expect(await screen.findByLabelText(/^Ocean of Glass/)).toBeOnTheScreen();
	});

	test("is recorded under its name", async () => {
		const { store } = await crashLibrary();

		expect(store.get(diagnosticsLogAtom)?.crashes).toMatchObject([
			{ errorName: "TypeError", screen: "library" },
		]);
	});
});

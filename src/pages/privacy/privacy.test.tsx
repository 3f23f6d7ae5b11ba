import { readdirSync } from "node:fs";
import path from "node:path";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { createFetchTransport } from "~/platform/transport/fetch-transport";
import { areDiagnosticsEnabledAtom, diagnosticsLogAtom } from "~/privacy/diagnostics/log";
import { deleteInstance } from "~/queries/instances/instance-changes";
import { getTitlesQuery } from "~/queries/library/titles";
import { instancesAtom } from "~/state/instances";
import { renderApp } from "../../../dev/testing/render-app";
import { pressButton } from "../../../dev/testing/user-actions";

/** Any other route file shows content, and must lead to Welcome while there is no instance. */
const OPEN_PATHS = [
	"/about",
	"/account",
	"/connect",
	"/diagnostics",
	"/licences",
	"/privacy",
	"/receive-setup",
];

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

function findWelcome() {
	return screen.findByRole("button", { name: "Add a service" });
}

afterEach(() => jest.restoreAllMocks());

describe("without an instance", () => {
	const contentPaths = listRoutePaths().filter((routePath) => !OPEN_PATHS.includes(routePath));

	test.each(contentPaths)("a link to %s opens Welcome and sends nothing", async (contentPath) => {
		const send = jest.fn();
		const transport = createFetchTransport(send, false);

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

test("Erase app data returns to Welcome after a confirmation", async () => {
	const { runtime } = await renderApp("/privacy", { fakes: ["sonarr"] });
	await pressButton("Erase app data");
	await screen.findByText("Erase Cuestack's data?");
	expect(runtime.store.get(instancesAtom)).toHaveLength(1);

	await pressButton("Erase app data");

	expect(await findWelcome()).toBeOnTheScreen();
	expect(runtime.store.get(instancesAtom)).toEqual([]);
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

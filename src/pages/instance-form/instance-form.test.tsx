import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";
import { openSettings, openURL } from "expo-linking";
import { router } from "expo-router";
import { AppState } from "react-native";
import type { Instance } from "~/models/instances/instance";
import { MAX_INSTANCE_COUNT } from "~/queries/instances/instance-changes";
import { type Account, saveSession } from "~/state/account";
import { readInstanceSecrets, removeInstanceSecrets } from "~/state/instance-secrets";
import { instancesAtom } from "~/state/instances";
import { selectedModeAtom } from "~/state/notifications";
import { renderApp, stack } from "../../../dev/testing/render-app";
import { pressButton } from "../../../dev/testing/user-actions";
import { VirtualNetwork } from "../../../dev/testing/virtual-network";

jest.mock("expo-linking", () => ({
	...jest.requireActual("expo-linking"),
	openSettings: jest.fn(),
	openURL: jest.fn(),
}));
jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }));

const { nodeFetch } = globalThis as unknown as { nodeFetch: typeof fetch };

async function fillField(label: string, text: string): Promise<void> {
	fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function fillSonarr(): Promise<void> {
	await fillField("Address", stack.getUrl("sonarr"));
	await fillField("API key", stack.getSecrets("sonarr").apiKey);
}

test("saves the first instance once for a double tap and opens Instances", async () => {
	const { runtime } = await renderApp("/");
	await pressButton("Add a service");
	await fillSonarr();
	const saveButton = screen.getByRole("button", { name: "Save" });
	fireEvent.press(saveButton);
	fireEvent.press(saveButton);
	expect(await screen.findByRole("button", { name: /^Sonarr, Online, Checked/ })).toBeOnTheScreen();
	expect(runtime.store.get(instancesAtom)).toHaveLength(1);
});

test("adds a missing scheme with one tap", async () => {
	await renderApp("/connect");
	await fillField("Address", "nas.local:8989");
	await pressButton("Test");
	await pressButton("Add http://");
	expect(await screen.findByDisplayValue("http://nas.local:8989")).toBeOnTheScreen();
	await waitFor(() => expect(screen.queryByText(/must begin with/)).not.toBeOnTheScreen());
});

test("changes the type with one tap and tests again", async () => {
	await renderApp("/connect?type=radarr");
	await fillSonarr();
	await pressButton("Test");
	await pressButton("Change to Sonarr");
	expect(await screen.findByText(/^Sonarr 4\.\S+ answered/)).toBeOnTheScreen();
	expect(screen.getByLabelText("Name")).toHaveDisplayValue("Sonarr");
});

test("opens Advanced to show an error in it", async () => {
	await renderApp("/connect");
	await fillSonarr();
	await pressButton("Advanced");
	await fillField("Header 1 name", "X Token");
	await pressButton("Advanced");
	await pressButton("Save");
	expect(await screen.findByText(/^Enter only the name/)).toBeOnTheScreen();
});

test("keeps the typed values when the secure store refuses them", async () => {
	const { dependencies } = await renderApp("/connect");
	jest
		.spyOn(dependencies.secretStore, "setSecret")
		.mockRejectedValueOnce(new Error("Store is full"));
	await fillSonarr();
	await pressButton("Save");
	expect(await screen.findByText("Couldn't save")).toBeOnTheScreen();
	await pressButton("Save");
	expect(await screen.findByRole("button", { name: /^Sonarr, Online/ })).toBeOnTheScreen();
});

test("takes new credentials when the saved ones are unavailable", async () => {
	const { dependencies, instanceIds } = await renderApp("/instances", { fakes: ["sonarr"] });
	await removeInstanceSecrets(dependencies.secretStore, instanceIds.sonarr);
	await pressButton(/^Sonarr, /);
	await fillField("API key", " dev-sonarr-key\n");
	await pressButton("Save");
	await screen.findByRole("button", { name: /^Sonarr, Online/ });
	const secrets = await readInstanceSecrets(dependencies.secretStore, instanceIds.sonarr);
	expect(secrets.apiKey).toBe("dev-sonarr-key");
});

test("asks before leaving, and shows the status that Test recorded", async () => {
	await renderApp("/instances", { fakes: ["sonarr"] });
	await pressButton(/^Sonarr, /);
	await fillField("API key", "wrong");
	await pressButton("Test");
	await screen.findByText("Authentication failed");
	await pressButton("Back");
	await pressButton("Discard");
	expect(
		await screen.findByRole("button", { name: /^Sonarr, Authentication failed/ }),
	).toBeOnTheScreen();
});

test("opens Welcome after the last instance is deleted", async () => {
	await renderApp("/instances", { fakes: ["sonarr"] });
	await pressButton(/^Sonarr, /);
	await pressButton("Delete");
	await screen.findByText("Delete Sonarr?");
	await pressButton("Delete");
	expect(await screen.findByText("Supplies no media")).toBeOnTheScreen();
});

test("switches an instance off", async () => {
	await renderApp("/instances", { fakes: ["sonarr"] });
	fireEvent(await screen.findByLabelText("Use Sonarr"), "valueChange", false);
	expect(await screen.findByRole("button", { name: "Sonarr, Switched off" })).toBeOnTheScreen();
});

test("offers to remove the webhook before it switches an instance off in cloud mode", async () => {
	const { runtime } = await renderApp("/instances", {
		fakes: ["sonarr"],
		overrides: { backend: { url: null } },
	});
	await act(async () => {
		await saveSession(runtime.store, "token", { isPro: true } as Account);
		runtime.store.set(selectedModeAtom, "cloud");
	});
	fireEvent(await screen.findByLabelText("Use Sonarr"), "valueChange", false);
	const option = await screen.findByRole("checkbox", { name: "Remove the cloud push webhook" });
	expect(option).toBeChecked();
	fireEvent.press(option);
	await pressButton("Switch off");
	expect(await screen.findByRole("button", { name: "Sonarr, Switched off" })).toBeOnTheScreen();
});

test("refuses to add an instance beyond the limit", async () => {
	const { runtime } = await renderApp("/appearance", { fakes: ["sonarr"] });
	const [instance] = runtime.store.get(instancesAtom) as [Instance];
	const instances = Array.from({ length: MAX_INSTANCE_COUNT }, (_, index) => ({
		...instance,
		id: String(index),
		enabled: false,
	}));
	act(() => runtime.store.set(instancesAtom, instances));
	act(() => router.push("/connect"));
	expect(await screen.findByText("You have 100 instances")).toBeOnTheScreen();
});

test("tests again once the local-network permission is granted", async () => {
	const { dependencies } = await renderApp("/connect");
	dependencies.network.isLocalNetworkDenied = async () => true;
	stack.setFault("sonarr", { type: "reset" });
	await fillSonarr();
	await pressButton("Test");
	await screen.findByText("Local network is blocked");

	stack.setFault("sonarr", null);
	const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall ?? [];
	act(() => onAppStateChange?.("active"));
	expect(await screen.findByText("Connected")).toBeOnTheScreen();
});

describe("a pasted page address", () => {
	test("of another service changes the type and the address with one tap", async () => {
		await renderApp("/connect");
		await fillField("Address", `${stack.getUrl("radarr")}/settings/general`);
		await fillField("API key", stack.getSecrets("radarr").apiKey);
		await pressButton("Test");
		await pressButton("Change to Radarr");
		expect(await screen.findByText(/^Radarr \d\S+ answered/)).toBeOnTheScreen();
		expect(screen.getByLabelText("Address")).toHaveDisplayValue(stack.getUrl("radarr"));
	});

	async function savePageAddress() {
		const device = await renderApp("/connect");
		await fillSonarr();
		await fillField("Address", `${stack.getUrl("sonarr")}/settings/general`);
		await pressButton("Save");
		await screen.findByText("This is the address of a page");
		return device;
	}

	test("is corrected before Save stores it", async () => {
		const { runtime } = await savePageAddress();
		await pressButton("Use this address");
		await screen.findByText("Connected");
		await pressButton("Save");
		await screen.findByRole("button", { name: /^Sonarr, Online/ });
		expect(runtime.store.get(instancesAtom)).toMatchObject([{ baseUrl: stack.getUrl("sonarr") }]);
	});

	test("can be saved as typed", async () => {
		await savePageAddress();
		await pressButton("Save anyway");
		expect(await screen.findByRole("button", { name: /^Sonarr, Offline/ })).toBeOnTheScreen();
	});
});

async function selectType(name: RegExp): Promise<void> {
	await pressButton(/^Service type/);
	fireEvent.press(await screen.findByRole("radio", { name }));
}

test("clears the key when the type changes", async () => {
	await renderApp("/connect");
	await fillSonarr();
	await selectType(/^qBittorrent/);
	await screen.findByLabelText("Username");
	expect(screen.getByLabelText("API key")).toHaveDisplayValue("");
});

describe("with a connected service", () => {
	test("suggests the address of the selected type on its server", async () => {
		await renderApp("/connect", { fakes: ["sonarr"] });
		await screen.findByDisplayValue(stack.getUrl("radarr"));
		await selectType(/^Lidarr/);
		expect(await screen.findByDisplayValue(stack.getUrl("lidarr"))).toBeOnTheScreen();
	});

	test("warns about an address that is already connected", async () => {
		await renderApp("/connect?type=radarr", { fakes: ["sonarr"] });
		await fillField("Address", `${stack.getUrl("sonarr")}/`);
		expect(await screen.findByText(/^Sonarr has this address/)).toBeOnTheScreen();
	});

	test("links to the page that shows the key", async () => {
		await renderApp("/connect?type=radarr", { fakes: ["sonarr"] });
		fireEvent.press(await screen.findByRole("link", { name: "Find the key in Radarr" }));
		expect(openURL).toHaveBeenCalledWith(`${stack.getUrl("radarr")}/settings/general`);
	});
});

test("pastes the key from the clipboard", async () => {
	jest.mocked(getStringAsync).mockResolvedValue("copied-key\n");
	await renderApp("/connect");
	await pressButton("Paste into API key");
	expect(await screen.findByDisplayValue("copied-key")).toBeOnTheScreen();
});

describe("offline", () => {
	async function openInstancesOffline(): Promise<void> {
		const { dependencies } = await renderApp("/instances", { fakes: ["sonarr"] });
		await screen.findByRole("button", { name: /^Sonarr, / });
		act(() => dependencies.network.setConnected(false));
	}

	test.each(["Add a service", "Add another service"])("disables %s", async (name) => {
		await openInstancesOffline();
		expect(screen.getByRole("button", { name })).toBeDisabled();
	});

	test.each(["Delete", "Save"])("disables %s in the form", async (name) => {
		await openInstancesOffline();
		await pressButton(/^Sonarr, /);
		expect(await screen.findByRole("button", { name })).toBeDisabled();
	});
});

describe("scan", () => {
	async function openScan(isDenied: boolean): Promise<void> {
		const routes = { "http://127.0.0.2:8112": stack.getDirectUrl("deluge") };
		const { transport } = new VirtualNetwork(routes, nodeFetch);
		const { dependencies } = await renderApp("/connect", { overrides: { transport } });
		dependencies.network.listSubnetHosts = async () => ["127.0.0.1", "127.0.0.2"];
		dependencies.network.isLocalNetworkDenied = async () => isDenied;
		await pressButton("Scan local network");
	}

	test("fills in the type and the address of a found service", async () => {
		await openScan(false);
		await pressButton(/^Deluge/);
		expect(await screen.findByDisplayValue("http://127.0.0.2:8112")).toBeOnTheScreen();
		expect(screen.getByRole("button", { name: "Service type: Deluge" })).toBeOnTheScreen();
	});

	test("links to Settings and leaves manual entry when the permission is denied", async () => {
		await openScan(true);
		await pressButton("Open Settings");
		expect(openSettings).toHaveBeenCalled();
		await pressButton("Enter the address myself");
		expect(await screen.findByLabelText("Address")).toBeOnTheScreen();
	});
});

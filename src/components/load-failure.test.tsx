import { act, screen } from "@testing-library/react-native";
import { isConnectedAtom } from "~/state/instance-checks";
import { renderApp, stack } from "../../dev/testing/render-app";
import { pressButton } from "../../dev/testing/user-actions";

test("loads the screen after Retry", async () => {
	stack.setFault("prowlarr", { type: "reset" });
	await renderApp("/indexers", { fakes: ["prowlarr"] });
	await screen.findByRole("heading", { name: "Prowlarr: Can't connect" });
	stack.setFault("prowlarr", null);
	await pressButton("Retry");
	expect(await screen.findByText("Open Reel")).toBeOnTheScreen();
});

test("opens the instance's form when its credentials are rejected", async () => {
	stack.setFault("prowlarr", { type: "status", status: 401 });
	await renderApp("/indexers", { fakes: ["prowlarr"] });
	await pressButton("Edit connection");
	expect(await screen.findByDisplayValue(stack.getUrl("prowlarr"))).toBeOnTheScreen();
});

test("names the device's connection as the cause while it is offline", async () => {
	stack.setFault("prowlarr", { type: "reset" });
	const { runtime } = await renderApp("/indexers", { fakes: ["prowlarr"] });
	act(() => runtime.store.set(isConnectedAtom, false));
	expect(await screen.findByRole("heading", { name: "You're offline" })).toBeOnTheScreen();
});

test("shows one notice for several services that cannot be reached", async () => {
	const fakes = ["sonarr", "radarr", "qbittorrent"] as const;
	for (const name of fakes) stack.setFault(name, { type: "reset" });
	await renderApp("/queue", { fakes: [...fakes] });
	await screen.findByText("Can't reach 3 services");
	expect(screen.getAllByRole("button", { name: "Retry" })).toHaveLength(1);
});

import { act, screen, waitFor } from "@testing-library/react-native";
import type { FakeSonarr } from "../../../dev/fake-servers/sonarr/server";
import { scrollListToEnd } from "../../../dev/testing/list-layout";
import { renderApp, stack } from "../../../dev/testing/render-app";
import { pressControl } from "../../../dev/testing/user-actions";

test("Activity pages back to the oldest record of every manager", async () => {
	const records = (["sonarr", "radarr"] as const).flatMap((name) =>
		stack.getService<FakeSonarr>(name).activity.listRecords(),
	);
	const [oldest] = records.sort((first, second) => first.occurredAt - second.occurredAt);
	await renderApp("/activity", { fakes: ["sonarr", "radarr"] });

	await waitFor(async () => {
		await scrollListToEnd();
		expect(screen.queryAllByText(oldest?.release.name ?? "").length).toBeGreaterThan(0);
	});
});

test("Activity filters its saved entries while offline", async () => {
	const { dependencies } = await renderApp("/activity", { fakes: ["radarr"] });
	await screen.findAllByText(/^Imported · /);
	act(() => dependencies.network.setConnected(false));

	await pressControl("radio", "Imported");

	await waitFor(() => expect(screen.queryAllByText(/^Grabbed · /).length).toBe(0));
	expect((await screen.findAllByText(/^Imported · /)).length).toBeGreaterThan(0);
});

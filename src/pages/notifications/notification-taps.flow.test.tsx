import { act, screen, waitFor } from "@testing-library/react-native";
import type { FakeSeerr } from "../../../dev/fake-servers/seerr/server";
import type { FakeSonarr } from "../../../dev/fake-servers/sonarr/server";
import {
	listShownTitles,
	reopenAfter,
	waitForEventSourceRead,
} from "../../../dev/testing/event-checks";
import { renderApp, stack, type TestDevice } from "../../../dev/testing/render-app";
import { toggleSwitch } from "../../../dev/testing/switches";

async function tapLastNotification({ dependencies: { notifier } }: TestDevice): Promise<void> {
	await act(async () => notifier.tapNotification(notifier.notifications.at(-1)));
}

describe("with in-app checks", () => {
	test("a tap on a blocked import opens its manual import", async () => {
		const sonarr = stack.getService<FakeSonarr>("sonarr");
		const tracked = sonarr.addDownload({ title: "Basalt" });
		const device = await renderApp("/notifications", { fakes: ["sonarr"] });
		await toggleSwitch("Needs attention");
		await waitForEventSourceRead(device, "queue");
		await reopenAfter(device, () => sonarr.blockImport(tracked));
		await waitFor(() => expect(listShownTitles(device)).toEqual(["Import blocked in Sonarr"]));

		await tapLastNotification(device);

		expect(await screen.findByRole("heading", { name: "Manual import" })).toBeOnTheScreen();
		expect(await screen.findAllByText(/Basalt/)).not.toHaveLength(0);
	});

	test("a tap on a new request opens the request", async () => {
		const { requests } = stack.getService<FakeSeerr>("seerr");
		const device = await renderApp("/notifications", { fakes: ["seerr"] });
		await toggleSwitch("Requests");
		await waitForEventSourceRead(device, "requests");
		await reopenAfter(device, () =>
			requests.unshift(
				...requests.slice(0, 1).map((request) => ({ ...request, id: 900, createdAt: Date.now() })),
			),
		);
		await waitFor(() => expect(listShownTitles(device)).toEqual(["New request in Seerr"]));

		await tapLastNotification(device);

		expect(await screen.findByRole("heading", { name: "Marigold" })).toBeOnTheScreen();
		await waitFor(() =>
			expect(stack.listRequests("seerr").map(({ path }) => path)).toContain("/api/v1/request/900"),
		);
	});
});

import { DAY_MS } from "~/models/duration";
import type { FakeItem } from "../fake-servers/manager/library";
import type { FakeSonarr } from "../fake-servers/sonarr/server";
import type { FakeStack } from "../fake-servers/stack";

const SERIES_NAME = "Northbound";

/** Adds "Kindred Lantern" to Sonarr: aired three days ago, without a file and never searched. */
export function addMissingEpisode(stack: FakeStack): FakeItem {
	const airsAt = new Date(Date.now() - 3 * DAY_MS).toISOString();
	return stack
		.getService<FakeSonarr>("sonarr")
		.addEpisode({ title: SERIES_NAME, name: "Kindred Lantern", airsAt });
}

/** Records a grab of `episode` that failed and was blocklisted, with no search after it. */
export function failDownload(stack: FakeStack, episode: FakeItem): void {
	const { activity, library } = stack.getService<FakeSonarr>("sonarr");
	const release = activity.getBestRelease(library.getByName(SERIES_NAME), [episode]);
	void activity.recordEvent("grabbed", release, "failed-download");
	void activity.recordEvent("failed", release, "failed-download");
	activity.blocklist.add(release.name);
}

/** The three releases that would be accepted get too few seeders. The other two are rejected anyway. */
export function rejectEveryRelease(item: FakeItem): void {
	item.releaseRejection = "Not enough seeders: 0. Minimum seeders: 1";
}

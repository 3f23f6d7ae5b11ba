import { resolveAddChoices } from "~/models/library/add-choices";
import { runWrite } from "~/queries/create-write";
import { getAddOptionsQuery } from "~/queries/library/add-title";
import { addTitleWrite } from "~/queries/library/add-writes";
import { getBlocklist } from "~/queries/library/backlog";
import { removeBlocklistEntryWrite } from "~/queries/library/blocklist-writes";
import { sendIndexerReleaseWrite } from "~/queries/library/indexer-release-writes";
import { getIndexerSearchQuery, getLookupQuery } from "~/queries/library/search";
import { getTitlesQuery } from "~/queries/library/titles";
import { getPagedQuery } from "~/queries/paged-list";
import type { FakeLidarr } from "../../fake-servers/lidarr/server";
import type { FakeProwlarr } from "../../fake-servers/prowlarr/server";
import type { FakeRadarr } from "../../fake-servers/radarr/server";
import {
	observeValue,
	type PreparedWrite,
	type WriteCase,
	type WriteCaseContext,
} from "../write-case";

type Addition = {
	instanceId: string;
	term: string;
	target: "titles" | "albums";
	titleName: string;
};

async function prepareAddition(
	{ runtime }: WriteCaseContext,
	{ instanceId, term, target, titleName }: Addition,
): Promise<PreparedWrite> {
	const { queryClient } = runtime;
	const results = await queryClient.fetchQuery(getLookupQuery(runtime, instanceId, term, target));
	const result = results.find(({ libraryId }) => libraryId === null);
	const options = await queryClient.fetchQuery(getAddOptionsQuery(runtime, instanceId));
	const choices = resolveAddChoices(options);
	if (!result || !choices) throw new Error(`The fake has nothing to add for term=${term}`);
	const send = () => runWrite(runtime, addTitleWrite, { result, choices, instanceName: "Fake" });
	return {
		send,
		observed: observeValue(
			(device) => getTitlesQuery(device, instanceId),
			(titles) => titles.filter(({ title }) => title === titleName).length,
		),
		before: 0,
		after: 1,
		hasOverlay: false,
		secondTap: { send, after: 1 },
	};
}

export const WRITE_CASES: WriteCase[] = [
	{
		write: addTitleWrite,
		variant: "movie",
		fakes: ["radarr"],
		requestPattern: /^POST .*\/movie/,
		prepare: (context) =>
			prepareAddition(context, {
				instanceId: context.instanceIds.radarr,
				term: "The Silent Ocean",
				target: "titles",
				titleName: "The Silent Ocean",
			}),
	},
	{
		write: addTitleWrite,
		variant: "album",
		fakes: ["lidarr"],
		requestPattern: /^POST .*\/album/,
		prepare(context) {
			const { library } = context.stack.getService<FakeLidarr>("lidarr");
			const artist = library.getByName("Pylon Choir");
			library.deleteTitle(artist, false);
			return prepareAddition(context, {
				instanceId: context.instanceIds.lidarr,
				term: artist.items[0]?.name ?? "",
				target: "albums",
				titleName: "Pylon Choir",
			});
		},
	},
	{
		write: sendIndexerReleaseWrite,
		fakes: ["prowlarr"],
		requestPattern: /^POST .*\/search/,
		async prepare({ runtime, stack, instanceIds: { prowlarr } }) {
			const query = getIndexerSearchQuery(runtime, prowlarr, "ocean");
			const [firstRelease, secondRelease] = await runtime.queryClient.fetchQuery(query);
			if (!firstRelease || !secondRelease)
				throw new Error("The fake Prowlarr has too few releases");
			const sendRelease = (release: typeof firstRelease) =>
				runWrite(runtime, sendIndexerReleaseWrite, { release, instanceName: "Prowlarr" });
			return {
				send: () => sendRelease(firstRelease),
				readService: () => [...stack.getService<FakeProwlarr>("prowlarr").sentTitles].sort(),
				before: [],
				after: [firstRelease.title],
				secondTap: {
					send: () => sendRelease(secondRelease),
					after: [firstRelease.title, secondRelease.title].sort(),
				},
			};
		},
	},
	{
		write: removeBlocklistEntryWrite,
		fakes: ["radarr"],
		requestPattern: /^DELETE .*\/blocklist/,
		async prepare({ runtime, stack, instanceIds: { radarr } }) {
			const { activity } = stack.getService<FakeRadarr>("radarr");
			for (const { event, release } of activity.events)
				if (event === "failed") activity.blocklist.add(release.name);
			const getQuery = (device: typeof runtime) =>
				getPagedQuery(device, getBlocklist(device, radarr));
			const [entry, ...otherEntries] = (await runtime.queryClient.fetchQuery(getQuery(runtime)))
				.items;
			if (!entry) throw new Error("The fake Radarr has no failed download");
			const send = () => runWrite(runtime, removeBlocklistEntryWrite, entry);
			const remainingIds = otherEntries.map(({ id }) => id);
			return {
				send,
				observed: observeValue(getQuery, ({ items }) => items.map(({ id }) => id)),
				before: [entry.id, ...remainingIds],
				after: remainingIds,
				secondTap: { send, after: remainingIds },
			};
		},
	},
];

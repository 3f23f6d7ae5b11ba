import type { LibraryManager } from "~/api/capabilities/library-manager";
import { isObject, readObjects } from "~/api/http/decode";
import type { Connection } from "~/api/http/http-client";
import { createLidarrClient } from "~/api/lidarr/client";
import { createListenarrClient } from "~/api/listenarr/client";
import { createRadarrClient } from "~/api/radarr/client";
import { createSonarrClient } from "~/api/sonarr/client";
import type { AddChoices } from "~/models/library/lookup";
import type { Title } from "~/models/library/title";
import type { QueueItem } from "~/models/queue/queue-item";
import type { Fault } from "../fake-servers/faults";
import type { FakeLidarr } from "../fake-servers/lidarr/server";
import type { FakeListenarr } from "../fake-servers/listenarr/server";
import type { FakeRadarr } from "../fake-servers/radarr/server";
import type { FakeSonarr } from "../fake-servers/sonarr/server";
import type { NodeStack } from "./node-stack";

type FakeByName = {
	sonarr: FakeSonarr;
	radarr: FakeRadarr;
	radarr4k: FakeRadarr;
	lidarr: FakeLidarr;
	listenarr: FakeListenarr;
};

const CLIENT_FACTORIES = {
	sonarr: createSonarrClient,
	radarr: createRadarrClient,
	radarr4k: createRadarrClient,
	lidarr: createLidarrClient,
	listenarr: createListenarrClient,
};

type ManagerFixture<Name extends keyof FakeByName> = {
	/** Optional operations are typed as present, so a test fails when it calls an absent one. */
	client: Required<LibraryManager>;
	fake: FakeByName[Name];
	/** The queue item of the library title with this name. */
	getQueueItem(titleName: string): Promise<QueueItem>;
	/** The parsed JSON body of the last POST or PUT. */
	getLastBody(): unknown;
};

export function connectManager<Name extends keyof FakeByName>(
	fakes: NodeStack,
	name: Name,
	overrides?: Partial<Connection>,
): ManagerFixture<Name> {
	const client = CLIENT_FACTORIES[name](fakes.createConnection(name, overrides));
	return {
		client: client as Required<LibraryManager>,
		fake: fakes.stack.getService<FakeByName[Name]>(name),
		async getQueueItem(titleName) {
			const item = (await client.listQueueItems()).find(({ title }) => title?.title === titleName);
			if (!item) throw new Error(`The queue has no item with titleName=${titleName}`);
			return item;
		},
		getLastBody: () =>
			JSON.parse(
				fakes.stack.listRequests(name).findLast(({ body }) => body !== "")?.body ?? "null",
			),
	};
}

/** Adds the lookup result named `term` with the first profile, root folder and the default fields. */
export async function addByName(
	client: LibraryManager,
	term: string,
	changes: Partial<AddChoices> = {},
): Promise<Title> {
	const [[result], options] = await Promise.all([
		client.lookupTitles(term),
		client.getAddOptions(),
	]);
	if (!result) throw new Error(`The lookup has no result for term=${term}`);
	return client.addTitle(result, {
		qualityProfileId: options.qualityProfiles[0]?.id ?? 0,
		rootFolderPath: options.rootFolders[0]?.path ?? "",
		fields: Object.fromEntries(options.fields.map(({ key, defaultValue }) => [key, defaultValue])),
		searchNow: false,
		...changes,
	});
}

/** A fault that merges `fields` into the first record of a list or a page. */
export function overrideFirstRecord(match: string, fields: object): Fault {
	return {
		type: "rewrite",
		match,
		rewrite(body) {
			const [record = {}] = readObjects(isObject(body) ? (body.records ?? body.items) : body);
			Object.assign(record, fields);
			return body;
		},
	};
}

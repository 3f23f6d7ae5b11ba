import { SERVICES } from "~/api/registry";
import {
	type CrossSeed,
	findCrossSeedCandidates,
	selectCrossSeeds,
} from "~/models/queue/cross-seeds";
import type { Download, DownloadList } from "~/models/queue/download";
import { getClient } from "~/queries/instance-query";
import type { AppRuntime } from "~/runtime/app-runtime";
import { getInstanceCheck } from "~/state/instance-checks";
import { filterEnabled, instancesAtom } from "~/state/instances";
import { readDownloads } from "./queue";
import { groupByClient, listIds } from "./queue-steps";

/** The result of each instance that answered, and the error of each that did not. */
type InstanceReads<Data> = { data: Map<string, Data>; errors: Map<string, unknown> };

export async function readInstances<Data>(
	instanceIds: Iterable<string>,
	read: (instanceId: string) => Promise<Data>,
): Promise<InstanceReads<Data>> {
	const reads: InstanceReads<Data> = { data: new Map(), errors: new Map() };
	await Promise.all(
		[...new Set(instanceIds)].map((instanceId) =>
			read(instanceId).then(
				(data) => reads.data.set(instanceId, data),
				(error) => reads.errors.set(instanceId, error),
			),
		),
	);
	return reads;
}

/** A plan does not wait for the timeout of an instance that is known to be down and that it does not change. */
export function isKnownToFail({ store }: AppRuntime, instanceId: string): boolean {
	return getInstanceCheck(store, instanceId).failure !== null;
}

type ClientReads = InstanceReads<DownloadList> & {
	/** The enabled torrent clients that are absent from `data`. */
	uncheckedClientIds: string[];
};

/** Reads the clients of `requiredIds`, and every other client that a download of `protocols` can be in. */
export async function readClients(
	runtime: AppRuntime,
	requiredIds: string[],
	protocols: (Download["protocol"] | null)[],
): Promise<ClientReads> {
	const relatedClients = filterEnabled(runtime.store.get(instancesAtom), "downloads").filter(
		({ type }) => protocols.includes(SERVICES[type].protocol ?? null),
	);
	const relatedIds = relatedClients.map(({ id }) => id).filter((id) => !isKnownToFail(runtime, id));
	const reads = await readInstances([...requiredIds, ...relatedIds], (instanceId) =>
		readDownloads(runtime, instanceId),
	);
	const uncheckedClientIds = relatedClients
		.filter(({ id, type }) => SERVICES[type].protocol === "torrent" && !reads.data.has(id))
		.map(({ id }) => id);
	return { ...reads, uncheckedClientIds };
}

/** Compares content paths, and then the file lists of the torrents whose paths overlap. */
export async function readCrossSeeds(
	runtime: AppRuntime,
	targets: Download[],
	lists: Iterable<DownloadList>,
): Promise<Map<Download, CrossSeed[]>> {
	const candidatesByTarget = findCrossSeedCandidates(
		targets,
		[...lists].flatMap(({ downloads }) => downloads),
	);
	const torrentsByClient = new Map(groupByClient([...new Set([...candidatesByTarget].flat(2))]));
	const filePaths = await readInstances(torrentsByClient.keys(), async (instanceId) =>
		(await getClient(runtime, instanceId, "downloads")).listFilePaths?.(
			listIds(torrentsByClient.get(instanceId) ?? []),
		),
	);
	const getFilePaths = ({ instanceId, id }: Download) => filePaths.data.get(instanceId)?.get(id);
	return new Map(
		[...candidatesByTarget].map(([target, candidates]) => [
			target,
			selectCrossSeeds(target, candidates, getFilePaths),
		]),
	);
}

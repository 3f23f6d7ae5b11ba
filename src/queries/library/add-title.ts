import type { AddOptions, LookupResult } from "~/models/library/lookup";
import { createInstanceQuery, getClient, type InstanceQuery } from "~/queries/instance-query";
import type { AppRuntime } from "~/runtime/app-runtime";

export function getAddOptionsQuery(
	runtime: AppRuntime,
	instanceId: string,
): InstanceQuery<AddOptions> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["addOptions"],
		fetchData: async (signal) =>
			(await getClient(runtime, instanceId, "library")).getAddOptions(signal),
	});
}

/** The instance's own lookup result for a title, which tells whether it has the title already. */
export function getAddCandidateQuery(
	runtime: AppRuntime,
	instanceId: string,
	{ externalId, title, isAlbum }: { externalId: string; title: string; isAlbum?: boolean },
): InstanceQuery<LookupResult | null> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["addCandidate", externalId],
		fetchData: async (signal) => {
			const client = await getClient(runtime, instanceId, "library");
			if (!isAlbum && client.lookupByExternalId)
				return client.lookupByExternalId(externalId, signal);
			const results = isAlbum
				? await client.albums?.lookupAlbums(`lidarr:${externalId}`, signal)
				: await client.lookupTitles(title, signal);
			return results?.find((result) => result.externalId === externalId) ?? null;
		},
		staleTime: 0,
	});
}

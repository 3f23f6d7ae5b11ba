import type { AddChoices, AddOptions, LookupResult } from "~/models/library/lookup";
import type { Title } from "~/models/library/title";
import { upsertTitle } from "~/models/library/title-changes";
import { createInstanceQuery, getClient, type InstanceQuery } from "~/queries/instance-query";
import type { AppRuntime } from "~/runtime/app-runtime";
import { lastAddChoicesAtom } from "~/state/add-choices";
import { updateCachedTitles } from "./titles";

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
	{ externalId, title }: { externalId: string; title: string },
): InstanceQuery<LookupResult | null> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["addCandidate", externalId],
		fetchData: async (signal) => {
			const client = await getClient(runtime, instanceId, "library");
			if (client.lookupByExternalId) return client.lookupByExternalId(externalId, signal);
			return (
				(await client.lookupTitles(title, signal)).find(
					(result) => result.externalId === externalId,
				) ?? null
			);
		},
		staleTime: 0,
	});
}

export async function addTitle(
	runtime: AppRuntime,
	result: LookupResult,
	choices: AddChoices,
): Promise<Title> {
	const { instanceId, externalId } = result;
	const title = await (await getClient(runtime, instanceId, "library")).addTitle(result, choices);
	runtime.store.set(lastAddChoicesAtom, (lastChoices) => ({
		...lastChoices,
		[instanceId]: choices,
	}));
	updateCachedTitles(runtime, instanceId, (titles) => upsertTitle(titles, title));
	runtime.queryClient.setQueriesData<LookupResult[]>(
		{ queryKey: [instanceId, "lookup"] },
		(results) =>
			results?.map((other) =>
				other.externalId === externalId ? { ...other, libraryId: title.remoteId } : other,
			),
	);
	runtime.queryClient.invalidateQueries({
		queryKey: [instanceId, "calendar"],
		refetchType: "none",
	});
	return title;
}

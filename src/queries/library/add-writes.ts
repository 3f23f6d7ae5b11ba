import { t } from "~/i18n";
import type { AddChoices, LookupResult } from "~/models/library/lookup";
import type { Title } from "~/models/library/title";
import { upsertTitle } from "~/models/library/title-changes";
import { createWrite } from "~/queries/create-write";
import { commitUpdate, createPrefixUpdate } from "~/queries/data-updates";
import { getClient } from "~/queries/instance-query";
import { createQueryKey } from "~/queries/query-keys";
import type { WriteStep } from "~/queries/write-steps";
import type { AppRuntime } from "~/runtime/app-runtime";
import { lastAddChoicesAtom } from "~/state/add-choices";
import { listDependentKeys } from "./title-keys";
import { updateCachedTitles } from "./titles";

type AddRequest = { result: LookupResult; choices: AddChoices; instanceName: string };

export function getAddItemKey({
	instanceId,
	externalId,
}: Pick<LookupResult, "instanceId" | "externalId">): string {
	return `add/${instanceId}/${externalId}`;
}

/** The id of the title is known only from the response, so these cannot be the step's `updates`. */
function commitAddition(runtime: AppRuntime, result: LookupResult, title: Title): void {
	const { instanceId, externalId } = result;
	// For an album, `title` is its artist without statistics, so it must not replace a cached entry.
	updateCachedTitles(runtime, instanceId, (titles) =>
		titles.some(({ remoteId }) => remoteId === title.remoteId)
			? titles
			: upsertTitle(titles, title),
	);
	commitUpdate(
		runtime,
		createPrefixUpdate<LookupResult[]>(createQueryKey(instanceId, "lookup"), (results) =>
			results.map((other) =>
				other.externalId === externalId ? { ...other, libraryId: title.remoteId } : other,
			),
		),
	);
}

/** Adds a title, or one album with its artist. The step's value is the title or the artist. */
export function createAddStep(
	runtime: AppRuntime,
	result: LookupResult,
	choices: AddChoices,
): WriteStep<Title> {
	const { instanceId, externalId, album } = result;
	return {
		instanceId,
		itemKeys: [getAddItemKey(result)],
		invalidatedKeys: [
			createQueryKey(instanceId, "addCandidate", externalId),
			...listDependentKeys(instanceId),
			...(album?.artistId ? [createQueryKey(instanceId, "title", album.artistId)] : []),
		],
		uncertainKeys: [createQueryKey(instanceId, "titles"), createQueryKey(instanceId, "lookup")],
		async send() {
			const manager = await getClient(runtime, instanceId, "library");
			const title =
				album && manager.albums
					? await manager.albums.addAlbum(result, choices)
					: await manager.addTitle(result, choices);
			commitAddition(runtime, result, title);
			runtime.store.set(lastAddChoicesAtom, (lastChoices) => ({
				...lastChoices,
				[instanceId]: choices,
			}));
			return title;
		},
	};
}

export const addTitleWrite = createWrite<AddRequest, Title>({
	name: "search.addTitle",
	getSteps: (runtime, { result, choices }) => [createAddStep(runtime, result, choices)],
	describeSuccess: ({ result, instanceName }) => ({
		title: t("search.addSheet.added", { name: instanceName }),
		message: result.title,
	}),
});

export function isAdditionPending({ queryClient }: AppRuntime, result: LookupResult): boolean {
	const pendingCount = queryClient.isMutating({
		mutationKey: [addTitleWrite.name],
		predicate: ({ state }) =>
			getAddItemKey((state.variables as AddRequest).result) === getAddItemKey(result),
	});
	return pendingCount > 0;
}

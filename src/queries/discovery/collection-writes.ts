import { ServiceError } from "~/api/http/service-error";
import { t } from "~/i18n";
import type { DiscoveryTitle } from "~/models/discovery/discovery";
import type { AddChoices } from "~/models/library/lookup";
import { createWrite } from "~/queries/create-write";
import { getAddCandidateQuery } from "~/queries/library/add-title";
import { createAddStep, getAddItemKey } from "~/queries/library/add-writes";
import { listDependentKeys } from "~/queries/library/title-keys";
import { createQueryKey } from "~/queries/query-keys";

type CollectionAddition = {
	instance: { id: string; name: string };
	movies: Pick<DiscoveryTitle, "tmdbId" | "title">[];
	choices: AddChoices;
};

/** Adds each movie with the same choices. One that the manager has got in the meantime counts as added. */
export const addMoviesWrite = createWrite<CollectionAddition>({
	name: "discovery.addMovies",
	getSteps: (runtime, { instance: { id: instanceId }, movies, choices }) =>
		movies.map(({ tmdbId, title }) => {
			const externalId = String(tmdbId);
			return {
				instanceId,
				itemKeys: [getAddItemKey({ instanceId, externalId })],
				invalidatedKeys: listDependentKeys(instanceId),
				uncertainKeys: [createQueryKey(instanceId, "titles")],
				async send() {
					const result = await runtime.queryClient.fetchQuery(
						getAddCandidateQuery(runtime, instanceId, { externalId, title }),
					);
					if (!result) throw new ServiceError("not_found");
					if (!result.libraryId) await createAddStep(runtime, result, choices).send();
				},
			};
		}),
	describeSuccess: ({ instance, movies }) => ({
		title: t("discover.collection.added", { count: movies.length, name: instance.name }),
	}),
	describeProgress: (confirmedCount, itemCount) =>
		t("discover.collection.progress", { confirmedCount, itemCount }),
});

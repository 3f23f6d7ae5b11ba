import type { CommandStatus } from "~/api/capabilities/title-operations";
import { ServiceError, toFailure } from "~/api/http/service-error";
import { t } from "~/i18n";
import { splitIntoChunks } from "~/models/chunk";
import { groupBy } from "~/models/group-by";
import type { Episode } from "~/models/library/episode";
import type { NamedOption, Title, TitlePart, TitleScope } from "~/models/library/title";
import {
	applyChanges,
	applyDetailChanges,
	type ShownChanges,
	type TitleChanges,
} from "~/models/library/title-changes";
import { createWrite, type WriteMessage } from "~/queries/create-write";
import { commitUpdate, createPrefixUpdate, createUpdate } from "~/queries/data-updates";
import { getClient } from "~/queries/instance-query";
import { invalidateResource } from "~/queries/invalidation";
import { createQueryKey } from "~/queries/query-keys";
import type { WriteStep } from "~/queries/write-steps";
import type { AppRuntime } from "~/runtime/app-runtime";
import type { DataUpdate } from "~/state/overlays";
import { getEpisodeQuery } from "./episodes";
import { getEditOptionsQuery, getTitleDetailQuery, getTitlePartsQuery } from "./title-detail";
import { getTitleItemKey, getTitleKey, listDependentKeys, type TitleId } from "./title-keys";
import { getTitlesQuery } from "./titles";

/** A manager handles this many titles in one request within the default timeout. */
const MAX_TITLES_PER_REQUEST = 500;

type TitleBatch = { instanceId: string; titles: Title[] };

/** One batch per request. A book is a batch of its own, because its manager edits one per request. */
function splitIntoBatches(titles: Title[]): TitleBatch[] {
	return [...groupBy(titles, ({ instanceId }) => instanceId)].flatMap(([instanceId, group]) => {
		const maxLength = group[0].kind === "audiobook" ? 1 : MAX_TITLES_PER_REQUEST;
		return splitIntoChunks(group, maxLength).map((chunk) => ({ instanceId, titles: chunk }));
	});
}

function createEditStep<Value>(
	runtime: AppRuntime,
	{ instanceId, titles }: TitleBatch,
	changes: ShownChanges,
	sendRequest: (titleIds: number[]) => Promise<Value>,
): WriteStep<Value> {
	const titleIds = new Set(titles.map(({ remoteId }) => remoteId));
	const cachedDetailQueries = titles
		.map((title) => getTitleDetailQuery(runtime, title))
		.filter(({ queryKey }) => runtime.queryClient.getQueryData(queryKey));
	return {
		instanceId,
		itemKeys: titles.map(getTitleItemKey),
		updates: [
			createUpdate(getTitlesQuery(runtime, instanceId), (library) =>
				library.map((title) =>
					titleIds.has(title.remoteId) ? applyChanges(title, changes) : title,
				),
			),
			...cachedDetailQueries.map((query) =>
				createUpdate(query, (detail) => applyDetailChanges(detail, changes)),
			),
		],
		invalidatedKeys: [
			...(titles.length === 1 ? titles.map(getTitleKey) : [createQueryKey(instanceId, "title")]),
			...listDependentKeys(instanceId),
		],
		send: () =>
			sendRequest([...titleIds]).catch((error) => {
				if (toFailure(error).reason === "titles_changed")
					invalidateResource(runtime, instanceId, "titles");
				throw error;
			}),
	};
}

type TitleEdit = {
	titles: Title[];
	/** One request each, because a request can either add or remove tags. */
	changes: TitleChanges[];
	move?: { rootFolderPath: string; moveFiles: boolean };
	/** The toast after every request is confirmed. */
	successMessage?: WriteMessage;
};

/** Changes only the given fields of one title or of many. */
export const editTitlesWrite = createWrite<TitleEdit, CommandStatus>({
	name: "library.editTitles",
	getSteps: (runtime, { titles, changes, move }) =>
		splitIntoBatches(titles).flatMap((batch) => {
			const getManager = () => getClient(runtime, batch.instanceId, "library");
			const editSteps = changes.map((change) =>
				createEditStep<CommandStatus>(runtime, batch, change, async (titleIds) => {
					await (await getManager()).editTitles(titleIds, change);
					return "completed";
				}),
			);
			if (!move) return editSteps;
			const { rootFolderPath } = move;
			const moveStep = createEditStep(runtime, batch, { rootFolderPath }, async (titleIds) => {
				const manager = await getManager();
				if (!manager.moveTitles) throw new ServiceError("request_rejected");
				return manager.moveTitles(titleIds, move).catch((error) => {
					// Some titles of the batch can have moved before the failure.
					if (titleIds.length > 1) invalidateResource(runtime, batch.instanceId, "titles");
					throw error;
				});
			});
			return [...editSteps, moveStep];
		}),
	describeSuccess: ({ successMessage }, statuses) =>
		statuses.includes("running")
			? {
					tone: "neutral",
					title: t("title.edit.moving.title"),
					message: t("title.edit.moving.message"),
				}
			: (successMessage ?? null),
	describeProgress: (confirmedCount, itemCount) =>
		t("title.edit.progress", { confirmedCount, itemCount }),
});

type PartMonitoring = {
	title: TitleId;
	scope: Exclude<TitleScope, { type: "title" }>;
	monitored: boolean;
};

function listPartUpdates(
	runtime: AppRuntime,
	{ title, scope, monitored }: PartMonitoring,
): DataUpdate[] {
	const { instanceId, remoteId } = title;
	if (scope.type === "part") {
		return [
			createUpdate(getEpisodeQuery(runtime, title, scope.partId), (episode) => ({
				...episode,
				monitored,
			})),
			createPrefixUpdate<TitlePart[]>(
				createQueryKey(instanceId, "title", remoteId, "parts"),
				(parts) => parts.map((part) => (part.id === scope.partId ? { ...part, monitored } : part)),
			),
		];
	}
	const { groupId } = scope;
	return [
		createUpdate(getTitleDetailQuery(runtime, title), (detail) => ({
			...detail,
			groups: detail.groups.map((group) =>
				group.id === groupId ? { ...group, monitored } : group,
			),
		})),
		createUpdate(getTitlePartsQuery(runtime, title, groupId), (parts) =>
			parts.map((part) => (part.monitored === null ? part : { ...part, monitored })),
		),
		createPrefixUpdate<Episode>(
			createQueryKey(instanceId, "title", remoteId, "episode"),
			(episode) => (episode.seasonNumber === groupId ? { ...episode, monitored } : episode),
		),
	];
}

/** Sets the flag of a season, an album or an episode. */
export const setPartMonitoredWrite = createWrite<PartMonitoring>({
	name: "library.setPartMonitored",
	getSteps(runtime, input) {
		const { title, scope, monitored } = input;
		const { instanceId } = title;
		return [
			{
				instanceId,
				// Sonarr changes a season by replacing the whole series, so two seasons must not overlap.
				itemKeys: [getTitleItemKey(title)],
				updates: listPartUpdates(runtime, input),
				invalidatedKeys: [getTitleKey(title), ...listDependentKeys(instanceId)],
				async send() {
					const manager = await getClient(runtime, instanceId, "library");
					if (scope.type === "part" && manager.setPartMonitored)
						return manager.setPartMonitored(scope.partId, monitored);
					if (scope.type === "group" && manager.setGroupMonitored)
						return manager.setGroupMonitored(scope.titleId, scope.groupId, monitored);
					throw new ServiceError("request_rejected");
				},
			},
		];
	},
});

export const createTagWrite = createWrite<{ instanceId: string; label: string }, NamedOption>({
	name: "library.createTag",
	showsOwnError: true,
	getSteps(runtime, { instanceId, label }) {
		const query = getEditOptionsQuery(runtime, instanceId);
		return [
			{
				instanceId,
				itemKeys: [`tag/${instanceId}/${label}`],
				invalidatedKeys: [query.queryKey, createQueryKey(instanceId, "addOptions")],
				async send() {
					const manager = await getClient(runtime, instanceId, "library");
					if (!manager.createTag) throw new ServiceError("request_rejected");
					const tag = await manager.createTag(label);
					const addTag = (tags: NamedOption[]) =>
						tags.some(({ id }) => id === tag.id) ? tags : [...tags, tag];
					commitUpdate(
						runtime,
						createUpdate(query, (options) => ({ ...options, tags: addTag(options.tags ?? []) })),
					);
					return tag;
				},
			},
		];
	},
});

import type { SearchOutcome } from "~/api/capabilities/title-operations";
import { SERVICES } from "~/api/registry";
import { t } from "~/i18n";
import { groupBy } from "~/models/group-by";
import { getReleaseKey, type Release } from "~/models/library/release";
import type { TitleScope } from "~/models/library/title";
import { createWrite } from "~/queries/create-write";
import { getClient } from "~/queries/instance-query";
import type { WriteStep } from "~/queries/write-steps";
import type { AppRuntime } from "~/runtime/app-runtime";
import { findInstance } from "~/state/instances";
import { getTitleKey, listDownloadKeys } from "./title-keys";

export type SearchTarget = { instanceId: string; scope: TitleScope };

/** A search has a key of its own, so that a monitoring change does not wait for it. */
export function getSearchItemKey({ instanceId, scope }: SearchTarget): string {
	const partId = scope.type === "part" ? scope.partId : "";
	const groupId = scope.type === "group" ? scope.groupId : "";
	return `search/${instanceId}/${scope.titleId}/${groupId}/${partId}`;
}

/** `name` is the instance's name. `subject` names the title and its part. */
type SingleSearch = SearchTarget & { name: string; subject: string };

/** Runs one automatic search to its end, and reports how many downloads it started. */
export const searchNowWrite = createWrite<SingleSearch, SearchOutcome>({
	name: "library.searchNow",
	getSteps: (runtime, { instanceId, scope }) => [
		{
			instanceId,
			itemKeys: [getSearchItemKey({ instanceId, scope })],
			invalidatedKeys: [
				getTitleKey({ instanceId, remoteId: scope.titleId }),
				...listDownloadKeys(instanceId),
			],
			send: async () => (await getClient(runtime, instanceId, "library")).searchNow(scope),
		},
	],
	describeSuccess({ name, subject: message }, [outcome]) {
		if (outcome?.status === "running")
			return { tone: "neutral", title: t("title.search.running", { name }), message };
		const count = outcome?.grabCount ?? 0;
		if (count === 0) return { tone: "warning", title: t("title.search.none", { name }), message };
		return { title: t("title.search.grabbed", { name, count }), message };
	},
});

/** Movies, episodes and albums share one command. Any other scope takes a request of its own. */
function getRequestKey(runtime: AppRuntime, target: SearchTarget): string {
	const instance = findInstance(runtime.store, target.instanceId);
	const kind = instance && SERVICES[instance.type].titleKind;
	const { type } = target.scope;
	const isShared = kind === "movie" || type === "part" || (kind === "artist" && type === "group");
	return isShared ? target.instanceId : getSearchItemKey(target);
}

export function listSearchSteps(runtime: AppRuntime, targets: SearchTarget[]): WriteStep[] {
	const requests = groupBy(targets, (target) => getRequestKey(runtime, target));
	return [...requests.values()].map((requestTargets) => {
		const [{ instanceId }] = requestTargets;
		const scopes = requestTargets.map(({ scope }) => scope);
		return {
			instanceId,
			itemKeys: requestTargets.map(getSearchItemKey),
			invalidatedKeys: listDownloadKeys(instanceId),
			send: async () => (await getClient(runtime, instanceId, "library")).queueSearch(scopes),
		};
	});
}

/** Starts automatic searches without waiting for their results. */
export const queueSearchesWrite = createWrite<SearchTarget[]>({
	name: "library.queueSearches",
	getSteps: listSearchSteps,
	describeSuccess: (targets) => ({ title: t("title.search.queued", { count: targets.length }) }),
	describeProgress: (confirmedCount, itemCount) =>
		t("title.search.progress", { confirmedCount, itemCount }),
});

/** `name` is the instance's name. */
type Grab = { release: Release; scope: TitleScope; name: string };

export function getGrabItemKey(release: Release): string {
	return `release/${release.instanceId}/${getReleaseKey(release)}`;
}

export const grabReleaseWrite = createWrite<Grab>({
	name: "library.grabRelease",
	getSteps(runtime, { release, scope }) {
		const { instanceId } = release;
		return [
			{
				instanceId,
				itemKeys: [getGrabItemKey(release)],
				invalidatedKeys: listDownloadKeys(instanceId),
				send: async () =>
					(await getClient(runtime, instanceId, "library")).grabRelease(release, scope),
			},
		];
	},
	describeSuccess: ({ release, name }) => ({
		title: t("title.releases.grabbed", { name }),
		message: release.title,
	}),
});

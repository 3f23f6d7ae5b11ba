import { useIsMutating, useMutation, useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useWriteBlock } from "~/hooks/use-write-block";
import { joinFacts } from "~/i18n/format";
import type { Title, TitleScope } from "~/models/title";
import { playSelectionHaptic } from "~/primitives/haptics";
import { MonitoredIcon, ReleasesIcon, SearchIcon, UnmonitoredIcon } from "~/primitives/icons";
import type { MenuAction } from "~/primitives/sheet/menu-sheet";
import { showToast } from "~/primitives/toast";
import { type AppRuntime, useRuntime } from "~/queries/runtime";
import { getCanListReleasesQuery, type TitleId } from "~/queries/title-detail";
import {
	searchNow,
	setGroupMonitored,
	setPartMonitored,
	setTitlesMonitored,
} from "~/queries/title-writes";
import { useInstance } from "~/state/instances";

/** A whole title, or one of its seasons, albums or episodes. */
export type ActionTarget = {
	title: Title;
	scope: TitleScope;
	/** "Season 2" or "S02E07". Absent for a whole title. */
	scopeLabel?: string;
	monitored: boolean;
};

type ScopeActions = {
	search: MenuAction;
	isSearching: boolean;
	/** Null where the manager has no release search for the scope. */
	chooseRelease: MenuAction | null;
	toggleMonitored: MenuAction;
};

export function getTitleTarget(title: Title): ActionTarget {
	return { title, scope: { type: "title", titleId: title.remoteId }, monitored: title.monitored };
}

/** Writes to one title run in order: Sonarr changes a season by replacing the whole series. */
export function getWriteScope({ instanceId, remoteId }: TitleId): { id: string } {
	return { id: `${instanceId}/${remoteId}` };
}

function invertMonitored(
	runtime: AppRuntime,
	{ title, scope, monitored }: ActionTarget,
): Promise<void> {
	switch (scope.type) {
		case "title":
			return setTitlesMonitored(runtime, [title], !monitored);
		case "group":
			return setGroupMonitored(runtime, title, scope.groupId, !monitored);
		case "part":
			return setPartMonitored(runtime, title, scope.partId, !monitored);
	}
}

function openReleases({ title, scope, scopeLabel }: ActionTarget): void {
	router.push({
		pathname: "/releases/[instanceId]/[titleId]",
		params: {
			instanceId: title.instanceId,
			titleId: title.remoteId,
			...(scope.type === "group" && { groupId: scope.groupId }),
			...(scope.type === "part" && { partId: scope.partId }),
			...(scopeLabel && { label: scopeLabel }),
		},
	});
}

/** The actions that every scope has. */
export function useScopeActions(target: ActionTarget): ScopeActions {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { title, scope, scopeLabel, monitored } = target;
	const { instanceId } = title;
	const name = useInstance(instanceId)?.name;
	const disabledReason = useWriteBlock(instanceId);
	const canListReleases = useQuery(getCanListReleasesQuery(runtime, instanceId, scope)).data;

	const searchKey = [instanceId, "searchNow", scope];
	const isSearching = useIsMutating({ mutationKey: searchKey }) > 0;
	const subject = joinFacts(title.title, scopeLabel);
	const search = useMutation({
		mutationKey: searchKey,
		mutationFn: () => searchNow(runtime, instanceId, scope),
		onMutate: () =>
			showToast({ tone: "progress", title: t("title.search.started", { name }), message: subject }),
		onSuccess: ({ succeeded, message }) =>
			showToast({
				tone: succeeded ? "success" : "warning",
				title: t(succeeded ? "title.search.finished" : "title.search.failed", { name, subject }),
				message: message ?? undefined,
			}),
	});
	// The target is a variable because a queued mutation takes the options of the latest render.
	const monitoring = useMutation({
		scope: getWriteScope(title),
		mutationFn: (pressedTarget: ActionTarget) => invertMonitored(runtime, pressedTarget),
		onMutate: playSelectionHaptic,
	});

	return {
		isSearching,
		search: {
			label: t("title.action.search"),
			description: t("title.action.searchDescription", { name }),
			icon: SearchIcon,
			disabledReason: disabledReason ?? (isSearching ? t("title.search.started", { name }) : null),
			onPress: () => search.mutate(),
		},
		chooseRelease: canListReleases
			? {
					label: t("title.action.chooseRelease"),
					description: t("title.action.chooseReleaseDescription"),
					icon: ReleasesIcon,
					disabledReason,
					onPress: () => openReleases(target),
				}
			: null,
		toggleMonitored: {
			label: t(monitored ? "title.action.unmonitor" : "title.action.monitor"),
			icon: monitored ? UnmonitoredIcon : MonitoredIcon,
			disabledReason,
			onPress: () => monitoring.mutate(target),
		},
	};
}

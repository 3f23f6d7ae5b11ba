import { useIsMutating, useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { openReleases } from "~/components/navigation/title-links";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { joinLabels } from "~/i18n/format";
import type { Title, TitleScope } from "~/models/library/title";
import { playSelectionHaptic } from "~/primitives/haptics";
import { MonitoredIcon, ReleasesIcon, SearchIcon, UnmonitoredIcon } from "~/primitives/icons";
import type { MenuAction } from "~/primitives/sheet/menu-sheet";
import { showToast } from "~/primitives/toast";
import { getCanListReleasesQuery, type TitleId } from "~/queries/library/title-detail";
import {
	searchNow,
	setGroupMonitored,
	setPartMonitored,
	setTitlesMonitored,
} from "~/queries/library/title-writes";
import { type AppRuntime, useRuntime } from "~/runtime/app-runtime";
import { useInstance } from "~/state/instances";

/** A whole title, or one of its seasons, albums or episodes. */
export type ActionTarget = {
	title: Title;
	scope: TitleScope;
	/** "Season 2" or "S02E07". Absent for a whole title. */
	scopeLabel?: string;
	monitored: boolean;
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

/** Starts the manager's automatic search. */
export function useSearchAction({
	title,
	scope,
	scopeLabel,
}: ActionTarget): MenuAction & { isSearching: boolean } {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { instanceId } = title;
	const name = useInstance(instanceId)?.name;
	const disabledReason = useWriteDisabledReason(instanceId);
	const mutationKey = [instanceId, "searchNow", scope];
	const isSearching = useIsMutating({ mutationKey }) > 0;
	const subject = joinLabels(title.title, scopeLabel);
	const { mutate } = useMutation({
		mutationKey,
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
	return {
		label: t("title.action.search"),
		description: t("title.action.searchDescription", { name }),
		icon: SearchIcon,
		disabledReason: disabledReason ?? (isSearching ? t("title.search.started", { name }) : null),
		isSearching,
		onPress: () => mutate(),
	};
}

/** Opens the interactive search. Null where the manager has none for the scope. */
function useReleasesAction(target: ActionTarget): MenuAction | null {
	const { t } = useTranslation();
	const { instanceId } = target.title;
	const disabledReason = useWriteDisabledReason(instanceId);
	const { data: canListReleases } = useQuery(
		getCanListReleasesQuery(useRuntime(), instanceId, target.scope),
	);
	if (!canListReleases) return null;
	return {
		label: t("title.action.chooseRelease"),
		description: t("title.action.chooseReleaseDescription"),
		icon: ReleasesIcon,
		disabledReason,
		onPress: () => openReleases(instanceId, target.scope, target.scopeLabel),
	};
}

export function useMonitorAction(target: ActionTarget): MenuAction {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { title, monitored } = target;
	const disabledReason = useWriteDisabledReason(title.instanceId);
	// The target is a variable because a queued mutation takes the options of the latest render.
	const { mutate } = useMutation({
		scope: getWriteScope(title),
		mutationFn: (pressedTarget: ActionTarget) => invertMonitored(runtime, pressedTarget),
		onMutate: playSelectionHaptic,
	});
	return {
		label: t(monitored ? "title.action.unmonitor" : "title.action.monitor"),
		icon: monitored ? UnmonitoredIcon : MonitoredIcon,
		disabledReason,
		onPress: () => mutate(target),
	};
}

/** The first actions of every scope's menu. */
export function useScopeActions(target: ActionTarget): (MenuAction | null)[] {
	return [useSearchAction(target), useReleasesAction(target), useMonitorAction(target)];
}

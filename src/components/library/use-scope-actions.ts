import { useTranslation } from "react-i18next";
import { openReleases } from "~/components/navigation/title-links";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { formatEpisodeCode, formatSeasonName, joinLabels } from "~/i18n/format";
import type { Title, TitleGroup, TitlePart, TitleScope } from "~/models/library/title";
import { playSelectionHaptic } from "~/primitives/haptics";
import { MonitoredIcon, ReleasesIcon, SearchIcon, UnmonitoredIcon } from "~/primitives/icons";
import type { MenuAction } from "~/primitives/sheet/menu-sheet";
import { showToast } from "~/primitives/toast";
import { useManagerCapabilities } from "~/queries/library/capabilities";
import { getSearchItemKey, searchNowWrite } from "~/queries/library/search-writes";
import { editTitlesWrite, setPartMonitoredWrite } from "~/queries/library/title-writes";
import { usePendingInputs, useWrite } from "~/queries/use-write";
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

export function getGroupTarget(title: Title, group: TitleGroup): Required<ActionTarget> {
	return {
		title,
		scope: { type: "group", titleId: title.remoteId, groupId: group.id },
		scopeLabel: group.title ?? formatSeasonName(group.id),
		monitored: group.monitored,
	};
}

export function getEpisodeTarget(
	title: Title,
	seasonNumber: number,
	episode: TitlePart,
): Required<ActionTarget> {
	return {
		title,
		scope: { type: "part", titleId: title.remoteId, partId: episode.id },
		scopeLabel: formatEpisodeCode(seasonNumber, Number(episode.number)),
		monitored: episode.monitored === true,
	};
}

/** Starts the manager's automatic search. */
export function useSearchAction({
	title,
	scope,
	scopeLabel,
}: ActionTarget): MenuAction & { isSearching: boolean } {
	const { t } = useTranslation();
	const { instanceId } = title;
	const name = useInstance(instanceId)?.name ?? "";
	const disabledReason = useWriteDisabledReason(instanceId);
	const { send } = useWrite(searchNowWrite);
	const itemKey = getSearchItemKey({ instanceId, scope });
	const isSearching = usePendingInputs(searchNowWrite).some(
		(search) => getSearchItemKey(search) === itemKey,
	);
	const subject = joinLabels(title.title, scopeLabel);

	function startSearch(): void {
		showToast({ tone: "progress", title: t("title.search.started", { name }), message: subject });
		send({ instanceId, scope, name, subject });
	}

	return {
		label: t("title.action.search"),
		description: t("title.action.searchDescription", { name }),
		icon: SearchIcon,
		disabledReason: disabledReason ?? (isSearching ? t("title.search.started", { name }) : null),
		isSearching,
		onPress: startSearch,
	};
}

/** Opens the interactive search. Null where the manager has none for the scope. */
export function useReleasesAction(target: ActionTarget): MenuAction | null {
	const { t } = useTranslation();
	const { instanceId } = target.title;
	const disabledReason = useWriteDisabledReason(instanceId);
	const capabilities = useManagerCapabilities(instanceId);
	if (!capabilities?.releaseScopeTypes.includes(target.scope.type)) return null;
	return {
		label: t("title.action.chooseRelease"),
		description: t("title.action.chooseReleaseDescription"),
		icon: ReleasesIcon,
		disabledReason,
		onPress: () => openReleases(instanceId, target.scope, target.scopeLabel),
	};
}

export function useMonitorAction({ title, scope, monitored }: ActionTarget): MenuAction {
	const { t } = useTranslation();
	const disabledReason = useWriteDisabledReason(title.instanceId);
	const titleWrite = useWrite(editTitlesWrite);
	const partWrite = useWrite(setPartMonitoredWrite);

	function toggleMonitored(): void {
		playSelectionHaptic();
		if (scope.type === "title")
			titleWrite.send({ titles: [title], changes: [{ monitored: !monitored }] });
		else partWrite.send({ title, scope, monitored: !monitored });
	}

	return {
		label: t(monitored ? "title.action.unmonitor" : "title.action.monitor"),
		icon: monitored ? UnmonitoredIcon : MonitoredIcon,
		disabledReason,
		onPress: toggleMonitored,
	};
}

/** The first actions of every scope's menu. */
export function useScopeActions(target: ActionTarget): (MenuAction | null)[] {
	return [useSearchAction(target), useReleasesAction(target), useMonitorAction(target)];
}

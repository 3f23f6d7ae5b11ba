import { type UseQueryResult, useQueries } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useAtomValue } from "jotai";
import { useState } from "react";
import type { TitleDetail, TitlePart } from "~/models/library/title";
import { applyUpdates } from "~/queries/data-updates";
import { getTitlePartsQuery } from "~/queries/library/title-detail";
import type { TitleId } from "~/queries/library/title-keys";
import { useRuntime } from "~/runtime/app-runtime";
import { overlaysAtom } from "~/state/overlays";
import { createTitleRows, type PartsResult, type TitleRow } from "./title-rows";

function combineParts(results: UseQueryResult<TitlePart[]>[]): PartsResult[] {
	return results.map(({ data, error }) => ({ parts: data, error }));
}

/** Only expanded groups are loaded. At first that is the newest season, or an artist's only album. */
export function useTitleRows(
	id: TitleId,
	detail: TitleDetail | undefined,
): { rows: TitleRow[]; toggleGroup(groupId: number): void } {
	const runtime = useRuntime();
	const [userExpandedIds, setUserExpandedIds] = useState<number[]>();
	const groups = detail?.groups ?? [];
	const newestGroup = groups.find(
		({ kind, partCount }) => partCount > 0 && (kind === "season" || groups.length === 1),
	);
	const expandedIds = userExpandedIds ?? (newestGroup ? [newestGroup.id] : []);
	const overlays = useAtomValue(overlaysAtom);
	const results = useQueries({
		queries: expandedIds.map((groupId) => getTitlePartsQuery(runtime, id, groupId)),
		subscribed: useIsFocused(),
		combine: combineParts,
	});
	const partsByGroupId = new Map(
		expandedIds.map((groupId, index) => {
			const { queryKey } = getTitlePartsQuery(runtime, id, groupId);
			const parts = applyUpdates(overlays, queryKey, results[index]?.parts);
			return [groupId, { parts, error: results[index]?.error ?? null }];
		}),
	);
	return {
		rows: detail ? createTitleRows(detail, partsByGroupId) : [],
		toggleGroup: (groupId) =>
			setUserExpandedIds(
				expandedIds.includes(groupId)
					? expandedIds.filter((otherId) => otherId !== groupId)
					: [...expandedIds, groupId],
			),
	};
}

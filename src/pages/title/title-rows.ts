import type { Title, TitleDetail, TitleGroup, TitlePart } from "~/models/library/title";

const MAX_SKELETON_ROW_COUNT = 8;

/** The seasons or albums and their parts as one flat list, so that only the rows near the viewport are mounted. */
export type TitleRow = { key: string } & (
	| { type: "group"; group: TitleGroup; isExpanded: boolean }
	| { type: "part"; group: TitleGroup; part: TitlePart }
	| { type: "partsFailure"; group: TitleGroup; error: Error }
	| { type: "noGroups" }
	| { type: "skeleton" }
);

export type PartsResult = { parts: TitlePart[] | undefined; error: Error | null };

function createSkeletonRows({ id, partCount }: TitleGroup): TitleRow[] {
	return Array.from({ length: Math.min(partCount, MAX_SKELETON_ROW_COUNT) }, (_, index) => ({
		type: "skeleton",
		key: `skeleton/${id}/${index}`,
	}));
}

/** Episodes are listed newest first, like their seasons. Tracks keep the album's order. */
function createPartRows(group: TitleGroup, { parts, error }: PartsResult): TitleRow[] {
	if (parts) {
		const ordered = group.kind === "season" ? [...parts].reverse() : parts;
		return ordered.map((part) => ({ type: "part", key: `part/${part.id}`, group, part }));
	}
	if (error) return [{ type: "partsFailure", key: `failure/${group.id}`, group, error }];
	return createSkeletonRows(group);
}

function hasGroups({ kind }: Title): boolean {
	return kind === "series" || kind === "artist";
}

/** `partsByGroupId` has an entry for each expanded group. */
export function createTitleRows(
	detail: TitleDetail,
	partsByGroupId: ReadonlyMap<number, PartsResult>,
): TitleRow[] {
	const { groups } = detail;
	if (!hasGroups(detail)) return [];
	if (groups.length === 0) return [{ type: "noGroups", key: "noGroups" }];
	return groups.flatMap((group): TitleRow[] => {
		const result = partsByGroupId.get(group.id);
		return [
			{ type: "group", key: `group/${group.id}`, group, isExpanded: result !== undefined },
			...(result ? createPartRows(group, result) : []),
		];
	});
}

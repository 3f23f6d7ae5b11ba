import type { Title, TitleDetail } from "./title";
import type { TitleSettings } from "./title-metadata";

/** The fields to change. Tags are added or removed, so that a tag that was set elsewhere stays. */
export type TitleChanges = {
	monitored?: boolean;
	qualityProfileId?: number;
	tags?: { mode: "add" | "remove"; ids: number[] };
	settings?: TitleSettings;
};

/** The fields of `TitleChanges` and a new root folder, as they show in the cached models. */
export type ShownChanges = TitleChanges & { rootFolderPath?: string };

/** Ignores a final slash or backslash, which managers add to some root folder paths. */
export function isSamePath(first: string | null, second: string | null): boolean {
	return first?.replace(/[\\/]$/, "") === second?.replace(/[\\/]$/, "");
}

function applyTagChange(tagIds: number[], tags: TitleChanges["tags"]): number[] {
	if (!tags) return tagIds;
	if (tags.mode === "add") return [...new Set([...tagIds, ...tags.ids])];
	return tagIds.filter((id) => !tags.ids.includes(id));
}

export function applyChanges<Value extends Title>(title: Value, changes: ShownChanges): Value {
	const { tags, settings, ...fields } = changes;
	const changed = { ...title, ...fields, tagIds: applyTagChange(title.tagIds, tags) };
	return { ...changed, isMissing: changed.monitored && changed.isIncomplete };
}

export function applyDetailChanges(detail: TitleDetail, changes: ShownChanges): TitleDetail {
	return {
		...applyChanges(detail, changes),
		settings: { ...detail.settings, ...changes.settings },
	};
}

/** Returns `titles` itself when it has no such title. */
export function removeTitle(titles: Title[], titleId: number): Title[] {
	const remaining = titles.filter(({ remoteId }) => remoteId !== titleId);
	return remaining.length === titles.length ? titles : remaining;
}

/** Adds or replaces `title`. Returns `titles` itself when it holds an equal one. */
export function upsertTitle(titles: Title[], title: Title): Title[] {
	const existing = titles.find(({ remoteId }) => remoteId === title.remoteId);
	if (!existing) return [...titles, title];
	const fields = Object.keys(title) as (keyof Title)[];
	const isFieldEqual = (field: keyof Title) =>
		JSON.stringify(existing[field]) === JSON.stringify(title[field]);
	if (fields.every(isFieldEqual)) return titles;
	return titles.map((other) => (other === existing ? title : other));
}

/** Drops the fields that a library list does not hold. */
export function toListTitle({
	overview,
	backdrop,
	credit,
	runtimeMinutes,
	directory,
	metadata,
	settings,
	groups,
	files,
	...title
}: TitleDetail): Title {
	return title;
}

import type { Title, TitleDetail } from "./title";

export function withMonitored<Value extends Title>(title: Value, monitored: boolean): Value {
	return { ...title, monitored, isMissing: monitored && title.isIncomplete };
}

/** Returns `titles` itself when every title in `titleIds` already has that flag. */
export function applyMonitored(
	titles: Title[],
	titleIds: ReadonlySet<number>,
	monitored: boolean,
): Title[] {
	const needsChange = (title: Title) =>
		title.monitored !== monitored && titleIds.has(title.remoteId);
	if (!titles.some(needsChange)) return titles;
	return titles.map((title) => (needsChange(title) ? withMonitored(title, monitored) : title));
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
	groups,
	files,
	...title
}: TitleDetail): Title {
	return title;
}

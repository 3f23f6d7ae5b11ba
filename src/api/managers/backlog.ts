import type { BacklogItem, BacklogKind } from "~/models/library/backlog";
import type { Title } from "~/models/library/title";

type ItemFields = Pick<
	BacklogItem,
	"releaseAt" | "isReleased" | "lastSearchAt" | "reportsSearches"
>;

/** An item that is the whole of `title`. An episode or an album overrides its own fields. */
export function createBacklogItem(
	title: Title,
	fields: ItemFields & Partial<BacklogItem>,
): BacklogItem {
	const { instanceId, remoteId: titleId, kind, poster, tagIds, hasFile, fileQuality } = title;
	return {
		instanceId,
		title: { titleId, kind, title: title.title, poster },
		scope: { type: "title", titleId },
		subject: { type: "title" },
		isTitleMonitored: title.monitored,
		isMonitored: true,
		tagIds,
		hasFile,
		fileQuality,
		...fields,
	};
}

/** For a manager whose only list is its library of movies or books. */
export function isTitleInBacklog(title: Title, kind: BacklogKind): boolean {
	return kind === "missing" ? title.isMissing : title.monitored && title.isCutoffUnmet;
}

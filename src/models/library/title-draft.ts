import type { TitleChanges } from "./title-changes";
import type { TitleSettings } from "./title-metadata";

/** What the user has changed in the edit form. An absent field is not sent. */
export type TitleDraft = {
	qualityProfileId?: number;
	settings: TitleSettings;
	/** By tag id: true adds the tag to every title, and false removes it. */
	tagStates: Record<number, boolean>;
	rootFolderPath?: string;
	moveFiles: boolean;
};

export const EMPTY_DRAFT: TitleDraft = { settings: {}, tagStates: {}, moveFiles: true };

/** One entry per request, because a request can either add or remove tags. */
export function listChanges({ qualityProfileId, settings, tagStates }: TitleDraft): TitleChanges[] {
	const changes: TitleChanges[] = [];
	const fields: TitleChanges = {};
	if (qualityProfileId !== undefined) fields.qualityProfileId = qualityProfileId;
	if (Object.keys(settings).length > 0) fields.settings = settings;
	if (Object.keys(fields).length > 0) changes.push(fields);

	const tagIds = Object.keys(tagStates).map(Number);
	const addedIds = tagIds.filter((id) => tagStates[id]);
	const removedIds = tagIds.filter((id) => !tagStates[id]);
	if (addedIds.length > 0) changes.push({ tags: { mode: "add", ids: addedIds } });
	if (removedIds.length > 0) changes.push({ tags: { mode: "remove", ids: removedIds } });
	return changes;
}

/** Managers store a label in lower case, and some accept no space in it. */
export function normalizeTagLabel(text: string): string {
	return text.trim().toLowerCase().replace(/\s+/g, "-");
}

import type { AddChoices, AddOptions } from "./lookup";

/**
 * Completes the user's earlier choices with defaults. A choice that the instance no longer offers is replaced.
 * Returns null when the instance has no quality profile or no root folder.
 */
export function resolveAddChoices(
	options: AddOptions,
	preferred: Partial<AddChoices> = {},
): AddChoices | null {
	const { qualityProfiles, rootFolders, fields } = options;
	const profile =
		qualityProfiles.find(({ id }) => id === preferred.qualityProfileId) ?? qualityProfiles[0];
	const rootFolder =
		rootFolders.find(({ path }) => path === preferred.rootFolderPath) ?? rootFolders[0];
	if (!profile || !rootFolder) return null;

	const fieldValues = fields.map(({ key, options: fieldOptions, defaultValue }) => [
		key,
		fieldOptions.find(({ value }) => value === preferred.fields?.[key])?.value ?? defaultValue,
	]);
	return {
		qualityProfileId: profile.id,
		rootFolderPath: rootFolder.path,
		fields: Object.fromEntries(fieldValues),
		tagIds: preferred.tagIds,
		searchNow: preferred.searchNow ?? true,
	};
}

/** The choices that the next title starts with. "Monitor: Nothing" and tags apply to one title only. */
export function getRememberedChoices(lastChoices: AddChoices | undefined): Partial<AddChoices> {
	if (!lastChoices) return {};
	const { tagIds: _tagIds, fields, ...choices } = lastChoices;
	const monitor = fields.monitor === "none" ? undefined : fields.monitor;
	return { ...choices, fields: { ...fields, monitor } };
}

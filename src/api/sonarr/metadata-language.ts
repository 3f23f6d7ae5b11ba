import { readPositiveNumber } from "../http/decode";
import { toFailure } from "../http/service-error";
import type { ServarrApi } from "../servarr/api";
import type { MetadataSettingsWire } from "../servarr/wire/lookup";

/**
 * The id of Sonarr 5's preferred metadata language. The v3 routes use English unless the request names
 * a language, and only the v5 API serves the setting. Null for a version without the setting.
 */
export async function readMetadataLanguageId(
	api: ServarrApi,
	signal?: AbortSignal,
): Promise<number | null> {
	if (!(await api.hasCurrentMinimumVersion("5", signal))) return null;
	try {
		const path = "/api/v5/settings/metadata";
		const settings = await api.http.requestObject<MetadataSettingsWire>(path, { signal });
		return readPositiveNumber(settings.preferredMetadataLanguage);
	} catch (error) {
		// Early builds of version 5 lack the route.
		if (toFailure(error).httpStatus === 404) return null;
		throw error;
	}
}

import type { LookupResult } from "~/models/library/lookup";
import type { LookupOperations } from "../capabilities/library-manager";
import {
	type JsonObject,
	readObject,
	readOptionalNumber,
	readOptionalString,
	readPositiveNumber,
	readString,
} from "../http/decode";
import { TIMEOUT_MS } from "../http/timeouts";
import { mapNamedOption } from "../managers/options";
import type { ServarrApi } from "./api";
import { findImage } from "./fields";
import type { ManagerProfile } from "./manager-profile";
import type { AddRootFolderWire, LookupResultWire } from "./wire/lookup";

export function createLookupOperations(
	api: ServarrApi,
	{ resource, titles, lookup }: ManagerProfile,
): LookupOperations {
	/** A result without an external id cannot be added, and is dropped. */
	function mapResults(raw: JsonObject): LookupResult[] {
		const { instanceId, kind, externalId, tmdbId, title, year, poster } = titles.mapTitle(
			api.instanceId,
			raw,
		);
		if (externalId === null) return [];
		const wire = readObject<LookupResultWire>(raw);
		const libraryId = readPositiveNumber(wire.id);
		const remotePoster = readOptionalString(
			wire.remotePoster ?? findImage(raw, "poster")?.remoteUrl,
		);
		return [
			{
				instanceId,
				kind,
				externalId,
				tmdbId,
				title,
				year,
				overview: readString(wire.overview),
				credit: readOptionalString(raw[titles.creditKey]),
				poster: libraryId === null ? remotePoster : poster,
				libraryId,
				addMetadata: {},
			},
		];
	}

	async function lookupTitles(term: string, signal?: AbortSignal): Promise<LookupResult[]> {
		const results = await api.requestObjects(`/${resource}/lookup`, {
			query: { term, language: (await lookup.readLanguageId?.(signal)) ?? undefined },
			timeoutMs: TIMEOUT_MS.search,
			signal,
		});
		return results.flatMap(mapResults);
	}

	return {
		lookupTitles,
		async lookupByExternalId(externalId, signal) {
			const results = await lookupTitles(`${lookup.externalIdPrefix}:${externalId}`, signal);
			return results.find((result) => result.externalId === externalId) ?? null;
		},
		async getAddOptions(signal) {
			const [profiles, rootFolders, fields] = await Promise.all([
				api.requestObjects("/qualityprofile", { signal }),
				api.requestObjects<AddRootFolderWire>("/rootfolder", { signal }),
				lookup.listAddFields(signal),
			]);
			return {
				qualityProfiles: profiles.map(mapNamedOption),
				rootFolders: rootFolders
					.filter((raw) => raw.accessible !== false)
					.map((raw) => ({
						path: readString(raw.path),
						freeBytes: readOptionalNumber(raw.freeSpace),
					})),
				fields,
			};
		},
		async addTitle(result, choices) {
			const languageId = await lookup.readLanguageId?.();
			const json = {
				language: languageId ? { id: languageId } : undefined,
				tags: choices.tagIds,
				qualityProfileId: choices.qualityProfileId,
				rootFolderPath: choices.rootFolderPath,
				monitored: choices.fields.monitor !== "none",
				...lookup.createAddBody(result, choices),
			};
			// The manager queries its metadata service before it answers, so this needs the search timeout.
			const raw = await api.requestObject(`/${resource}`, {
				method: "POST",
				json,
				timeoutMs: TIMEOUT_MS.search,
			});
			return titles.mapTitle(api.instanceId, raw);
		},
	};
}

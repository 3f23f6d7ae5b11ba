/** The query keys of the subtitles domain, after the instance id. */
export type SubtitleResource =
	| ["servedManagers"]
	| [
			"titleSubtitles",
			kind: string,
			titleId: number,
			externalId: string | null,
			fileName: string | null | undefined,
	  ]
	| ["missingSubtitles", kind: string]
	| ["subtitleCandidates", targetKey: string];

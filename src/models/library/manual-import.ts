import type { CoveredPart } from "~/models/queue/queue-item";
import type { NamedOption } from "./title";

export type ImportMatch = {
	titleId: number;
	title: string;
	/** The season number or album id. */
	groupId: number | null;
	/** Episodes or tracks. Empty for a movie. */
	parts: CoveredPart[];
};

/** `definition` is the manager's own object for the quality. Only its client reads it. */
export type ImportQuality = NamedOption & { definition: unknown };

/** A downloaded file and what the manager takes it for. */
export type ImportCandidate = {
	path: string;
	name: string;
	sizeBytes: number;
	quality: ImportQuality | null;
	/** Null when the manager assigns no languages to a file. */
	languages: NamedOption[] | null;
	rejections: string[];
	match: ImportMatch | null;
	/** Fields that the same client needs to import the file. Other code does not read them. */
	importMetadata: Record<string, unknown>;
};

export type ImportOptions = { qualities: ImportQuality[]; languages: NamedOption[] };

export type Correction = Partial<Pick<ImportCandidate, "match" | "quality" | "languages">>;

/** The user's changes to one candidate. */
export type CandidateEdit = { isSelected?: boolean; correction?: Correction };

export type ReviewedCandidate = ImportCandidate & {
	isSelected: boolean;
	/** `rejections` then concern the uncorrected values, and the manager must evaluate it again. */
	isCorrected: boolean;
	/** Another selected file has the same movie, episode or track, and one would overwrite the other. */
	hasConflict: boolean;
};

function listTargetKeys({ match }: ImportCandidate): string[] {
	if (!match) return [];
	const { titleId, parts } = match;
	return parts.length > 0 ? parts.map(({ id }) => `${titleId}/${id}`) : [`${titleId}`];
}

/** A rejected file can be a sample, or worse than the file that it would replace. */
function needsReview({ match, rejections }: ImportCandidate): boolean {
	return match === null || rejections.length > 0;
}

/** The files that need review come first and are not preselected. An edit does not change the order. */
export function reviewCandidates(
	candidates: ImportCandidate[],
	editsByPath: Record<string, CandidateEdit>,
): ReviewedCandidate[] {
	const ordered = [
		...candidates.filter(needsReview),
		...candidates.filter((candidate) => !needsReview(candidate)),
	];
	const edited = ordered.map((candidate) => {
		const { correction, isSelected = !needsReview(candidate) } = editsByPath[candidate.path] ?? {};
		const corrected = { ...candidate, ...correction };
		return {
			...corrected,
			isSelected: isSelected && corrected.match !== null,
			isCorrected: correction !== undefined,
		};
	});
	const targetCounts = new Map<string, number>();
	for (const key of edited.filter(({ isSelected }) => isSelected).flatMap(listTargetKeys))
		targetCounts.set(key, (targetCounts.get(key) ?? 0) + 1);
	return edited.map((candidate) => ({
		...candidate,
		hasConflict:
			candidate.isSelected && listTargetKeys(candidate).some((key) => targetCounts.get(key) !== 1),
	}));
}

import type { ImportCandidate } from "~/models/queue/queue-item";

/** The user's changes to one candidate. */
export type CandidateEdit = Partial<Pick<ImportCandidate, "match">> & { isSelected: boolean };

export type ReviewedCandidate = ImportCandidate & {
	isSelected: boolean;
	/** Another selected file has the same film, episode or track, and one would overwrite the other. */
	hasConflict: boolean;
};

function listTargets({ match }: ImportCandidate): string[] {
	if (!match) return [];
	const { titleId, parts } = match;
	return parts.length > 0 ? parts.map(({ id }) => `${titleId}/${id}`) : [`${titleId}`];
}

/** A rejected file can be a sample, or worse than the file that it would replace. */
function needsReview({ match, rejections }: ImportCandidate): boolean {
	return match === null || rejections.length > 0;
}

/** The files that need review come first and are not preselected. An edit moves no file. */
export function reviewCandidates(
	candidates: ImportCandidate[],
	editsByPath: Record<string, CandidateEdit>,
): ReviewedCandidate[] {
	const ordered = [
		...candidates.filter(needsReview),
		...candidates.filter((candidate) => !needsReview(candidate)),
	];
	const edited = ordered.map((candidate) => {
		const edit = editsByPath[candidate.path];
		const match = edit?.match ?? candidate.match;
		const isSelected = match !== null && (edit?.isSelected ?? !needsReview(candidate));
		// The rejections concern the manager's own match.
		return { ...candidate, match, isSelected, rejections: edit?.match ? [] : candidate.rejections };
	});
	const targetCounts = new Map<string, number>();
	for (const target of edited.filter(({ isSelected }) => isSelected).flatMap(listTargets))
		targetCounts.set(target, (targetCounts.get(target) ?? 0) + 1);
	return edited.map((candidate) => ({
		...candidate,
		hasConflict:
			candidate.isSelected &&
			listTargets(candidate).some((target) => targetCounts.get(target) !== 1),
	}));
}

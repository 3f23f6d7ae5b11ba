/** The consequences of a destructive write. Each write extends it with its own details. */
export type WritePlan = {
	/**
	 * One stable key for each file, or each set of files that the sheet lists as one, that the write
	 * deletes. A plan with any key needs a second confirmation.
	 */
	deletionKeys: string[];
	/** One stable key for each other consequence that the sheet warns of, such as a cross-seed that breaks. */
	warningKeys: string[];
};

/** Whether `current` has a deletion key or a warning key that `confirmed` lacks. */
export function exceedsPlan(current: WritePlan, confirmed: WritePlan): boolean {
	const confirmedDeletions = new Set(confirmed.deletionKeys);
	const confirmedWarnings = new Set(confirmed.warningKeys);
	return (
		current.deletionKeys.some((key) => !confirmedDeletions.has(key)) ||
		current.warningKeys.some((key) => !confirmedWarnings.has(key))
	);
}

import type { HealthIssue } from "./health";
import type { Instance } from "./instance";

export const INDEXER_FAILURE_CHECKS = ["IndexerStatusCheck", "IndexerLongTermStatusCheck"];

type InstanceWarning = { instance: Instance; issue: HealthIssue };

/** The names follow the message's first colon. Prowlarr adds a suffix to the indexers that it syncs. */
function listFailingIndexers({ source, message }: HealthIssue): string[] {
	const namesIndex = message.indexOf(": ");
	if (!INDEXER_FAILURE_CHECKS.includes(source) || namesIndex < 0) return [];
	return message
		.slice(namesIndex + 2)
		.split(", ")
		.map((name) => name.replace(/ \(Prowlarr\)$/, ""));
}

/**
 * Prowlarr and every manager report the same failing indexer. This omits each warning that names only
 * indexers which another one names, and prefers Prowlarr's, where the indexer is fixed.
 */
export function removeRepeatedIndexerWarnings(warnings: InstanceWarning[]): InstanceWarning[] {
	const isFromProwlarr = ({ instance }: InstanceWarning) => instance.type === "prowlarr";
	const reportedNames = new Set<string>();
	const repeatedWarnings = new Set<InstanceWarning>();
	const prowlarrWarnings = warnings.filter(isFromProwlarr);
	const managerWarnings = warnings.filter((warning) => !isFromProwlarr(warning));
	for (const warning of [...prowlarrWarnings, ...managerWarnings]) {
		const names = listFailingIndexers(warning.issue);
		if (names.length > 0 && names.every((name) => reportedNames.has(name)))
			repeatedWarnings.add(warning);
		for (const name of names) reportedNames.add(name);
	}
	return warnings.filter((warning) => !repeatedWarnings.has(warning));
}

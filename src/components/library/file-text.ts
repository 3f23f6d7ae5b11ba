import type { Consequence } from "~/components/consequence-list";
import { t } from "~/i18n";
import { formatBytes, formatReleaseName } from "~/i18n/format";
import { type FileSettings, sumFileSizes } from "~/models/library/library-file";

const MAX_LISTED_NAME_COUNT = 3;

/** One line for each of the first names, and then the number of the others. */
export function joinFirstNames(names: string[]): string {
	const lines = names.slice(0, MAX_LISTED_NAME_COUNT).map(formatReleaseName);
	const count = names.length - lines.length;
	return (count > 0 ? [...lines, t("files.moreNames", { count })] : lines).join("\n");
}

/** `name` is the instance's name. */
export function describeRecycleBin({ recycleBin }: FileSettings, name: string): Consequence {
	if (!recycleBin) return { kind: "warning", title: t("writes.plan.permanentTitle") };
	const count = recycleBin.retentionDays;
	const title = t("files.recycleBin.title", { name });
	return {
		kind: "note",
		title,
		detail: count > 0 ? t("files.recycleBin.retention", { count }) : null,
	};
}

export function describeDeletedFiles(files: { name: string; sizeBytes: number }[]): Consequence {
	const size = formatBytes(sumFileSizes(files));
	return {
		kind: "deletion",
		title: t("files.delete.plan.files", { count: files.length, size }),
		detail: joinFirstNames(files.map(({ name }) => name)),
	};
}

import { t } from "~/i18n";
import { formatCount } from "~/i18n/format";
import { formatTenths } from "~/i18n/format-number";
import type { LibraryFile } from "~/models/library/library-file";

const MAX_LISTED_LANGUAGE_COUNT = 2;

/** Hermes has no `Intl.DisplayNames`, so common ISO 639-2 codes have names in the translations. */
function formatLanguageName(language: string): string {
	const names: Record<string, string> = t("files.languageNames", { returnObjects: true });
	if (Object.hasOwn(names, language)) return names[language] ?? language;
	return language.length <= 3 ? language.toUpperCase() : language;
}

export function formatLanguageNames(languages: string[]): string {
	return [...new Set(languages.map(formatLanguageName))].join(", ");
}

/** "DV HDR10" gives two labels. */
export function listDynamicRanges({ dynamicRange }: LibraryFile): string[] {
	const codes = dynamicRange?.split(" ") ?? [];
	return codes.map((code) => (code === "DV" ? t("files.dolbyVision") : code.replace("Plus", "+")));
}

export function formatAudio({ audioCodec, audioChannels }: LibraryFile): string {
	return [audioCodec, audioChannels && formatTenths(audioChannels)].filter(Boolean).join(" ");
}

export function formatScore(score: number): string {
	return t("title.release.score", { score: `${score > 0 ? "+" : ""}${formatCount(score)}` });
}

/** The labels of a file's card, which summarize its video and audio streams. */
export function listMediaLabels(file: LibraryFile): string[] {
	const { videoCodec, audioLanguages, subtitleLanguages, audioDetails } = file;
	const labels = [
		...listDynamicRanges(file),
		videoCodec,
		formatAudio(file),
		...audioDetails,
		audioLanguages.length > MAX_LISTED_LANGUAGE_COUNT
			? t("files.languageCount", { count: audioLanguages.length })
			: formatLanguageNames(audioLanguages),
		subtitleLanguages.length > 0 && t("files.subtitleCount", { count: subtitleLanguages.length }),
	];
	return labels.filter((label): label is string => Boolean(label));
}

import i18next from "i18next";
import { en } from "../../translations/en";

const FULLWIDTH_OFFSET = 0xfee0;

/** Replaces each ASCII letter outside a `{{placeholder}}` or a `$t(reference)` with its fullwidth form. */
function translateText(text: string): string {
	return text.replace(/\{\{.*?\}\}|\$t\(.*?\)|[a-z]/gi, (match) =>
		match.length === 1 ? String.fromCharCode(match.charCodeAt(0) + FULLWIDTH_OFFSET) : match,
	);
}

/** Afterwards, an ASCII word on screen does not come from translations/. */
export async function selectPseudoLocale(): Promise<void> {
	const translations = JSON.parse(JSON.stringify(en), (_key, value) =>
		typeof value === "string" ? translateText(value) : value,
	);
	i18next.addResourceBundle("en-XA", "translation", translations);
	await i18next.changeLanguage("en-XA");
}

/** Omits the initials that an avatar derives from a name. */
export function listAsciiWords(text: string): string[] {
	return (text.match(/[a-z]{2,}/gi) ?? []).filter((word) => !/^[A-Z]{2}$/.test(word));
}

/** The words that `Intl` writes in a date or a time of the device's locale. */
export function listDateWords(): string[] {
	const dates = Array.from(
		{ length: 84 },
		(_, index) => new Date(2026, index % 12, 1 + (index % 7), index % 24),
	);
	const formats = [
		new Intl.DateTimeFormat(undefined, { dateStyle: "full", timeStyle: "short" }),
		new Intl.DateTimeFormat(undefined, { weekday: "short", month: "short" }),
	];
	return formats.flatMap((format) => dates.flatMap((date) => listAsciiWords(format.format(date))));
}

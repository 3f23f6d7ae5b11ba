import type { DownloadProblemCode } from "~/models/queue/download";

/** The API has no code for the cause of a pause, only a label in each language of SABnzbd's interface. */
const LABEL_PATTERNS: [DownloadProblemCode, RegExp][] = [
	["encrypted", /CR[YI]PT|CRITTO|KRYPT|SALATTU|VERSCHL|VERSLEUT|SZYFR|[ŞŠ][İI]FR|ШИФР|מוצפן|加密/],
	[
		"unwanted_extension",
		/UNWANTED|TOIVOTTU|IND[EÉ]S|NECHT|NEDORIT|NEŽELJ|NIEPOŻ|NO DESEADO|NON DESID|ONGEWENST|[ÖØÜ]NSK|UNERW|STENMEYEN|רצוי|不需要/,
	],
	[
		"duplicate",
		/DUPLI|DUB[BL]|DOUBLON|KAKSOIS|YİNELEN|ДУПЛИКАТ|ПОВТОР|כפול|重复|ALTERNAT|חלופה|备选/,
	],
];

export function findLabelProblem(labels: string[]): DownloadProblemCode | null {
	const match = LABEL_PATTERNS.find(([, pattern]) => labels.some((label) => pattern.test(label)));
	return match?.[0] ?? null;
}

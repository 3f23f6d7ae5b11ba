export const MAX_TERM_LENGTH = 200;

/** Pasted text can have line breaks, repeated spaces and decomposed accents. */
export function normalizeTerm(text: string): string {
	return text.normalize("NFC").replace(/\s+/g, " ").trim();
}

/** Most names match this and need no further step. */
const PLAIN_WORDS = /^[a-z][a-z ]*$/;
const NON_ASCII = /[^ -~]/;
const AND_SYMBOL = / ?& ?| \+ /g;
const ACCENTS_AND_PUNCTUATION = /[\u0300-\u036f'"`´‘’“”«».,:;!?¡¿()[\]/·–—*#_~★☆-]/g;
const WORD_SEPARATORS = /[\s/–—-]+/;
const LEADING_ENGLISH_ARTICLE = /^[ '"‘“«(.…[]*(?:the|an?) /;
const NUMBERS = /\d+/g;
const PADDED_NUMBER_LENGTH = 8;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_EQUIVALENTS: Record<string, string> = {
	ß: "ss",
	æ: "ae",
	œ: "oe",
	ø: "o",
	ł: "l",
	đ: "d",
	ð: "d",
	þ: "th",
	ı: "i",
	ς: "σ",
};
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(LETTER_EQUIVALENTS).join("")}]`, "g");

function decomposeLetters(text: string): string {
	return text
		.normalize("NFKD")
		.replace(UNDECOMPOSED_LETTERS, (letter) => LETTER_EQUIVALENTS[letter] ?? letter);
}

/** `lowerCase` without accents and punctuation, and with "and" for "&". */
function simplifyText(lowerCase: string): string {
	if (PLAIN_WORDS.test(lowerCase)) return lowerCase;
	const decomposed = NON_ASCII.test(lowerCase) ? decomposeLetters(lowerCase) : lowerCase;
	return decomposed.replace(AND_SYMBOL, " and ").replace(ACCENTS_AND_PUNCTUATION, "");
}

export function createSearchKey(text: string): string {
	return simplifyText(text.toLowerCase());
}

/** The distinct words of typed text, in the form of `createSearchKey`. */
export function listSearchWords(text: string): string[] {
	const words = text.split(WORD_SEPARATORS).flatMap((word) => createSearchKey(word).split(" "));
	return [...new Set(words)].filter((word) => word !== "");
}

/**
 * Keys compare as plain strings. The article is removed before the accents, so "À" and "Thé" stay.
 * Numbers are padded with zeros, so 2 sorts before 10.
 */
export function createSortKey(name: string): string {
	const text = name.toLowerCase().replace(LEADING_ENGLISH_ARTICLE, "");
	if (PLAIN_WORDS.test(text)) return text;
	return simplifyText(text)
		.trimStart()
		.replace(NUMBERS, (digits) => digits.padStart(PADDED_NUMBER_LENGTH, "0"));
}

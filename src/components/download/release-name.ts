const ZERO_WIDTH_SPACE = "\u200B";
const LONG_WORD_PATTERN = /\S{25,}/g;

/** Lets a dotted release or file name wrap between its words. For display only, never for copying. */
export function insertLineBreakPoints(name: string): string {
	return name.replace(LONG_WORD_PATTERN, (word) =>
		word.replace(/[._](?=\w{2})/g, `$&${ZERO_WIDTH_SPACE}`),
	);
}

/** Removes the leading words that all of `names` share: "Radarr HD" and "Radarr 4K" become "HD" and "4K". */
export function shortenNames(names: string[]): string[] {
	const wordLists = names.map((name) => name.split(" "));
	const [firstWords = []] = wordLists;
	const differenceIndex = firstWords.findIndex((word, index) =>
		wordLists.some((words) => words[index] !== word),
	);
	const sharedWordCount = differenceIndex === -1 ? firstWords.length : differenceIndex;
	const shortNames = wordLists.map((words) =>
		(words.length > sharedWordCount ? words.slice(sharedWordCount) : words).join(" "),
	);
	return new Set(shortNames).size === names.length ? shortNames : names;
}

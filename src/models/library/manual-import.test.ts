import { type ImportMatch, reviewCandidates } from "./manual-import";

function createMatch(...partIds: number[]) {
	return {
		titleId: 1,
		title: "Overpass",
		groupId: 1,
		parts: partIds.map((id) => ({ id, seasonNumber: 1, episodeNumber: id, title: null })),
	};
}

function createCandidate(path: string, match: ImportMatch | null, rejections: string[] = []) {
	return {
		path,
		name: path,
		sizeBytes: 1,
		quality: null,
		languages: null,
		rejections,
		match,
		importMetadata: {},
	};
}

test("lists unmatched and rejected files first and does not preselect them", () => {
	const candidates = [
		createCandidate("matched", createMatch(1)),
		createCandidate("unmatched", null),
		createCandidate("sample", createMatch(1), ["Sample"]),
	];
	expect(reviewCandidates(candidates, {})).toMatchObject([
		{ path: "unmatched", isSelected: false },
		{ path: "sample", isSelected: false },
		{ path: "matched", isSelected: true, hasConflict: false },
	]);
});

test("a corrected match replaces the manager's match and needs a new evaluation", () => {
	const match = createMatch(2);
	const candidate = createCandidate("file", null, ["Unknown series"]);
	expect(
		reviewCandidates([candidate], { file: { correction: { match }, isSelected: true } }),
	).toMatchObject([{ match, isSelected: true, isCorrected: true }]);
});

test("an unmatched file cannot be selected", () => {
	const [candidate] = reviewCandidates([createCandidate("file", null)], {
		file: { isSelected: true },
	});
	expect(candidate?.isSelected).toBe(false);
});

test.each([
	["movie", createMatch(), createMatch(), true],
	["episode", createMatch(1, 2), createMatch(2), true],
	["series only", createMatch(1), createMatch(2), false],
])("two selected files that share a %s", (_name, first, second, hasConflict) => {
	const candidates = [createCandidate("first", first), createCandidate("second", second)];
	expect(reviewCandidates(candidates, {})).toMatchObject([{ hasConflict }, { hasConflict }]);
});

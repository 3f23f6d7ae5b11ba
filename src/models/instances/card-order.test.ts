import { moveId, sortByIds } from "./card-order";

test("an instance that was added after the arrangement comes last", () => {
	expect(sortByIds(["a", "new", "b"], ["b", "deleted", "a"], (id) => id)).toEqual([
		"b",
		"a",
		"new",
	]);
});

test.each([
	[-1, ["b", "a", "c"]],
	[1, ["a", "c", "b"]],
])("moves an id by %i", (offset, expected) => {
	expect(moveId(["a", "b", "c"], "b", offset)).toEqual(expected);
});

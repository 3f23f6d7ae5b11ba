import { listShapeDifferences } from "./shape-differences";

test("reports a nested field that one item lacks", () => {
	const actual = { items: [{ file: { size: 1 } }, { file: {} }] };
	const expected = { items: [{ file: { size: 2 } }, { file: null }] };

	expect(listShapeDifferences([actual], [expected])).toEqual(["data.items[].file.size is missing"]);
});

test("reports an absent field whose expected value is null", () => {
	expect(listShapeDifferences([{}], [{ rating: null }])).toEqual(["data.rating is missing"]);
});

test("reports a value of another type", () => {
	expect(listShapeDifferences([[]], [{}])).toEqual(["data is of type array, not object"]);
});

test("accepts the absence of a field that only some expected items have", () => {
	expect(listShapeDifferences([[{ id: 1 }]], [[{ id: 1, season: 2 }, { id: 2 }]])).toEqual([]);
});

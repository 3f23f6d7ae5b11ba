import { isObject } from "~/api/http/decode";

function getTypeName(value: unknown): string {
	return Array.isArray(value) ? "array" : typeof value;
}

/**
 * Compares the values that two data sets hold at `path`, and below it. It reports each field that every
 * object of `expectedValues` has and an object of `actualValues` lacks, and each value of another type.
 * The fields of a union's single variant are therefore not required.
 */
export function listShapeDifferences(
	actualValues: unknown[],
	expectedValues: unknown[],
	path = "data",
): string[] {
	const actual = actualValues.filter((value) => value != null);
	const expected = expectedValues.filter((value) => value != null);
	if (actual.length === 0 || expected.length === 0) return [];
	const expectedTypes = new Set(expected.map(getTypeName));
	const otherType = actual.map(getTypeName).find((type) => !expectedTypes.has(type));
	if (otherType) return [`${path} is of type ${otherType}, not ${[...expectedTypes]}`];
	if (expectedTypes.has("array"))
		return listShapeDifferences(actual.flat(), expected.flat(), `${path}[]`);

	const actualObjects = actual.filter(isObject);
	const expectedObjects = expected.filter(isObject);
	return [...new Set(expectedObjects.flatMap(Object.keys))].flatMap((field) => {
		const actualFields = actualObjects.map((object) => object[field]);
		const expectedFields = expectedObjects.map((object) => object[field]);
		if (actualFields.includes(undefined) && !expectedFields.includes(undefined))
			return [`${path}.${field} is missing`];
		return listShapeDifferences(actualFields, expectedFields, `${path}.${field}`);
	});
}

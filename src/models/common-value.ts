/** The one value that all of `values` have. Undefined when they differ, and for an empty array. */
export function getCommonValue<Value>(values: Value[]): Value | undefined {
	return new Set(values).size === 1 ? values[0] : undefined;
}

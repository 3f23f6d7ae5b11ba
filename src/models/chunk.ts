/** Splits `values` into consecutive arrays of at most `maxLength` values. */
export function splitIntoChunks<Value>(values: readonly Value[], maxLength: number): Value[][] {
	const chunks: Value[][] = [];
	for (let index = 0; index < values.length; index += maxLength)
		chunks.push(values.slice(index, index + maxLength));
	return chunks;
}

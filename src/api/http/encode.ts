type ParameterValue = string | number | boolean | null | undefined;

/** An array repeats its key. Null and undefined values are omitted. */
export type RequestParameters = Record<string, ParameterValue | readonly ParameterValue[]>;

/** Encodes a query string or form body. A space becomes `%20`, which every service accepts. */
export function encodeParameters(parameters: RequestParameters): string {
	return Object.entries(parameters)
		.flatMap(([name, values]) =>
			[values]
				.flat()
				.filter((value) => value !== null && value !== undefined)
				.map((value) => `${encodeURIComponent(name)}=${encodeURIComponent(String(value))}`),
		)
		.join("&");
}

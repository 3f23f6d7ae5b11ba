/** Compares dotted versions numerically, component by component. An absent component counts as 0. */
export function isVersionAtLeast(version: string, minimum: string): boolean {
	const components = version.split(".");
	for (const [index, minimumComponent] of minimum.split(".").entries()) {
		const difference =
			(Number.parseInt(components[index] ?? "", 10) || 0) - Number(minimumComponent);
		if (difference !== 0) return difference > 0;
	}
	return true;
}

import { isVersionAtLeast } from "./version";

test.each([
	["4.0.1", "4.0.1", true],
	["4.0.20.3012", "4.0.9", true],
	["10.0.0", "5.3.1", true],
	["4.0.0.748", "4.0.1", false],
	["3.9.9", "4.0.1", false],
	["4", "4.0.1", false],
	["", "4.0.1", false],
])("version %j is at least %s: %s", (version, minimum, expected) => {
	expect(isVersionAtLeast(version, minimum)).toBe(expected);
});

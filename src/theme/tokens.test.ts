import { THEMES } from "./tokens";

test("no colour of one theme equals another token's colour in the other theme", () => {
	const collisions = Object.entries(THEMES.dark.colors).flatMap(([darkToken, darkValue]) =>
		Object.entries(THEMES.light.colors)
			.filter(([lightToken, lightValue]) => lightToken !== darkToken && lightValue === darkValue)
			.map(([lightToken]) => `dark.${darkToken} = light.${lightToken}`),
	);

	expect(collisions).toEqual([]);
});

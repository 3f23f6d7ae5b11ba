/** The sky runs from `zenith` to `horizon`; `light` colours the sun and the lettering. */
export type Palette = {
	zenith: string;
	horizon: string;
	land: string;
	dark: string;
	light: string;
};

function createPalette(colors: string): Palette {
	const [zenith = "", horizon = "", land = "", dark = "", light = ""] = colors.split(" ");
	return { zenith, horizon, land, dark, light };
}

export const PALETTES = {
	violet: createPalette("#7c4dff #3b1f8f #2a1a6b #120b30 #ff8fd0"),
	magenta: createPalette("#e5409b #6a2079 #43186b #1a0f40 #8ff3ff"),
	pine: createPalette("#2f8f76 #a9dcae #2c7058 #0d2b24 #f4f8e4"),
	slate: createPalette("#3e5a86 #a9c3e2 #3c5278 #141f36 #fdf6e0"),
	abyss: createPalette("#061a3a #12689b #0d4a7a #04142b #9ff0e6"),
	sand: createPalette("#d98a4a #f8dfae #c0703c #46220f #fff6df"),
	cobalt: createPalette("#14207a #4f8bf0 #2340a8 #0a1040 #ffe2a0"),
	apricot: createPalette("#ee7f5b #ffd3a0 #2f8585 #0d3a42 #fff3dc"),
	dusk: createPalette("#33306e #f29a76 #694073 #1d1533 #ffe6bd"),
	plum: createPalette("#2b1454 #b45cb0 #5e2a80 #190a30 #ffd9ec"),
	wheat: createPalette("#4f9fb0 #f6e6b0 #c79532 #3f2c0d #fffbe8"),
	coral: createPalette("#ff6f61 #ffc08a #c9475b #4a1230 #fff2dd"),
	ice: createPalette("#4d8fd0 #e0f1fb #6c9cc8 #16304f #ffffff"),
	ember: createPalette("#d63c26 #f58a3a #80211a #260b0a #ffd166"),
	gold: createPalette("#c9a023 #6f5a1a #6b5416 #1c1a12 #fdf0bd"),
	lagoon: createPalette("#17a9c6 #9be8e0 #137aa0 #0a3557 #ffe7a8"),
	rust: createPalette("#d9692a #f7bd78 #96451c #3a180b #fff0cd"),
	rose: createPalette("#f2647c #b83558 #a02c4e #4f1026 #ffe4d9"),
} satisfies Record<string, Palette>;

export type PaletteName = keyof typeof PALETTES;

import type { PaletteName } from "./palettes";
import type { SceneName } from "./scenes";

type ArtworkStyle = `${SceneName}/${PaletteName}`;

/** `credit` is the network, studio, origin or author. A null `style` means that it has no artwork. */
export type CuratedTitle = readonly [
	title: string,
	year: number,
	genres: string,
	credit: string,
	style: ArtworkStyle | null,
	overview: string,
];

export type CuratedTitles = { library: CuratedTitle[]; external: CuratedTitle[] };

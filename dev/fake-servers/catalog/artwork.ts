import { createRequire } from "node:module";
import { join } from "node:path";
import { Hono } from "hono";
import type { FakeContext } from "../fake-service";
import { CURATED_TITLES } from "./catalog";
import { FOUR_K_ONLY_MOVIES } from "./curated-movies";
import { PALETTES, type PaletteName } from "./palettes";
import { pickInteger, pickItem } from "./random";
import { type Canvas, SCENE_HEIGHT, SCENES, type SceneName } from "./scenes";

type ArtworkShape = "poster" | "cover" | "backdrop";

const SCENE_WIDTHS: Record<ArtworkShape, number> = { poster: 400, cover: 600, backdrop: 1066 };
const FONT_MODULE = "@expo-google-fonts/rubik/600SemiBold/Rubik_600SemiBold.ttf";
const LETTER_WIDTH_EM = 0.78;

const CURATED_STYLES = new Map(
	Object.values(CURATED_TITLES)
		.flatMap(({ library, external }) => [...library, ...external])
		.concat(FOUR_K_ONLY_MOVIES)
		.map(([title, , , , style]) => [title, style]),
);

const renderedImages = new Map<string, Promise<Uint8Array<ArrayBuffer>>>();

function getStyle(title: string): [SceneName, PaletteName] {
	const style = CURATED_STYLES.get(title)?.split("/") ?? [
		pickItem(`${title}/scene`, Object.keys(SCENES)),
		pickItem(`${title}/palette`, Object.keys(PALETTES)),
	];
	return style as [SceneName, PaletteName];
}

function wrapWords(text: string, maxLength: number): string[] {
	const lines: string[] = [];
	for (const word of text.split(" ")) {
		const extendedLine = `${lines.at(-1)} ${word}`;
		if (lines.length > 0 && extendedLine.length <= maxLength)
			lines[lines.length - 1] = extendedLine;
		else lines.push(word);
	}
	return lines;
}

function drawLettering(title: string, { width, light }: Canvas): string {
	// Rubik has no CJK glyphs.
	if (/[\u3000-\u9fff]/.test(title)) return "";
	const lines = wrapWords(title.toUpperCase(), title.length > 40 ? 24 : 13);
	const longestLength = Math.max(...lines.map((line) => line.length));
	const fontSize = Math.min(width / 9.5, (width * 0.86) / (longestLength * LETTER_WIDTH_EM));
	return lines
		.map((line, index) => {
			const y = SCENE_HEIGHT - 48 - (lines.length - 1 - index) * fontSize * 1.18;
			const text = line.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
			return `<text x="${width / 2}" y="${y}" font-size="${fontSize}" letter-spacing="${fontSize * 0.1}" text-anchor="middle" fill="${light}">${text}</text>`;
		})
		.join("");
}

function drawArtwork(title: string, shape: ArtworkShape): string {
	const [scene, palette] = getStyle(title);
	const width = SCENE_WIDTHS[shape];
	const canvas: Canvas = {
		...PALETTES[palette],
		width,
		pickNumber: (key, min, max) => pickInteger(`${title}/${key}`, min, max),
	};
	const { zenith, horizon, dark, light } = canvas;
	return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${SCENE_HEIGHT}" font-family="Rubik">
		<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${zenith}"/><stop offset=".62" stop-color="${horizon}"/></linearGradient>
		<linearGradient id="shade" x2="0" y2="1"><stop offset=".55" stop-color="${dark}" stop-opacity="0"/><stop offset=".9" stop-color="${dark}" stop-opacity=".92"/></linearGradient>
		<radialGradient id="glow"><stop stop-color="${light}" stop-opacity=".55"/><stop offset="1" stop-color="${light}" stop-opacity="0"/></radialGradient>
		<rect width="100%" height="100%" fill="url(#sky)"/>${SCENES[scene](canvas)}
		<rect width="100%" height="100%" fill="url(#shade)"/>${shape === "backdrop" ? "" : drawLettering(title, canvas)}
	</svg>`;
}

async function renderArtwork(title: string, shape: ArtworkShape): Promise<Uint8Array<ArrayBuffer>> {
	// Loaded on first use, because most tests request no image.
	const requireModule = createRequire(join(process.cwd(), "package.json"));
	const { renderAsync } = requireModule("@resvg/resvg-js") as typeof import("@resvg/resvg-js");
	const image = await renderAsync(drawArtwork(title, shape), {
		font: { loadSystemFonts: false, fontFiles: [requireModule.resolve(FONT_MODULE)] },
	});
	return new Uint8Array(image.asPng());
}

/** A PNG response for any `title`. Each image is rendered once per process. */
export async function createArtworkResponse(title: string, shape: ArtworkShape): Promise<Response> {
	const key = `${shape}/${title}`;
	const image = renderedImages.get(key) ?? renderArtwork(title, shape);
	renderedImages.set(key, image);
	return new Response(await image, {
		headers: {
			"Content-Type": "image/png",
			"Cache-Control": "max-age=86400",
			"Access-Control-Allow-Origin": "*",
		},
	});
}

/** Stands in for the third-party image hosts. A fake that uses `getArtworkUrl` mounts it at its root. */
export function createArtworkRoutes(): Hono {
	return new Hono().get("/artwork/:shape/:title", ({ req }) =>
		createArtworkResponse(req.param("title"), req.param("shape") as ArtworkShape),
	);
}

/** An absolute URL on the proxy that needs no key. */
export function getArtworkUrl(context: FakeContext, title: string, shape: ArtworkShape): string {
	return `${context.getUrl(context.name)}/artwork/${shape}/${encodeURIComponent(title)}`;
}

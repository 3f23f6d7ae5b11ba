import type { Palette } from "./palettes";

/** Every scene is 600 units high; only its width varies. */
export const SCENE_HEIGHT = 600;

export type Canvas = Palette & {
	width: number;
	/** A stable value from `min` to `max` for the element named `key`. */
	pickNumber(key: string, min: number, max: number): number;
};

function repeatShape(count: number, drawShape: (index: number) => string): string {
	return Array.from({ length: Math.ceil(count) }, (_, index) => drawShape(index)).join("");
}

function drawSun({ light }: Canvas, x: number, y: number, radius: number): string {
	return `<circle cx="${x}" cy="${y}" r="${radius * 2.6}" fill="url(#glow)"/><circle cx="${x}" cy="${y}" r="${radius}" fill="${light}"/>`;
}

function drawStars({ width, pickNumber }: Canvas, maxY: number): string {
	return repeatShape(
		width / 8,
		(index) =>
			`<circle cx="${pickNumber(`star-x${index}`, 0, width)}" cy="${pickNumber(`star-y${index}`, 0, maxY)}" r="${pickNumber(`star-r${index}`, 5, 16) / 10}" fill="#fff" opacity="${pickNumber(`star-o${index}`, 25, 85) / 100}"/>`,
	);
}

/** Draws `count` silhouettes from back to front, each darker than the previous one. */
function drawLayers(canvas: Canvas, count: number, getPath: (layer: number) => string): string {
	return repeatShape(count, (layer) => {
		const path = getPath(layer);
		return `<path d="${path}" fill="${canvas.land}" opacity="${layer === 0 ? 0.6 : 1}"/><path d="${path}" fill="${canvas.dark}" opacity="${layer / count}"/>`;
	});
}

function getRidgePath(width: number, step: number, getY: (index: number) => number): string {
	const points = repeatShape(width / step + 1, (index) => `L${index * step} ${getY(index)}`);
	return `M0 ${SCENE_HEIGHT}${points}V${SCENE_HEIGHT}Z`;
}

function drawSwells(canvas: Canvas, top: number, amplitude: number, wavelength: number): string {
	return drawLayers(canvas, 5, (layer) => {
		const phase = canvas.pickNumber(`phase${layer}`, 0, 60) / 10;
		const getY = (index: number) =>
			top + layer * 36 + amplitude * Math.sin(phase + (index * 5 * 2 * Math.PI) / wavelength);
		return getRidgePath(canvas.width, 5, getY);
	});
}

function drawPeaks(canvas: Canvas, top: number, layerCount: number, height: number): string {
	return drawLayers(canvas, layerCount, (layer) =>
		getRidgePath(canvas.width, 95 - layer * 14, (index) => {
			const rise =
				(index + layer) % 2 ? canvas.pickNumber(`peak${layer}/${index}`, 45, 100) / 100 : 0;
			return top + layer * 52 - (rise * height) / (1 + layer * 0.45);
		}),
	);
}

function drawSkyline(canvas: Canvas): string {
	const { width, pickNumber, light, land, dark } = canvas;
	const drawRow = (row: string, step: number, minY: number, fill: string) =>
		repeatShape(width / step, (index) => {
			const top = pickNumber(`${row}${index}`, minY, minY + 130);
			const windows = repeatShape(21, (cell) =>
				pickNumber(`${row}${index}/${cell}`, 0, 4) === 0
					? `<rect x="${index * step + 8 + (cell % 3) * (step / 4)}" y="${top + 12 + Math.floor(cell / 3) * 16}" width="4" height="7" fill="${light}" opacity=".6"/>`
					: "",
			);
			return `<rect x="${index * step}" y="${top}" width="${step - 3}" height="400" fill="${fill}"/>${windows}`;
		});
	return `${drawStars(canvas, 280)}<circle cx="${width / 2}" cy="210" r="230" fill="url(#glow)" opacity=".7"/><circle cx="${width / 2}" cy="210" r="112" fill="none" stroke="${light}" stroke-width="7"/>${drawRow("back", 40, 250, land)}${drawRow("front", 58, 300, dark)}`;
}

function drawLighthouse(canvas: Canvas): string {
	const { width, light, dark } = canvas;
	const x = width * 0.4;
	return `${drawStars(canvas, 220)}<path d="M${x} 152L${width} 50V250Z" fill="${light}" opacity=".35"/><path d="M${x} 152L0 120V185Z" fill="${light}" opacity=".15"/>${drawSun(canvas, x, 152, 17)}<path d="M${x - 26} 134L${x} 108L${x + 26} 134ZM${x - 30} 170h60v10h-9L${x + 40} 450h-80L${x - 21} 180h-9Z" fill="${dark}"/><path d="M${x - 25} 236h50l2.5 34h-55ZM${x - 30} 308h60l2.5 34h-65Z" fill="${light}" opacity=".8"/>${drawSwells(canvas, 405, 9, 150)}`;
}

function drawForest(canvas: Canvas): string {
	const trees = drawLayers(canvas, 4, (layer) => {
		const step = 30 + layer * 15;
		const base = 350 + layer * 52;
		const row = repeatShape(canvas.width / step + 1, (index) => {
			const height = canvas.pickNumber(`tree${layer}/${index}`, 70, 125) + layer * 12;
			return repeatShape(3, (tier) => {
				const halfWidth = step * (0.3 + tier * 0.17);
				const bottom = base - height * (0.54 - tier * 0.27);
				return `M${index * step} ${bottom - height * 0.46}L${index * step + halfWidth} ${bottom + 1}h${-2 * halfWidth}Z`;
			});
		});
		return `${row}M0 ${base}H${canvas.width}V${SCENE_HEIGHT}H0Z`;
	});
	return drawStars(canvas, 200) + drawSun(canvas, canvas.width * 0.34, 150, 46) + trees;
}

function drawPlanet(canvas: Canvas): string {
	const { width, light, land, dark } = canvas;
	const ring = `fill="none" stroke="${light}" stroke-width="9" opacity=".85"`;
	return `${drawStars(canvas, 480)}<g transform="translate(${width / 2} 225) rotate(${canvas.pickNumber("tilt", -28, -12)})"><circle r="240" fill="url(#glow)" opacity=".6"/><path d="M-172 0A172 40 0 0 1 172 0" ${ring}/><circle r="100" fill="${land}"/><circle r="100" fill="${light}" opacity=".55"/><path d="M0 -100A100 100 0 0 1 0 100A135 135 0 0 0 0 -100" fill="${dark}" opacity=".45"/><path d="M-172 0A172 40 0 0 0 172 0" ${ring}/></g><ellipse cx="${width / 2}" cy="690" rx="${width}" ry="250" fill="${dark}"/>`;
}

function drawArches({ width, light, land, dark, ...canvas }: Canvas): string {
	const drawArch = (radius: number, paint: string) =>
		`<path d="M${width / 2 - radius} 440V230a${radius} ${radius} 0 0 1 ${radius * 2} 0V440Z" ${paint}/>`;
	const arches = repeatShape(4, (index) =>
		drawArch(
			170 - index * 34,
			`fill="${index < 2 ? land : light}" opacity="${0.4 + index * 0.15}"`,
		),
	);
	const x = width / 2 + canvas.pickNumber("person", -18, 18);
	return `${arches}<rect y="440" width="${width}" height="160" fill="${dark}"/><path d="M${width / 2 - 68} 440h136l90 160h-316Z" fill="${light}" opacity=".2"/><circle cx="${x}" cy="366" r="9" fill="${dark}"/><path d="M${x - 8} 378h16l7 42h-9v21h-12v-21h-9Z" fill="${dark}"/>`;
}

function drawRoad(canvas: Canvas): string {
	const { width, light, land, dark } = canvas;
	const x = width / 2;
	const dashes = repeatShape(
		4,
		(index) =>
			`<rect x="${x - 1 - index * 0.7}" y="${338 + index * index * 7 + index * 12}" width="${2 + index * 1.4}" height="${7 + index * 7}" fill="${light}"/>`,
	);
	return `${drawStars(canvas, 170)}${drawSun(canvas, x, 250, 92)}${drawPeaks(canvas, 332, 1, 70)}<rect y="330" width="${width}" height="270" fill="${land}"/><path d="M${x - 6} 330h12L${x + 250} 600h-500Z" fill="${dark}"/>${dashes}`;
}

function drawFields(canvas: Canvas): string {
	const x = canvas.width * 0.64;
	const crown = repeatShape(
		5,
		(index) =>
			`<circle cx="${x + 30 * Math.cos(index * 1.26)}" cy="${272 + 22 * Math.sin(index * 1.26)}" r="31"/>`,
	);
	return `${drawSun(canvas, canvas.width * 0.28, 160, 44)}<g fill="${canvas.dark}">${crown}<rect x="${x - 5}" y="280" width="10" height="140"/></g>${drawSwells(canvas, 345, 20, 620)}`;
}

function drawRings({ width, light, dark }: Canvas): string {
	const rings = repeatShape(
		5,
		(index) =>
			`<circle cx="${width / 2}" cy="235" r="${176 - index * 34}" fill="${index % 2 ? dark : light}" opacity="${0.28 + index * 0.17}"/>`,
	);
	return `<circle cx="${width / 2}" cy="235" r="300" fill="url(#glow)" opacity=".4"/>${rings}`;
}

export const SCENES = {
	waves: (canvas) => drawSun(canvas, canvas.width / 2, 255, 92) + drawSwells(canvas, 315, 12, 260),
	mountains: (canvas) =>
		drawSun(canvas, canvas.width * 0.72, 135, 42) + drawPeaks(canvas, 350, 4, 170),
	dunes: (canvas) =>
		drawSun(canvas, canvas.width * 0.36, 200, 64) + drawSwells(canvas, 320, 38, 520),
	skyline: drawSkyline,
	lighthouse: drawLighthouse,
	forest: drawForest,
	planet: drawPlanet,
	arches: drawArches,
	road: drawRoad,
	fields: drawFields,
	rings: drawRings,
} satisfies Record<string, (canvas: Canvas) => string>;

export type SceneName = keyof typeof SCENES;

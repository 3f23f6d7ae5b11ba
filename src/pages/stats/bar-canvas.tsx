import { Canvas, Rect, RoundedRect } from "@shopify/react-native-skia";

const BAR_WIDTH_RATIO = 0.68;
const MIN_BAR_HEIGHT = 2;
const DIMMED_OPACITY = 0.35;

export type BarCanvasProps = {
	width: number;
	height: number;
	values: number[];
	/** Ascending values of the grid lines. The last one is at the top edge. */
	ticks: number[];
	selectedIndex: number | null;
	barColor: string;
	gridColor: string;
};

/** The only module that imports Skia, which the web build downloads on first use. */
export function BarCanvas({
	width,
	height,
	values,
	ticks,
	selectedIndex,
	barColor,
	gridColor,
}: BarCanvasProps) {
	const maximum = ticks.at(-1) ?? 1;
	const columnWidth = width / values.length;
	const barWidth = columnWidth * BAR_WIDTH_RATIO;
	const bars = values.map((value, index) => {
		const barHeight = Math.max(MIN_BAR_HEIGHT, (value / maximum) * height);
		return {
			x: (index + 0.5) * columnWidth - barWidth / 2,
			y: height - barHeight,
			height: barHeight,
			color: value === 0 ? gridColor : barColor,
			opacity: selectedIndex === null || selectedIndex === index ? 1 : DIMMED_OPACITY,
		};
	});
	return (
		<Canvas style={{ width, height }}>
			{ticks.map((tick) => (
				<Rect
					key={tick}
					x={0}
					y={(1 - tick / maximum) * (height - 1)}
					width={width}
					height={1}
					color={gridColor}
				/>
			))}
			{bars.map((bar) => (
				<RoundedRect key={bar.x} {...bar} width={barWidth} r={Math.min(3, barWidth / 2)} />
			))}
		</Canvas>
	);
}

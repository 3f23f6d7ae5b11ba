import { useId } from "react";
import Svg, { Defs, LinearGradient, Path, Stop } from "react-native-svg";
import { useUnistyles } from "react-native-unistyles";

const WIDTH = 120;
const HEIGHT = 48;
const PADDING = 3;

/** The scale starts at this share of the lowest value, so that a steady speed still shows its variation. */
const FLOOR_RATIO = 0.5;

function createLinePath(values: number[]): string {
	const floor = Math.min(...values) * FLOOR_RATIO;
	const range = Math.max(...values) - floor || 1;
	const step = WIDTH / (values.length - 1);
	const points = values.map((value, index) => {
		const y = HEIGHT - PADDING - ((value - floor) / range) * (HEIGHT - 2 * PADDING);
		return `${index * step} ${y}`;
	});
	return `M${points.join("L")}`;
}

/** Decorative. It fills the width of its parent, and a single value gives a level line. */
export function Sparkline({ values, height = HEIGHT }: { values: number[]; height?: number }) {
	const color = useUnistyles().theme.colors.progress;
	const gradientId = useId().replace(/\W/g, "");
	const linePath = createLinePath(values.length > 1 ? values : [values[0] ?? 0, values[0] ?? 0]);
	return (
		<Svg
			aria-hidden
			width="100%"
			height={height}
			viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
			preserveAspectRatio="none"
		>
			<Defs>
				<LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
					<Stop offset="0" stopColor={color} stopOpacity={0.36} />
					<Stop offset="1" stopColor={color} stopOpacity={0} />
				</LinearGradient>
			</Defs>
			<Path d={`${linePath}V${HEIGHT}H0Z`} fill={`url(#${gradientId})`} />
			<Path
				d={linePath}
				fill="none"
				stroke={color}
				strokeWidth={2}
				strokeLinejoin="round"
				vectorEffect="non-scaling-stroke"
			/>
		</Svg>
	);
}

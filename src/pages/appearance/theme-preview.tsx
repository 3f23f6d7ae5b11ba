import Svg, { Circle, G, Rect } from "react-native-svg";
import type { ThemePreference } from "~/state/appearance";
import { THEMES } from "~/theme/tokens";

const WIDTH = 100;
const HEIGHT = 150;
const CARD_POSITIONS = [
	[10, 66],
	[53, 66],
	[10, 104],
	[53, 104],
] as const;

function Miniature({ theme, x, width }: { theme: "light" | "dark"; x: number; width: number }) {
	const { colors } = THEMES[theme];
	// Each column of cards lies in one half, so a half is drawn without clipping.
	const cards = CARD_POSITIONS.filter(([cardX]) => cardX >= x && cardX < x + width);
	return (
		<G>
			<Rect x={x} width={width} height={HEIGHT} fill={colors.background} />
			{x === 0 && <Rect x={10} y={14} width={34} height={7} rx={3.5} fill={colors.primary} />}
			<Rect
				x={Math.max(x, 10)}
				y={30}
				width={Math.min(x + width, 90) - Math.max(x, 10)}
				height={30}
				rx={6}
				fill={colors.surface}
			/>
			{x === 0 && <Rect x={16} y={43} width={28} height={4} rx={2} fill={colors.progress} />}
			{cards.map(([cardX, cardY]) => (
				<G key={`${cardX}-${cardY}`}>
					<Rect x={cardX} y={cardY} width={37} height={32} rx={6} fill={colors.surface} />
					<Rect x={cardX + 6} y={cardY + 19} width={16} height={6} rx={3} fill={colors.secondary} />
					<Circle cx={cardX + 29} cy={cardY + 8} r={2} fill={colors.success} />
				</G>
			))}
		</G>
	);
}

/** A miniature of the dashboard. The system preference shows one half in each theme. */
export function ThemePreview({ preference }: { preference: ThemePreference }) {
	return (
		<Svg
			aria-hidden
			width="100%"
			height="100%"
			viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
			preserveAspectRatio="xMidYMid slice"
		>
			<Miniature theme={preference === "dark" ? "dark" : "light"} x={0} width={WIDTH} />
			{preference === "system" && <Miniature theme="dark" x={WIDTH / 2} width={WIDTH / 2} />}
		</Svg>
	);
}

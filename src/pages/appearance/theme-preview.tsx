import { useId } from "react";
import Svg, { Circle, ClipPath, Defs, G, Rect } from "react-native-svg";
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

function Miniature({ theme }: { theme: keyof typeof THEMES }) {
	const { colors } = THEMES[theme];
	return (
		<G>
			<Rect width={WIDTH} height={HEIGHT} fill={colors.background} />
			<Rect x={10} y={14} width={34} height={7} rx={3.5} fill={colors.primary} />
			<Rect x={10} y={30} width={80} height={30} rx={6} fill={colors.surface} />
			<Rect x={16} y={43} width={52} height={4} rx={2} fill={colors.progress} />
			{CARD_POSITIONS.map(([cardX, cardY]) => (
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
	const clipId = useId().replace(/\W/g, "");
	return (
		<Svg
			aria-hidden
			width="100%"
			height="100%"
			viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
			preserveAspectRatio="xMidYMid slice"
		>
			<Defs>
				<ClipPath id={clipId}>
					<Rect x={WIDTH / 2} width={WIDTH / 2} height={HEIGHT} />
				</ClipPath>
			</Defs>
			<Miniature theme={preference === "dark" ? "dark" : "light"} />
			{preference === "system" && (
				<G clipPath={`url(#${clipId})`}>
					<Miniature theme="dark" />
				</G>
			)}
		</Svg>
	);
}

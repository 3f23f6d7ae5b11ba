import Svg, { Circle, Rect } from "react-native-svg";
import { useUnistyles } from "react-native-unistyles";

export function Logo({ size }: { size: number }) {
	const { colors } = useUnistyles().theme;
	return (
		<Svg aria-hidden width={size} height={size} viewBox="0 0 54 54">
			<Rect y={3} width={36} height={12} rx={6} fill={colors.primary} />
			<Circle cx={48} cy={9} r={6} fill={colors.success} />
			<Rect y={21} width={54} height={12} rx={6} fill={colors.primary} opacity={0.7} />
			<Rect y={39} width={54} height={12} rx={6} fill={colors.primary} opacity={0.4} />
		</Svg>
	);
}

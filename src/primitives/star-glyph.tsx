import type { IconProps } from "iconsax-react-nativejs";
import Svg, { Polygon } from "react-native-svg";

const POINTS = "12,3.5 14.8,8.9 20.6,9.8 16.4,14.1 17.3,20 12,17.3 6.7,20 7.6,14.1 3.4,9.8 9.2,8.9";

/** A filled star. Iconsax's filled star has a line through it. */
export function StarGlyph({ size, color }: IconProps) {
	return (
		<Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
			<Polygon
				points={POINTS}
				fill={color}
				stroke={color}
				strokeWidth={2.5}
				strokeLinejoin="round"
			/>
		</Svg>
	);
}

import type { Icon as IconGlyph } from "iconsax-react-nativejs";
import { useUnistyles } from "react-native-unistyles";
import type { ContentColor } from "~/theme/tokens";

export type { IconGlyph };

type IconProps = { glyph: IconGlyph; size?: number; color?: ContentColor; isBold?: boolean };

/** Decorative: the control or text beside it carries the label. */
export function Icon({ glyph: Glyph, size = 20, color = "primary", isBold = false }: IconProps) {
	const { theme } = useUnistyles();
	return (
		<Glyph
			aria-hidden
			size={size}
			color={theme.colors[color]}
			variant={isBold ? "Bold" : "Linear"}
			style={{ flexShrink: 0 }}
		/>
	);
}

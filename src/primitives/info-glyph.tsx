import type { IconProps } from "iconsax-react-nativejs";
import InfoCircle from "iconsax-react-nativejs/dist/esm/InfoCircle";
import { View } from "react-native";

/** Iconsax draws its information icon as "!", which reads as a warning. Rotated, it is an "i". */
export function InfoGlyph(props: IconProps) {
	return (
		<View style={{ transform: [{ rotate: "180deg" }] }}>
			<InfoCircle {...props} />
		</View>
	);
}

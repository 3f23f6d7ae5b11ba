import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

/** The first child of a row whose detail is open beside the list. `overhang` extends it sideways. */
export function OpenRowHighlight({ overhang = 8 }: { overhang?: number }) {
	return <View testID="open-row" style={styles.highlight(overhang)} />;
}

const styles = StyleSheet.create((theme) => ({
	highlight: (overhang: number) => ({
		position: "absolute",
		top: 0,
		bottom: 0,
		left: -overhang,
		right: -overhang,
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.fill,
		pointerEvents: "none",
	}),
}));

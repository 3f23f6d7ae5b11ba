import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { MIN_TARGET_SIZE } from "~/theme/tokens";
import { Pressable } from "./pressable";
import { Text } from "./text";

/** Separates a header that wraps, or has large text, from the content below it. */
const HEADER_PADDING = 6;

type SectionHeaderProps = {
	title: string;
	/** Secondary text at the end of the row. With `onPressDetail` it is a link. */
	detail?: string;
	onPressDetail?: () => void;
};

export function SectionHeader({ title, detail, onPressDetail }: SectionHeaderProps) {
	const detailText = detail && (
		<Text variant="label" color="secondary" isTabular>
			{detail}
		</Text>
	);
	return (
		<View style={styles.header}>
			<Text variant="section" role="heading" style={styles.title}>
				{title}
			</Text>
			{onPressDetail ? (
				<Pressable onPress={onPressDetail} style={styles.link}>
					{detailText}
				</Pressable>
			) : (
				detailText
			)}
		</View>
	);
}

export function Section({ children, ...header }: SectionHeaderProps & { children: ReactNode }) {
	return (
		<View>
			<SectionHeader {...header} />
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	header: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		alignContent: "center",
		columnGap: 12,
		minHeight: MIN_TARGET_SIZE,
		paddingVertical: HEADER_PADDING,
	},
	title: { flexGrow: 1 },
	link: {
		minHeight: MIN_TARGET_SIZE,
		minWidth: MIN_TARGET_SIZE,
		marginVertical: -HEADER_PADDING,
		alignItems: "flex-end",
		justifyContent: "center",
	},
});

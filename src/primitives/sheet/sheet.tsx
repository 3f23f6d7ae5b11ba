import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "../text";
import { useHasLargeText } from "../use-has-large-text";

export type SheetHeading = {
	title: string;
	subtitle?: string | null;
	/** A poster or an icon before the title. Large text takes its place. */
	leading?: ReactNode;
};

/** The outermost element of whatever is passed to `openSheet`. */
export function Sheet({
	title,
	subtitle,
	leading,
	children,
}: SheetHeading & { children: ReactNode }) {
	const hasLargeText = useHasLargeText();
	return (
		<View role="dialog" aria-modal aria-label={title} style={styles.sheet}>
			<View style={styles.header}>
				{!hasLargeText && leading}
				<View style={styles.heading}>
					<Text variant="section" role="heading" numberOfLines={4}>
						{title}
					</Text>
					{subtitle ? (
						<Text color="secondary" numberOfLines={3}>
							{subtitle}
						</Text>
					) : null}
				</View>
			</View>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	sheet: { gap: 16 },
	header: { flexDirection: "row", alignItems: "center", gap: 12 },
	heading: { flex: 1, gap: 2 },
});

import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Divider } from "./divider";
import { Text } from "./text";

type RowGroupProps = { title?: string; footnote?: string | null; children: ReactNode };

/** A settings section: rows on one card with dividers between them. */
export function RowGroup({ title, footnote, children }: RowGroupProps) {
	const rows = Children.toArray(children).filter(isValidElement);
	return (
		<View style={styles.group}>
			{title && (
				<Text variant="label" color="secondary" role="heading" style={styles.caption}>
					{title}
				</Text>
			)}
			<View style={styles.card}>
				{rows.map((row, index) => (
					<Fragment key={row.key}>
						{index > 0 && <Divider />}
						{row}
					</Fragment>
				))}
			</View>
			{footnote && (
				<Text variant="caption" color="secondary" style={styles.caption}>
					{footnote}
				</Text>
			)}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	group: { gap: 8 },
	caption: { paddingHorizontal: 2 },
	card: {
		paddingHorizontal: 14,
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.surface,
	},
}));

import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Card } from "~/primitives/card";
import { Icon } from "~/primitives/icon";
import { DeleteIcon, InfoIcon, SuccessIcon, WarningIcon } from "~/primitives/icons";
import { SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";

const KIND_STYLES = {
	deletion: { glyph: DeleteIcon, color: "error" },
	warning: { glyph: WarningIcon, color: "warning" },
	kept: { glyph: SuccessIcon, color: "success" },
	note: { glyph: InfoIcon, color: "secondary" },
} as const;

/** One effect of a plan, as user text. */
export type Consequence = {
	kind: keyof typeof KIND_STYLES;
	title: string;
	detail?: string | null;
	/** The items that the effect applies to, each on its own lines. */
	items?: { name: string; detail?: string | null }[];
};

/** `consequences` is undefined while the plan loads. */
export function ConsequenceList({ consequences }: { consequences: Consequence[] | undefined }) {
	const { t } = useTranslation();
	return (
		<View style={styles.section}>
			<Text variant="label" color="secondary" role="heading">
				{t(consequences ? "writes.plan.heading" : "writes.plan.loading")}
			</Text>
			<Card style={styles.card}>
				{consequences?.map(({ kind, title, detail, items }) => (
					<View key={`${title}\n${detail}`} style={styles.row}>
						<Icon {...KIND_STYLES[kind]} size={20} isBold />
						<View style={styles.text}>
							<Text variant="rowTitle">{title}</Text>
							{detail ? (
								<Text variant="caption" color="secondary">
									{detail}
								</Text>
							) : null}
							{items?.map((item, index) => (
								// biome-ignore lint/suspicious/noArrayIndexKey: several items can have one name.
								<View key={index} style={styles.item}>
									<Text variant="caption" numberOfLines={2}>
										{item.name}
									</Text>
									{item.detail ? (
										<Text variant="caption" color="secondary">
											{item.detail}
										</Text>
									) : null}
								</View>
							))}
						</View>
					</View>
				)) ?? (
					<View>
						<SkeletonLine variant="rowTitle" width="70%" />
						<SkeletonLine variant="caption" width="45%" />
					</View>
				)}
			</Card>
		</View>
	);
}

const styles = StyleSheet.create({
	section: { gap: 8 },
	card: { gap: 14 },
	row: { flexDirection: "row", alignItems: "flex-start", gap: 12 },
	item: { paddingTop: 5 },
	text: { flex: 1, gap: 1 },
});

import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "~/primitives/button";
import { SectionHeader } from "~/primitives/section";
import { Text } from "~/primitives/text";

export const GROUP_ICON_SIZE = 26;
const INITIAL_ROW_COUNT = 4;
const ADDITIONAL_ROW_COUNT = 20;

type ResultGroupProps<Item> = {
	title: string;
	/** `GROUP_ICON_SIZE` points wide. */
	icon: ReactNode;
	term: string;
	items: Item[] | undefined;
	/** Shown while `items` is undefined. */
	placeholder?: ReactNode;
	renderItem(item: Item): ReactNode;
};

/** One source's results. It shows the first few, so that the sources below it stay in view. */
export function ResultGroup<Item>({
	title,
	icon,
	term,
	items,
	placeholder,
	renderItem,
}: ResultGroupProps<Item>) {
	const { t } = useTranslation();
	const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
	const nextRowCount = Math.min(ADDITIONAL_ROW_COUNT, (items?.length ?? 0) - rowCount);
	return (
		<View role="group" aria-label={title}>
			<View style={styles.header}>
				{icon}
				<View style={styles.heading}>
					<SectionHeader
						title={title}
						detail={items?.length ? t("search.resultCount", { count: items.length }) : undefined}
					/>
				</View>
			</View>
			{!items && placeholder}
			{items?.length === 0 && <Text color="secondary">{t("search.noResults", { term })}</Text>}
			{items?.slice(0, rowCount).map(renderItem)}
			{nextRowCount > 0 && (
				<Button
					label={t("search.showMore", { count: nextRowCount })}
					variant="plain"
					isCompact
					onPress={() => setRowCount(rowCount + nextRowCount)}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	header: { flexDirection: "row", alignItems: "center", gap: 10 },
	heading: { flex: 1 },
});

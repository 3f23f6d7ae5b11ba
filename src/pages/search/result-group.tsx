import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ServiceIcon } from "~/components/instances/service-icon";
import type { Instance } from "~/models/instances/instance";
import { Button } from "~/primitives/button";
import { Text } from "~/primitives/text";

const INITIAL_ROW_COUNT = 4;
const ADDITIONAL_ROW_COUNT = 20;

type ResultGroupProps<Item> = {
	instance: Instance;
	term: string;
	items: Item[] | undefined;
	/** Shown while `items` is undefined. */
	placeholder: ReactNode;
	renderItem(item: Item): ReactNode;
};

/** One source's results. It shows the first few, so that the sources below it stay in view. */
export function ResultGroup<Item>({
	instance,
	term,
	items,
	placeholder,
	renderItem,
}: ResultGroupProps<Item>) {
	const { t } = useTranslation();
	const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
	const nextRowCount = Math.min(ADDITIONAL_ROW_COUNT, (items?.length ?? 0) - rowCount);
	return (
		<View role="group" aria-label={instance.name}>
			<View style={styles.header}>
				<ServiceIcon type={instance.type} size={26} />
				<Text variant="section" role="heading" numberOfLines={1} style={styles.name}>
					{instance.name}
				</Text>
				{items && items.length > 0 && (
					<Text variant="caption" color="secondary">
						{t("search.resultCount", { count: items.length })}
					</Text>
				)}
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
	header: { flexDirection: "row", alignItems: "center", gap: 10, minHeight: 44 },
	name: { flex: 1 },
});

import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { toFailure } from "~/api/http/service-error";
import { ServiceIcon } from "~/components/service-icon";
import { describeFailure } from "~/i18n/describe-failure";
import type { Instance } from "~/models/instance";
import { Button } from "~/primitives/button";
import { Notice } from "~/primitives/notice";
import { Text } from "~/primitives/text";

const INITIAL_ROW_COUNT = 4;
const ADDITIONAL_ROW_COUNT = 20;

type ResultGroupProps<Item> = {
	instance: Instance;
	term: string;
	items: Item[] | undefined;
	error: Error | null;
	/** Shown while there are neither items nor an error. */
	placeholder: ReactNode;
	renderItem(item: Item): ReactNode;
	onRetry(): void;
};

/** One source's results. It shows the first few, so that the sources below it stay in view. */
export function ResultGroup<Item>({
	instance,
	term,
	items,
	error,
	placeholder,
	renderItem,
	onRetry,
}: ResultGroupProps<Item>) {
	const { t } = useTranslation();
	const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
	const nextRowCount = Math.min(ADDITIONAL_ROW_COUNT, (items?.length ?? 0) - rowCount);
	const retryButton = (
		<Button label={t("common.retry")} variant="secondary" isCompact onPress={onRetry} />
	);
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
			{!items &&
				(error ? (
					<Notice
						tone="error"
						{...describeFailure(toFailure(error), instance.name)}
						trailing={retryButton}
					/>
				) : (
					placeholder
				))}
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
	header: { flexDirection: "row", alignItems: "center", gap: 10, minHeight: 40 },
	name: { flex: 1 },
});

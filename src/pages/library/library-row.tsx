import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { TitleThumbnail } from "~/components/library/title-heading";
import { Poster } from "~/components/poster";
import { formatBytes, formatPercent, joinLabels } from "~/i18n/format";
import { shortenNames } from "~/models/instances/short-names";
import { sumSizes } from "~/models/library/library-sort";
import type { NamedOption } from "~/models/library/title";
import { ChoiceMark } from "~/primitives/choice-row";
import { ListRow } from "~/primitives/list-row";
import { SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { useHasLargeText } from "~/primitives/use-has-large-text";
import {
	describeException,
	describeKind,
	describeRating,
	describeSortValue,
	type EntryViewProps,
	EXCEPTION_COLORS,
	getEntryDisplay,
} from "./entry-text";
import { useUnconfirmedLabel } from "./use-unconfirmed-label";

type LibraryRowProps = EntryViewProps & {
	/** The quality profiles of each instance whose options have loaded. */
	profilesByInstance: Record<string, NamedOption[] | undefined>;
};

export function LibraryRow(props: LibraryRowProps) {
	const {
		entry,
		sortField,
		downloadPercent,
		isSelected,
		profilesByInstance,
		onPress,
		onLongPress,
	} = props;
	const { t } = useTranslation();
	const hasLargeText = useHasLargeText();
	const { copies, title, sharingInstances, exception } = getEntryDisplay(props);
	const profile = profilesByInstance[title.instanceId]?.find(
		({ id }) => id === title.qualityProfileId,
	);
	const isSortedByDate = sortField === "added" || sortField === "nextRelease";
	const labels = joinLabels(
		describeKind(title),
		title.year,
		describeRating(title),
		(isSortedByDate && describeSortValue(sortField, title, copies)) ||
			shortenNames(sharingInstances.map(({ name }) => name)).join(" + ") ||
			profile?.name,
	);
	const sizeBytes = sumSizes(copies);
	const sizeText = sizeBytes > 0 ? formatBytes(sizeBytes) : null;
	const value = downloadPercent === undefined ? sizeText : formatPercent(downloadPercent);
	const fileText =
		copies.length > 1 ? t("library.copyCount", { count: copies.length }) : title.fileQuality;
	const unconfirmedLabel = useUnconfirmedLabel(entry.copies);
	const stateText =
		unconfirmedLabel ??
		(exception ? describeException(exception, copies, sharingInstances) : fileText);
	const stateColor = exception ? EXCEPTION_COLORS[exception.type] : "secondary";
	const state = (
		<View style={hasLargeText ? styles.stateLine : styles.stateColumn}>
			{(value || !hasLargeText) && (
				<Text variant="label" isTabular>
					{value ?? t("common.noValue")}
				</Text>
			)}
			{stateText && (
				<Text variant="caption" color={unconfirmedLabel ? "warning" : stateColor}>
					{stateText}
				</Text>
			)}
		</View>
	);
	return (
		<ListRow
			testID="library-tile"
			role={isSelected === undefined ? "button" : "checkbox"}
			aria-checked={isSelected}
			aria-label={[title.title, labels, value, stateText].filter(Boolean).join(", ")}
			leading={<TitleThumbnail title={title} />}
			trailing={
				<>
					{!hasLargeText && state}
					{isSelected !== undefined && <ChoiceMark isSelected={isSelected} role="checkbox" />}
				</>
			}
			onPress={() => onPress(entry)}
			onLongPress={() => onLongPress(entry)}
		>
			<Text variant="rowTitle" numberOfLines={hasLargeText ? 2 : 1}>
				{title.title}
			</Text>
			<Text variant="caption" color="secondary" numberOfLines={2}>
				{labels}
			</Text>
			{hasLargeText && state}
		</ListRow>
	);
}

export function LibraryRowSkeleton({ aspectRatio }: { aspectRatio: number }) {
	return (
		<ListRow
			leading={<Poster location={null} title={undefined} width={44} aspectRatio={aspectRatio} />}
		>
			<SkeletonLine variant="rowTitle" width="50%" />
			<SkeletonLine variant="caption" width="35%" />
		</ListRow>
	);
}

const styles = StyleSheet.create({
	stateColumn: { alignItems: "flex-end", gap: 1, maxWidth: "40%" },
	stateLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 10 },
});

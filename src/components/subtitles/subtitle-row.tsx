import type { QueryKey } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { UnconfirmedBadge } from "~/components/unconfirmed-badge";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { formatEpisode, formatLanguages } from "~/i18n/format-subtitles";
import { getSubtitleItemKey, type SubtitleItem } from "~/models/subtitles/subtitle";
import { Icon } from "~/primitives/icon";
import { CloseIcon, MenuIcon, ReleasesIcon, SearchIcon, SuccessIcon } from "~/primitives/icons";
import { ListRow } from "~/primitives/list-row";
import { MenuSheet } from "~/primitives/sheet/menu-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { SkeletonLine } from "~/primitives/skeleton";
import { Spinner } from "~/primitives/spinner";
import { Text } from "~/primitives/text";
import { ManualSearchSheet } from "./manual-search-sheet";
import { useSubtitleSearch } from "./use-subtitle-search";

type SubtitleRowProps = {
	item: SubtitleItem;
	/** The key prefix of the query from which `item` is shown. */
	queryKey: QueryKey;
	/** A poster or an episode number. */
	leading: ReactNode;
	title: string;
	caption: string | null;
};

/** A movie or an episode. Pressing it offers the automatic and the manual search. */
export function SubtitleRow({ item, queryKey, leading, title, caption }: SubtitleRowProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const disabledReason = useWriteDisabledReason(item.instanceId);
	const { isSearching, searchLanguages, cancelSearch } = useSubtitleSearch(item);
	const isIncomplete = item.missing.length > 0;

	const menu = (
		<MenuSheet
			title={item.title}
			subtitle={formatEpisode(item)}
			actions={[
				isSearching && {
					label: t("subtitles.search.cancel"),
					icon: CloseIcon,
					onPress: cancelSearch,
				},
				isIncomplete &&
					!isSearching && {
						label: t("subtitles.search.automatic"),
						description: t("subtitles.search.automaticDescription"),
						icon: SearchIcon,
						disabledReason,
						onPress: () => searchLanguages(item.missing),
					},
				{
					label: t("subtitles.manual.open"),
					description: t("subtitles.manual.description"),
					icon: ReleasesIcon,
					disabledReason,
					onPress: () => openSheet(<ManualSearchSheet item={item} />),
				},
			]}
		/>
	);
	const isComplete = !isIncomplete && item.present.length > 0;
	const stateIcon = isSearching ? (
		<Spinner />
	) : (
		<Icon
			glyph={isComplete ? SuccessIcon : MenuIcon}
			color={isComplete ? "success" : "secondary"}
			isBold={isComplete}
		/>
	);
	return (
		<ListRow leading={leading} trailing={stateIcon} onPress={() => openSheet(menu)}>
			<Text variant="rowTitle" numberOfLines={1}>
				{title}
			</Text>
			{caption && (
				<Text variant="caption" color="secondary" numberOfLines={2}>
					{caption}
				</Text>
			)}
			{isIncomplete && (
				<Text variant="caption" color="warning">
					{t("subtitles.missingLanguages", { languages: formatLanguages(item.missing) })}
				</Text>
			)}
			<View style={styles.badge}>
				<UnconfirmedBadge queryKey={queryKey} itemKey={getSubtitleItemKey(item)} />
			</View>
		</ListRow>
	);
}

export function SubtitleRowSkeleton({ leading }: { leading?: ReactNode }) {
	return (
		<ListRow leading={leading}>
			<SkeletonLine variant="rowTitle" width="50%" />
			<SkeletonLine variant="caption" width="70%" />
		</ListRow>
	);
}

const styles = StyleSheet.create({ badge: { flexDirection: "row" } });

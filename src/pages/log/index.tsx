import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { EmptyState } from "~/components/empty-state";
import { SERVICE_STYLES } from "~/components/instances/service-icon";
import { hasLoadFailed, LoadFailure } from "~/components/load-failure";
import { LoadMoreButton } from "~/components/load-more-button";
import { LoadNotices } from "~/components/load-notices";
import { NotFoundScreen } from "~/components/not-found-screen";
import { Screen } from "~/components/screen/screen";
import { ScreenList } from "~/components/screen/screen-list";
import { useNow } from "~/hooks/use-now";
import { useUpkeepInstance } from "~/hooks/use-upkeep-instance";
import { formatAge, joinLabels } from "~/i18n/format";
import type { Instance } from "~/models/instances/instance";
import type { LogEntry } from "~/models/instances/upkeep";
import { Badge } from "~/primitives/badge";
import { SuccessIcon } from "~/primitives/icons";
import { ListRow } from "~/primitives/list-row";
import { createSkeletonItems, SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { getLogList } from "~/queries/instances/upkeep";
import { usePagedLists } from "~/queries/use-paged-lists";
import { READABLE_WIDTH } from "~/theme/tokens";

/** A skeleton while `entry` is null. */
function LogRow({ entry }: { entry: LogEntry | null }) {
	const { t } = useTranslation();
	const now = useNow();
	if (!entry) {
		return (
			<ListRow lineGap={4}>
				<SkeletonLine variant="caption" width="45%" />
				<SkeletonLine width="90%" />
			</ListRow>
		);
	}
	const { severity, source, loggedAt, message, exception } = entry;
	return (
		<ListRow lineGap={4}>
			<View style={styles.heading}>
				<Badge label={t(`upkeep.log.${severity}`)} tone={severity} />
				<Text variant="caption" color="secondary">
					{joinLabels(formatAge(Date.parse(loggedAt), now), source)}
				</Text>
			</View>
			<Text selectable>{message}</Text>
			{exception && (
				<Text variant="caption" color="secondary" selectable>
					{exception}
				</Text>
			)}
		</ListRow>
	);
}

function LogScreen({ instance }: { instance: Instance }) {
	const { t } = useTranslation();
	const { items, states, isLoading, hasMore, nextPage, refetch } = usePagedLists(
		[instance],
		getLogList,
	);
	const { name, type } = instance;
	return (
		<Screen title={t("upkeep.log.title")} tint={SERVICE_STYLES[type].color} onRefresh={refetch}>
			{hasLoadFailed(states) ? (
				<LoadFailure states={states} />
			) : (
				<ScreenList<LogEntry | null>
					data={isLoading ? createSkeletonItems(8) : items}
					maxContentWidth={READABLE_WIDTH}
					keyExtractor={(entry, index) => (entry ? `${entry.id}` : `skeleton/${index}`)}
					renderItem={({ item }) => <LogRow entry={item} />}
					onEndReached={nextPage.load}
					ListHeaderComponent={
						<View style={styles.header}>
							<LoadNotices states={states} />
							{items.length > 0 && <Text color="secondary">{t("upkeep.log.note", { name })}</Text>}
						</View>
					}
					ListEmptyComponent={
						<EmptyState
							states={states}
							icon={SuccessIcon}
							title={t("upkeep.log.empty.title")}
							message={t("upkeep.log.empty.message", { name })}
						/>
					}
					ListFooterComponent={hasMore ? <LoadMoreButton {...nextPage} /> : null}
				/>
			)}
		</Screen>
	);
}

export function LogPage() {
	const instance = useUpkeepInstance();
	return instance ? <LogScreen instance={instance} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
	header: { gap: 12, paddingBottom: 4 },
	heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
});

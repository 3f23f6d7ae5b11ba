import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "~/components/empty-state";
import { hasLoadFailed, LoadFailure } from "~/components/load-failure";
import { LoadMoreButton } from "~/components/load-more-button";
import { LoadNotices } from "~/components/load-notices";
import { Screen } from "~/components/screen/screen";
import { ScreenList } from "~/components/screen/screen-list";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import type { Instance } from "~/models/instances/instance";
import type { BlocklistEntry } from "~/models/library/backlog";
import { BlockIcon, InfoIcon } from "~/primitives/icons";
import { MessagePanel } from "~/primitives/message-panel";
import { getBlocklist } from "~/queries/library/backlog";
import { getBlocklistItemKey } from "~/queries/library/blocklist-writes";
import { usePagedLists } from "~/queries/use-paged-lists";
import { READABLE_WIDTH } from "~/theme/tokens";
import { BlocklistRow } from "./blocklist-row";
import { RowSkeletons } from "./row-skeletons";

type BlocklistScreenProps = { instances: Instance[]; controls: ReactNode };

function compareNewestFirst(first: BlocklistEntry, second: BlocklistEntry): number {
	return Date.parse(second.blockedAt) - Date.parse(first.blockedAt);
}

export function BlocklistScreen({ instances, controls }: BlocklistScreenProps) {
	const { t } = useTranslation();
	const managers = instances.filter(({ type }) => type !== "listenarr");
	const { items, states, isLoading, hasMore, nextPage, refetch } = usePagedLists(
		managers,
		getBlocklist,
		compareNewestFirst,
	);
	const [firstEntry] = items;
	return (
		<Screen
			title={t("navigation.wanted")}
			artwork={
				firstEntry && { instanceId: firstEntry.instanceId, location: firstEntry.title?.poster }
			}
			onRefresh={refetch}
		>
			{controls}
			{managers.length === 0 ? (
				<ScreenScroll>
					<MessagePanel
						icon={InfoIcon}
						title={t("wanted.blocklist.unsupported.title")}
						message={t("wanted.blocklist.unsupported.message")}
					/>
				</ScreenScroll>
			) : hasLoadFailed(states) ? (
				<LoadFailure states={states} />
			) : (
				<ScreenList
					data={items}
					maxContentWidth={READABLE_WIDTH}
					keyExtractor={getBlocklistItemKey}
					renderItem={({ item }) => <BlocklistRow entry={item} />}
					onEndReached={nextPage.failure ? undefined : nextPage.load}
					ListHeaderComponent={<LoadNotices states={states} />}
					ListFooterComponent={hasMore ? <LoadMoreButton {...nextPage} /> : null}
					ListEmptyComponent={
						isLoading ? (
							<RowSkeletons />
						) : hasMore ? null : (
							<EmptyState
								states={states}
								icon={BlockIcon}
								title={t("wanted.empty.blocklist.title")}
								message={t("wanted.empty.blocklist.message")}
							/>
						)
					}
				/>
			)}
		</Screen>
	);
}

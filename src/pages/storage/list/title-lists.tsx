import { useAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useInstanceNameGetter } from "~/components/queue/use-row-names";
import { CleanupSheet } from "~/components/storage/cleanup-sheet";
import { EntryRow } from "~/components/storage/entry-row";
import { useNow } from "~/hooks/use-now";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { sumFileSizes } from "~/models/library/library-file";
import type { Audience } from "~/models/storage/audience";
import { MAX_CLEANUP_COUNT } from "~/models/storage/cleanup-plan";
import {
	listDuplicates,
	listLargestSeasons,
	listUnplayed,
	listWatchedByRequesters,
	type StorageEntry,
	UNPLAYED_PERIOD_MONTHS,
} from "~/models/storage/storage-lists";
import { Button } from "~/primitives/button";
import { Chip } from "~/primitives/chip";
import { Notice } from "~/primitives/notice";
import { SegmentedControl } from "~/primitives/segmented-control";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { PLEX_LOOKUP_BATCH_SIZE } from "~/queries/storage/audience";
import { listCleanupOutcomes } from "~/queries/storage/cleanup-outcomes";
import {
	useAudience,
	usePlexLookup,
	useStoredTitles,
	useUnplayedSince,
} from "~/queries/storage/use-storage-lists";
import { unplayedPeriodAtom } from "~/state/storage";
import type { CleanupStarter } from "./cleanup-result";
import { ListScreen, type ListScreenProps } from "./list-screen";

type ListProps = { onCleanup: CleanupStarter };

type EntryListProps = ListProps & { audience: Audience | null } & Pick<
		ListScreenProps<StorageEntry>,
		"list" | "viewKey" | "items" | "states" | "isLoading" | "controls" | "emptyTitle"
	>;

function EntryList({ audience, onCleanup, ...props }: EntryListProps) {
	const { openSheet } = useSheet();
	const firstTitle = props.items[0]?.title;

	function reviewEntries(entries: StorageEntry[]): void {
		openSheet(
			<CleanupSheet
				entries={entries}
				onSend={(plan, report) =>
					onCleanup(
						plan.action,
						report.then((ended) => listCleanupOutcomes(plan, ended)),
					)
				}
			/>,
		);
	}

	return (
		<ListScreen<StorageEntry>
			{...props}
			artwork={firstTitle && { instanceId: firstTitle.instanceId, location: firstTitle.poster }}
			maxSelectedCount={MAX_CLEANUP_COUNT}
			getInstanceId={({ title }) => title.instanceId}
			sumSizes={sumFileSizes}
			renderRow={(entry, selection) => (
				<EntryRow entry={entry} audience={audience} {...selection} />
			)}
			onReview={reviewEntries}
		/>
	);
}

type ListView = "titles" | "seasons" | "hd" | "fourK";

type SegmentedListProps<Value extends ListView> = ListProps & {
	list: EntryListProps["list"];
	views: [Value, Value];
	listEntries(entries: StorageEntry[], view: Value): StorageEntry[];
};

/** The stored titles in one of two `views`, starting with the first. */
function SegmentedList<Value extends ListView>({
	list,
	views,
	listEntries,
	onCleanup,
}: SegmentedListProps<Value>) {
	const { t } = useTranslation();
	const [view, setView] = useState(views[0]);
	const { entries, states, isLoading } = useStoredTitles();
	const getLabel = (value: ListView) => t(`storage.view.${value}`);
	return (
		<EntryList
			list={list}
			viewKey={view}
			items={listEntries(entries, view)}
			states={states}
			isLoading={isLoading}
			audience={useAudience().audience}
			controls={
				<SegmentedControl
					segments={views.map((value) => ({ value, label: getLabel(value) }))}
					selectedValue={view}
					onChange={(value) => setView(value)}
				/>
			}
			onCleanup={onCleanup}
		/>
	);
}

export function LargestList({ onCleanup }: ListProps) {
	return (
		<SegmentedList
			list="largest"
			views={["titles", "seasons"]}
			listEntries={(entries, view) => (view === "titles" ? entries : listLargestSeasons(entries))}
			onCleanup={onCleanup}
		/>
	);
}

export function DuplicateList({ onCleanup }: ListProps) {
	const getInstanceName = useInstanceNameGetter();
	return (
		<SegmentedList
			list="duplicates"
			views={["hd", "fourK"]}
			listEntries={(entries, view) => listDuplicates(entries, getInstanceName)[view]}
			onCleanup={onCleanup}
		/>
	);
}

export function WatchedList({ onCleanup }: ListProps) {
	const { entries, states, isLoading } = useStoredTitles();
	const { audience, states: playStates, isLoading: arePlaysLoading } = useAudience();
	return (
		<EntryList
			list="watched"
			viewKey="watched"
			items={listWatchedByRequesters(entries, audience)}
			states={[...states, ...playStates]}
			isLoading={isLoading || arePlaysLoading}
			audience={audience}
			onCleanup={onCleanup}
		/>
	);
}

function LookupNotice({ entries }: { entries: StorageEntry[] }) {
	const { t } = useTranslation();
	const { lookUpTitles, isPending } = usePlexLookup();
	const disabledReason = useWriteDisabledReason();
	const count = Math.min(entries.length, PLEX_LOOKUP_BATCH_SIZE);
	return (
		<Notice tone="neutral" message={t("storage.unknown.message", { count: entries.length })}>
			<Button
				label={t("storage.unknown.lookUp", { count })}
				variant="secondary"
				isCompact
				isBusy={isPending}
				disabled={disabledReason !== null}
				onPress={() => lookUpTitles(entries.map(({ title }) => title))}
			/>
		</Notice>
	);
}

export function UnplayedList({ onCleanup }: ListProps) {
	const { t } = useTranslation();
	const [view, setView] = useState<"unplayed" | "unknown">("unplayed");
	const [period, setPeriod] = useAtom(unplayedPeriodAtom);
	const since = useUnplayedSince(useNow());
	const { entries, states, isLoading } = useStoredTitles();
	const { audience, states: playStates, isLoading: arePlaysLoading } = useAudience();
	const lists = listUnplayed(entries, audience, since);
	const segments = (["unplayed", "unknown"] as const).map((value) => ({
		value,
		label: t(`storage.view.${value}`, { total: audience ? lists[value].length : "" }),
	}));
	const offersLookup =
		lists.unknown.length > 0 && (view === "unknown" || lists.unplayed.length === 0);
	return (
		<EntryList
			list="unplayed"
			viewKey={`${view}/${period}`}
			items={lists[view]}
			states={[...states, ...playStates]}
			isLoading={isLoading || arePlaysLoading}
			audience={audience}
			emptyTitle={view === "unknown" ? t("storage.unknown.empty") : undefined}
			controls={
				<>
					<SegmentedControl
						segments={segments}
						selectedValue={view}
						onChange={(value) => setView(value)}
					/>
					<View role="radiogroup" aria-label={t("storage.periodLabel")} style={styles.periods}>
						{UNPLAYED_PERIOD_MONTHS.map((months) => (
							<Chip
								key={months}
								label={t(`storage.periodChoice.${months}`)}
								isSelected={months === period}
								onPress={() => setPeriod(months)}
							/>
						))}
					</View>
					{offersLookup && <LookupNotice entries={lists.unknown} />}
				</>
			}
			onCleanup={onCleanup}
		/>
	);
}

const styles = StyleSheet.create({
	periods: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
});

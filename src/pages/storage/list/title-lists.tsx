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

export function LargestList({ onCleanup }: ListProps) {
	const { t } = useTranslation();
	const [view, setView] = useState<"titles" | "seasons">("titles");
	const { entries, states, isLoading } = useStoredTitles();
	const segments = (["titles", "seasons"] as const).map((value) => ({
		value,
		label: t(`storage.view.${value}`),
	}));
	return (
		<EntryList
			list="largest"
			viewKey={view}
			items={view === "titles" ? entries : listLargestSeasons(entries)}
			states={states}
			isLoading={isLoading}
			audience={useAudience().audience}
			controls={
				<SegmentedControl
					segments={segments}
					selectedValue={view}
					onChange={(value) => setView(value)}
				/>
			}
			onCleanup={onCleanup}
		/>
	);
}

export function DuplicateList({ onCleanup }: ListProps) {
	const { t } = useTranslation();
	const [view, setView] = useState<"hd" | "fourK">("hd");
	const { entries, states, isLoading } = useStoredTitles();
	const duplicates = listDuplicates(entries, useInstanceNameGetter());
	const segments = (["hd", "fourK"] as const).map((value) => ({
		value,
		label: t(`storage.view.${value}`),
	}));
	return (
		<EntryList
			list="duplicates"
			viewKey={view}
			items={duplicates[view]}
			states={states}
			isLoading={isLoading}
			audience={useAudience().audience}
			controls={
				<SegmentedControl
					segments={segments}
					selectedValue={view}
					onChange={(value) => setView(value)}
				/>
			}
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

import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { EmptyState } from "~/components/empty-state";
import { SERVICE_STYLES } from "~/components/instances/service-icon";
import { useBackdropScroll } from "~/components/library/title-backdrop";
import { LoadNotices } from "~/components/load-notices";
import { Screen } from "~/components/screen/screen";
import { ScreenList } from "~/components/screen/screen-list";
import { useFitsTwoColumns } from "~/hooks/use-content-width";
import type { Instance } from "~/models/instances/instance";
import { createSearchKey } from "~/models/library/title-text";
import type { Download } from "~/models/queue/download";
import { listFileNodes } from "~/models/queue/file-tree";
import type { QueueRow } from "~/models/queue/queue-row";
import { listCrossSeedRows } from "~/models/queue/seeding-view";
import { DocumentIcon, SearchIcon } from "~/primitives/icons";
import { SegmentedControl } from "~/primitives/segmented-control";
import { Skeleton } from "~/primitives/skeleton";
import { SearchField } from "~/primitives/text-field";
import { getDetailWithFilesQuery, getDownloadDetailQuery } from "~/queries/queue/download-detail";
import { QUEUE_POLL_INTERVAL_MS } from "~/queries/queue/queue";
import type { Queue } from "~/queries/queue/use-queue";
import { useInstanceQueries } from "~/queries/use-instance-queries";
import { DetailUnavailable } from "./detail-unavailable";
import { DownloadBackdrop } from "./download-backdrop";
import { FileRow } from "./file-row";
import { InformationGroup } from "./information-group";
import { OptionsGroup } from "./options-group";
import { PeerGroup } from "./peer-group";
import { Summary } from "./summary";
import { TrackerGroup } from "./tracker-group";

const TABS_BY_PROTOCOL = {
	torrent: ["overview", "files", "trackers", "peers"],
	usenet: ["overview", "files"],
} as const;

const MIN_FILE_COUNT_FOR_FILTER = 12;
const POLLING = { refetchInterval: QUEUE_POLL_INTERVAL_MS };

type Tab = (typeof TABS_BY_PROTOCOL.torrent)[number];

type DownloadScreenProps = { instance: Instance; queue: Queue; row: QueueRow; download: Download };

export function DownloadScreen({ instance, queue, row, download }: DownloadScreenProps) {
	const { t } = useTranslation();
	const isWide = useFitsTwoColumns();
	const { scrollOffset, onScroll } = useBackdropScroll();
	const [tab, setTab] = useState<Tab>("overview");
	const [toggledPaths, setToggledPaths] = useState<ReadonlySet<string>>(new Set());
	const [filterText, setFilterText] = useState("");
	const summaryResults = useInstanceQueries(
		[instance],
		(runtime, instanceId) => getDownloadDetailQuery(runtime, instanceId, download.id),
		POLLING,
	);
	const fileResults = useInstanceQueries(
		tab === "files" ? [instance] : [],
		(runtime, instanceId) => getDetailWithFilesQuery(runtime, instanceId, download.id),
		POLLING,
	);
	const detailResults = tab === "files" ? fileResults : summaryResults;
	const [detail] = detailResults.data;
	// `not_found` needs no notice, because the next poll of `queue` replaces this screen.
	const hasDetailFailure = detailResults.states.some(
		({ failure }) => failure && failure.kind !== "not_found",
	);
	const hasListFailure = queue.states.some(({ failure }) => failure);
	const allFiles = detail?.files ?? [];
	const filter = createSearchKey(filterText);
	const files = filter
		? allFiles.filter(({ path }) => createSearchKey(path).includes(filter))
		: allFiles;

	// A short list and the matches of a filter start expanded; a long list only at its top directory.
	const isExpanded = (path: string, depth: number) =>
		(depth === 0 || filter !== "" || allFiles.length < MIN_FILE_COUNT_FOR_FILTER) !==
		toggledPaths.has(path);

	function toggleDirectory(path: string): void {
		const paths = new Set(toggledPaths);
		if (!paths.delete(path)) paths.add(path);
		setToggledPaths(paths);
	}

	function renderFilesHeader() {
		if (allFiles.length === 0) {
			const message = t(`clients.detail.noFiles.${download.protocol}`, { name: instance.name });
			return (
				<EmptyState
					states={detailResults.states}
					icon={DocumentIcon}
					title={t("clients.detail.noFiles.title")}
					message={message}
				/>
			);
		}
		if (allFiles.length < MIN_FILE_COUNT_FOR_FILTER && !filter) return null;
		return (
			<>
				<SearchField
					label={t("clients.detail.filterFiles")}
					value={filterText}
					onChangeText={setFilterText}
				/>
				{files.length === 0 && (
					<EmptyState
						states={detailResults.states}
						icon={SearchIcon}
						title={t("queue.empty.filtered.title")}
					/>
				)}
			</>
		);
	}

	function renderTab() {
		if (tab === "overview") {
			return (
				<View style={styles.overview(isWide)}>
					<OptionsGroup
						queue={queue}
						download={download}
						detail={detail}
						style={isWide && styles.column}
					/>
					<InformationGroup
						row={row}
						crossSeedRows={listCrossSeedRows(row, queue.rows)}
						download={download}
						detail={detail}
						style={isWide && styles.column}
					/>
				</View>
			);
		}
		if (tab === "peers") return <PeerGroup instance={instance} downloadId={download.id} />;
		if (detailResults.isLoading) return <Skeleton height={160} radius={16} />;
		if (!detail) return <DetailUnavailable name={instance.name} />;
		return tab === "files" ? (
			renderFilesHeader()
		) : (
			<TrackerGroup trackers={detail.swarm?.trackers ?? []} states={detailResults.states} />
		);
	}

	const header = (
		<View style={styles.header}>
			<LoadNotices
				states={hasDetailFailure && !hasListFailure ? detailResults.states : queue.states}
			/>
			<Summary
				row={row}
				download={download}
				detail={summaryResults.isLoading ? undefined : (summaryResults.data[0] ?? null)}
				isStale={queue.staleIds.has(instance.id)}
			/>
			<View style={styles.tabs}>
				<SegmentedControl<Tab>
					segments={TABS_BY_PROTOCOL[download.protocol].map((value) => ({
						value,
						label: t(`clients.detail.tab.${value}`),
					}))}
					selectedValue={tab}
					onChange={setTab}
				/>
			</View>
			{renderTab()}
		</View>
	);

	return (
		<Screen
			title={t("clients.detail.title")}
			artwork={{ instanceId: row.item?.instanceId, location: row.item?.title?.poster }}
			tint={SERVICE_STYLES[instance.type].color}
			backdrop={
				row.item?.title && (
					<DownloadBackdrop
						instanceId={row.item.instanceId}
						remoteId={row.item.title.titleId}
						scrollOffset={scrollOffset}
					/>
				)
			}
			onRefresh={() => Promise.all([queue.refetch(), detailResults.refetch()])}
		>
			<ScreenList
				data={tab === "files" ? listFileNodes(files, isExpanded) : []}
				keyExtractor={({ path }) => path}
				renderItem={({ item }) => (
					<FileRow download={download} node={item} onToggle={toggleDirectory} />
				)}
				ListHeaderComponent={header}
				onScroll={onScroll}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	header: { gap: 12 },
	tabs: { marginTop: 8 },
	overview: (isWide: boolean) => ({
		flexDirection: isWide ? "row" : "column",
		flexWrap: isWide ? "wrap" : "nowrap",
		gap: 16,
	}),
	column: { flexGrow: 1, flexShrink: 1, flexBasis: 340 },
});

import { useNavigation } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { EmptyState } from "~/components/empty-state";
import { hasLoadFailed, LoadFailureState } from "~/components/load-failure";
import { LoadNotices } from "~/components/load-notices";
import { RowPoster } from "~/components/queue/row-poster";
import { Screen } from "~/components/screen/screen";
import { goBack } from "~/components/screen/screen-header";
import { ScreenList } from "~/components/screen/screen-list";
import { UnconfirmedBadge } from "~/components/unconfirmed-badge";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { describeParts } from "~/i18n/describe-parts";
import { formatReleaseName, joinLabels } from "~/i18n/format";
import type { Instance } from "~/models/instances/instance";
import {
	type CandidateEdit,
	type Correction,
	type ImportCandidate,
	reviewCandidates,
} from "~/models/library/manual-import";
import type { QueueItem } from "~/models/queue/queue-item";
import { Button } from "~/primitives/button";
import { FileIcon, ImportIcon } from "~/primitives/icons";
import { SectionHeader } from "~/primitives/section";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Text } from "~/primitives/text";
import { getImportItemKey, importFilesWrite } from "~/queries/library/import-writes";
import { getImportCandidatesQuery } from "~/queries/library/manual-import";
import { createQueryKey } from "~/queries/query-keys";
import { useInstanceQueries } from "~/queries/use-instance-queries";
import { usePendingInputs } from "~/queries/use-write";
import type { WriteReport } from "~/queries/write-report";
import { useRuntime } from "~/runtime/app-runtime";
import { READABLE_WIDTH } from "~/theme/tokens";
import { CandidateCard, CandidateSkeleton } from "./candidate-card";
import { ImportSheet } from "./import-sheet";
import { TitlePicker } from "./match-picker";

function ItemSummary({ item }: { item: QueueItem }) {
	const { title, parts } = item;
	const releaseName = formatReleaseName(item.releaseName);
	return (
		<View style={styles.summary}>
			<RowPoster instanceId={item.instanceId} title={title} width={64} />
			<View style={styles.summaryText}>
				<Text variant="section" numberOfLines={3}>
					{title ? joinLabels(title.title, describeParts(parts)) : releaseName}
				</Text>
				{title && (
					<Text variant="caption" color="secondary" numberOfLines={2}>
						{releaseName}
					</Text>
				)}
				<View style={styles.badge}>
					<UnconfirmedBadge
						queryKey={createQueryKey(item.instanceId, "importCandidates")}
						itemKey={getImportItemKey(item)}
					/>
				</View>
			</View>
		</View>
	);
}

export function ImportReview({ instance, item }: { instance: Instance; item: QueueItem }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const navigation = useNavigation();
	const { openSheet } = useSheet();
	const offlineReason = useWriteDisabledReason(instance.id);
	const { data, states, isLoading, refetch } = useInstanceQueries([instance], () =>
		getImportCandidatesQuery(runtime, item),
	);
	const [editsByPath, setEditsByPath] = useState<Record<string, CandidateEdit>>({});
	const candidates = reviewCandidates(data[0] ?? [], editsByPath);
	const selected = candidates.filter(({ isSelected }) => isSelected);
	const hasConflict = candidates.some((candidate) => candidate.hasConflict);
	const disabledReason = offlineReason ?? (hasConflict ? t("files.import.conflictHint") : null);
	const isPending = usePendingInputs(importFilesWrite.write).some(
		(plan) => getImportItemKey(plan.item) === getImportItemKey(item),
	);

	async function closeAfterImport(report: Promise<WriteReport>): Promise<void> {
		const { outcome } = await report;
		// An import can take minutes, and `goBack` would then close whichever screen the user has opened since.
		if (outcome === "confirmed" && navigation.isFocused()) goBack();
	}

	function startImport(): void {
		openSheet(
			<ImportSheet
				selection={{ item, candidates: selected }}
				instanceName={instance.name}
				onSend={closeAfterImport}
			/>,
		);
	}

	function editCandidate(path: string, edit: CandidateEdit): void {
		setEditsByPath((edits) => ({ ...edits, [path]: { ...edits[path], ...edit } }));
	}

	function correctCandidate(path: string, correction: Correction): void {
		setEditsByPath((edits) => ({
			...edits,
			[path]: { isSelected: true, correction: { ...edits[path]?.correction, ...correction } },
		}));
	}

	function openPicker({ path, name, match }: ImportCandidate): void {
		openSheet(
			<TitlePicker
				instance={instance}
				fileName={name}
				suggestedTitleId={match?.titleId ?? item.title?.titleId}
				onMatch={(chosenMatch) => correctCandidate(path, { match: chosenMatch })}
			/>,
		);
	}

	const footer = candidates.length > 0 && (
		<View style={styles.footer}>
			{disabledReason && (
				<Text variant="caption" color="secondary" align="center">
					{disabledReason}
				</Text>
			)}
			<Button
				label={t("files.import.button", { count: selected.length })}
				icon={ImportIcon}
				isBusy={isPending}
				disabled={selected.length === 0 || disabledReason !== null}
				onPress={startImport}
			/>
		</View>
	);
	const emptyState = data[0] && (
		<EmptyState
			states={states}
			icon={FileIcon}
			title={t("files.import.noFiles.title")}
			message={t("files.import.noFiles.message", { manager: instance.name })}
		>
			<Button label={t("files.import.noFiles.action")} variant="secondary" onPress={refetch} />
		</EmptyState>
	);
	return (
		<Screen
			title={t("files.import.title")}
			artwork={{ instanceId: instance.id, location: item.title?.poster }}
			onRefresh={refetch}
			footer={footer}
		>
			<ScreenList
				data={candidates}
				keyExtractor={({ path }) => path}
				renderItem={({ item: candidate }) => (
					<View style={styles.column}>
						<CandidateCard
							item={item}
							candidate={candidate}
							onCorrect={(correction) => correctCandidate(candidate.path, correction)}
							onToggle={() => editCandidate(candidate.path, { isSelected: !candidate.isSelected })}
							onChangeMatch={() => openPicker(candidate)}
						/>
					</View>
				)}
				ListHeaderComponent={
					<View style={styles.column}>
						<ItemSummary item={item} />
						{hasLoadFailed(states) ? (
							<LoadFailureState states={states} />
						) : (
							<LoadNotices states={states} />
						)}
						{(isLoading || candidates.length > 0) && (
							<SectionHeader
								title={t("files.import.files")}
								detail={
									isLoading
										? t("files.import.reading")
										: t("files.import.selectedCount", {
												count: selected.length,
												total: candidates.length,
											})
								}
							/>
						)}
						{isLoading && <CandidateSkeleton />}
					</View>
				}
				ListEmptyComponent={emptyState}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	column: { width: "100%", maxWidth: READABLE_WIDTH, alignSelf: "center" },
	summary: { flexDirection: "row", alignItems: "center", gap: 14, paddingBottom: 12 },
	summaryText: { flex: 1, gap: 4 },
	badge: { flexDirection: "row" },
	footer: { gap: 8 },
});

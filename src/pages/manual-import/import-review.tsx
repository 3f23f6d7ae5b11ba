import { useMutation } from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { hasLoadFailed, LoadFailureState } from "~/components/load-failure";
import { LoadNotices } from "~/components/load-notices";
import { RowPoster } from "~/components/queue/row-poster";
import { Screen } from "~/components/screen/screen";
import { goBack } from "~/components/screen/screen-header";
import { ScreenList } from "~/components/screen/screen-list";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { describeParts } from "~/i18n/describe-parts";
import { formatReleaseName, joinLabels } from "~/i18n/format";
import type { Instance } from "~/models/instances/instance";
import { type CandidateEdit, reviewCandidates } from "~/models/library/manual-import";
import type { ImportCandidate, QueueItem } from "~/models/queue/queue-item";
import { Button } from "~/primitives/button";
import { FileIcon, ImportIcon } from "~/primitives/icons";
import { MessagePanel } from "~/primitives/message-panel";
import { SectionHeader } from "~/primitives/section";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Text } from "~/primitives/text";
import { showToast } from "~/primitives/toast";
import { getImportCandidatesQuery, importCandidates } from "~/queries/library/manual-import";
import { useInstanceQueries } from "~/queries/use-instance-queries";
import { useRuntime } from "~/runtime/app-runtime";
import { READABLE_WIDTH } from "~/theme/tokens";
import { CandidateCard, CandidateSkeleton } from "./candidate-card";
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
	const disabledReason = offlineReason ?? (hasConflict ? t("queue.import.conflictHint") : null);
	const { mutate, isPending } = useMutation({
		mutationFn: (files: ImportCandidate[]) => importCandidates(runtime, item, files),
		onSuccess: (_result, files) =>
			showToast({ title: t("queue.import.done", { count: files.length }) }),
	});

	function startImport(): void {
		// An import can take minutes, and going back would then close whichever screen the user has opened since.
		mutate(selected, { onSuccess: () => navigation.isFocused() && goBack() });
	}

	function editCandidate(path: string, edit: CandidateEdit): void {
		setEditsByPath((edits) => ({ ...edits, [path]: { ...edits[path], ...edit } }));
	}

	function openPicker({ path, name, match }: ImportCandidate): void {
		openSheet(
			<TitlePicker
				instance={instance}
				fileName={name}
				suggestedTitleId={match?.titleId ?? item.title?.titleId}
				onMatch={(chosenMatch) => editCandidate(path, { match: chosenMatch, isSelected: true })}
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
				label={t("queue.import.button", { count: selected.length })}
				icon={ImportIcon}
				isBusy={isPending}
				disabled={selected.length === 0 || disabledReason !== null}
				onPress={startImport}
			/>
		</View>
	);
	const emptyState = data[0] && (
		<MessagePanel
			icon={FileIcon}
			title={t("queue.import.noFiles.title")}
			message={t("queue.import.noFiles.message", { manager: instance.name })}
		>
			<Button label={t("queue.import.noFiles.action")} variant="secondary" onPress={refetch} />
		</MessagePanel>
	);
	return (
		<Screen
			title={t("queue.import.title")}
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
							candidate={candidate}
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
								title={t("queue.import.files")}
								detail={
									isLoading
										? t("queue.import.reading")
										: t("queue.import.selectedCount", {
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
	footer: { gap: 8 },
});

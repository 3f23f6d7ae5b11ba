import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { toFailure } from "~/api/http/service-error";
import { useCloseSheetWhen } from "~/hooks/use-close-sheet-when";
import { describeFailure } from "~/i18n/describe-failure";
import { formatPercent, joinLabels } from "~/i18n/format";
import { formatEpisode, formatLanguage } from "~/i18n/format-subtitles";
import type { SubtitleCandidate, SubtitleItem } from "~/models/subtitles/subtitle";
import { Badge } from "~/primitives/badge";
import { Button } from "~/primitives/button";
import { IconButton } from "~/primitives/icon-button";
import { DownloadIcon } from "~/primitives/icons";
import { Notice } from "~/primitives/notice";
import { RowGroup } from "~/primitives/row-group";
import { Sheet } from "~/primitives/sheet/sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Text } from "~/primitives/text";
import { downloadSubtitleWrite } from "~/queries/subtitles/subtitle-writes";
import { getSubtitleCandidatesQuery } from "~/queries/subtitles/subtitles";
import { useWrite } from "~/queries/use-write";
import { useRuntime } from "~/runtime/app-runtime";
import { SearchProgress } from "../search-progress";

const GOOD_SCORE_PERCENT = 90;

function CandidateList({
	item,
	candidates,
}: {
	item: SubtitleItem;
	candidates: SubtitleCandidate[];
}) {
	const { t } = useTranslation();
	const download = useWrite(downloadSubtitleWrite);
	const pendingKey = download.isPending ? download.input?.candidate.key : undefined;
	useCloseSheetWhen(download.report?.outcome === "confirmed");

	if (candidates.length === 0) return <Notice tone="neutral" title={t("subtitles.manual.empty")} />;
	return (
		<RowGroup footnote={t("subtitles.manual.note")}>
			{candidates.map((candidate) => {
				const { key, provider, releaseName, scorePercent } = candidate;
				const language = formatLanguage(candidate.language);
				const isDownloading = pendingKey === key;
				return (
					<View key={key} style={styles.row}>
						<View style={styles.text}>
							<View style={styles.heading}>
								<Text variant="rowTitle">{language}</Text>
								<Badge
									label={t("subtitles.manual.score", { percent: formatPercent(scorePercent) })}
									tone={scorePercent >= GOOD_SCORE_PERCENT ? "success" : "warning"}
								/>
							</View>
							{releaseName && (
								<Text variant="caption" numberOfLines={2}>
									{releaseName}
								</Text>
							)}
							<Text variant="caption" color="secondary">
								{provider}
							</Text>
						</View>
						<IconButton
							icon={DownloadIcon}
							shape="circle"
							label={t("subtitles.manual.download", { language, provider })}
							isBusy={isDownloading}
							disabled={download.isPending && !isDownloading}
							onPress={() => download.send({ item, candidate })}
						/>
					</View>
				);
			})}
		</RowGroup>
	);
}

/** Closing the sheet cancels a running search. */
export function ManualSearchSheet({ item }: { item: SubtitleItem }) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const {
		data: candidates,
		error,
		isFetching,
		refetch,
	} = useQuery({
		...getSubtitleCandidatesQuery(useRuntime(), item),
		refetchOnWindowFocus: false,
	});
	return (
		<Sheet
			title={t("subtitles.manual.open")}
			subtitle={joinLabels(item.title, formatEpisode(item))}
		>
			{isFetching ? (
				<SearchProgress source="subtitleProviders" onCancel={closeSheet} />
			) : (
				<>
					{error ? (
						<Notice tone="error" {...describeFailure(toFailure(error))} />
					) : (
						candidates && <CandidateList item={item} candidates={candidates} />
					)}
					<Button
						label={t("subtitles.manual.again")}
						variant="secondary"
						onPress={() => refetch()}
					/>
				</>
			)}
		</Sheet>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 10 },
	text: { flex: 1, gap: 3 },
	heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
});

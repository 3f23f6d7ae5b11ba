import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import {
	describeReason,
	describeReasonShare,
	REASON_TONES,
} from "~/components/library/missing-reason/reason-text";
import { memoizeByValue } from "~/components/memoize-by-value";
import { OpenRowHighlight } from "~/components/navigation/open-row-highlight";
import { openEpisode, openTitle } from "~/components/navigation/title-links";
import { useDetailLink } from "~/components/navigation/use-detail-link";
import { RowPoster } from "~/components/queue/row-poster";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { joinLabels } from "~/i18n/format";
import type { BacklogRow } from "~/models/library/backlog";
import { type ReasonEvidence, summarizeMissingReasons } from "~/models/library/missing-reason";
import { ChoiceMark } from "~/primitives/choice-row";
import { IconButton } from "~/primitives/icon-button";
import { SearchIcon } from "~/primitives/icons";
import { Pressable } from "~/primitives/pressable";
import { SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { describeRowSubject, formatReleaseAge, formatRowScope } from "./row-text";
import { useAmbiguousInstanceName } from "./use-instance-name";

type BacklogRowViewProps = {
	row: BacklogRow;
	/** Undefined while it is loading. */
	evidence: ReasonEvidence | undefined;
	now: number;
	isSearching: boolean;
	/** Undefined outside selection mode. */
	isSelected: boolean | undefined;
	onToggle(row: BacklogRow): void;
	onSearch(row: BacklogRow): void;
};

function ReasonLine({ row, evidence, now }: Pick<BacklogRowViewProps, "row" | "evidence" | "now">) {
	const summary = evidence && summarizeMissingReasons(row.items, evidence);
	if (!summary) return <SkeletonLine variant="caption" width="55%" />;
	if (summary.reason.type === "unknown") return null;
	const tone = REASON_TONES[summary.reason.type];
	return (
		<Text variant="caption" color={tone === "neutral" ? "secondary" : tone}>
			{joinLabels(describeReason(summary, now), describeReasonShare(summary))}
		</Text>
	);
}

function openRow({ scope, items: [{ instanceId }] }: BacklogRow): void {
	if (scope.type === "part") openEpisode(instanceId, scope.titleId, scope.partId);
	else openTitle(instanceId, scope.titleId);
}

function BacklogRowContent({
	row,
	evidence,
	now,
	isSearching,
	isSelected,
	onToggle,
	onSearch,
}: BacklogRowViewProps) {
	const { t } = useTranslation();
	const [item] = row.items;
	const instanceLabel = useAmbiguousInstanceName(item.instanceId);
	const disabledReason = useWriteDisabledReason(item.instanceId);
	const { scope } = row;
	const { isOpen, openDetail } = useDetailLink({
		instanceId: item.instanceId,
		titleId: scope.titleId,
		episodeId: scope.type === "part" ? scope.partId : undefined,
	});
	const isSelecting = isSelected !== undefined;
	return (
		<View testID="backlog-row" style={styles.row}>
			{isOpen && <OpenRowHighlight />}
			<Pressable
				role={isSelecting ? "checkbox" : "button"}
				aria-checked={isSelected}
				onPress={() => (isSelecting ? onToggle(row) : openDetail(() => openRow(row)))}
				onLongPress={() => onToggle(row)}
				style={styles.content}
			>
				<RowPoster instanceId={item.instanceId} title={item.title} />
				<View style={styles.lines}>
					<Text variant="rowTitle" numberOfLines={2}>
						{item.title.title}
					</Text>
					<Text variant="caption" color="secondary">
						{joinLabels(
							describeRowSubject(row),
							item.fileQuality,
							formatReleaseAge(item, now),
							instanceLabel,
						)}
					</Text>
					<ReasonLine row={row} evidence={evidence} now={now} />
				</View>
				{isSelecting && <ChoiceMark isSelected={isSelected} role="checkbox" />}
			</Pressable>
			{!isSelecting && (
				<IconButton
					icon={SearchIcon}
					shape="circle"
					label={t("wanted.search.row", {
						subject: joinLabels(item.title.title, formatRowScope(row)),
					})}
					disabled={disabledReason !== null}
					isBusy={isSearching}
					onPress={() => onSearch(row)}
				/>
			)}
		</View>
	);
}

/** Each instance's response rebuilds every row and its evidence, although most of them keep their values. */
export const BacklogRowView = memoizeByValue(BacklogRowContent);

const styles = StyleSheet.create((theme) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: 8,
		borderBottomWidth: StyleSheet.hairlineWidth,
		borderBottomColor: theme.colors.divider,
	},
	content: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 10 },
	lines: { flex: 1, gap: 1 },
}));

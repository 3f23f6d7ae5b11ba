import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { describeParts } from "~/i18n/describe-parts";
import { formatBytes, formatReleaseName, joinLabels } from "~/i18n/format";
import type { Correction, ImportMatch, ReviewedCandidate } from "~/models/library/manual-import";
import type { QueueItem } from "~/models/queue/queue-item";
import { Card } from "~/primitives/card";
import { Chip } from "~/primitives/chip";
import { ChoiceRow } from "~/primitives/choice-row";
import { Divider } from "~/primitives/divider";
import { Icon } from "~/primitives/icon";
import { ChevronDownIcon, ChevronRightIcon, LinkIcon, WarningIcon } from "~/primitives/icons";
import { Pressable } from "~/primitives/pressable";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Skeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { useIsNarrow } from "~/primitives/use-is-wide";
import { getImportRejectionsQuery } from "~/queries/library/manual-import";
import { useRuntime } from "~/runtime/app-runtime";
import { useInstance } from "~/state/instances";
import { LanguageSheet, QualitySheet } from "./correction-sheets";

type CandidateCardProps = {
	item: QueueItem;
	candidate: ReviewedCandidate;
	onCorrect(correction: Correction): void;
	onToggle(): void;
	onChangeMatch(): void;
};

/** Lists each part, where `describeParts` would shorten several episodes to their season. */
function describeMatch({ title, parts }: ImportMatch): string {
	return joinLabels(title, parts.map((part) => describeParts([part])).join(", "));
}

/** The manager's objections to the candidate as it is now. Null while a correction is being evaluated. */
function useRejections(item: QueueItem, candidate: ReviewedCandidate): string[] | null {
	const { t } = useTranslation();
	const name = useInstance(item.instanceId)?.name;
	const needsEvaluation = candidate.isCorrected && candidate.match !== null;
	const { data, error } = useQuery({
		...getImportRejectionsQuery(useRuntime(), item, candidate),
		enabled: needsEvaluation,
	});
	if (!needsEvaluation) return candidate.rejections;
	return data ?? (error ? [t("files.import.unevaluated", { name })] : null);
}

export function CandidateCard({
	item,
	candidate,
	onToggle,
	onCorrect,
	onChangeMatch,
}: CandidateCardProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const isNarrow = useIsNarrow();
	const { name, match, quality, languages, hasConflict } = candidate;
	const rejections = useRejections(item, candidate);
	const warnings = [...(hasConflict ? [t("files.import.conflict")] : []), ...(rejections ?? [])];
	const isAccepted = match !== null && warnings.length === 0;
	const sheetProps = { instanceId: item.instanceId, candidate, onCorrect };
	const qualityLabel = quality?.name ?? t("files.import.unknown");
	const languageLabel =
		languages?.map((language) => language.name).join(", ") || t("files.import.unknown");
	return (
		<Card testID="import-candidate" style={styles.card}>
			<ChoiceRow
				role="checkbox"
				title={formatReleaseName(name)}
				subtitle={formatBytes(candidate.sizeBytes)}
				isSelected={candidate.isSelected}
				onPress={match ? onToggle : onChangeMatch}
			/>
			<Divider />
			<Pressable onPress={onChangeMatch} style={styles.match}>
				<Icon
					glyph={isAccepted ? LinkIcon : WarningIcon}
					size={18}
					color={isAccepted ? "success" : "warning"}
				/>
				<View style={styles.matchText}>
					<Text variant="label">{match ? describeMatch(match) : t("files.import.unmatched")}</Text>
					{rejections === null && (
						<Text variant="caption" color="secondary">
							{t("files.import.evaluating")}
						</Text>
					)}
					{warnings.map((warning) => (
						<Text key={warning} variant="caption" color="warning">
							{warning}
						</Text>
					))}
				</View>
				{!isNarrow && (
					<Text color="secondary">{t(match ? "files.import.change" : "files.import.choose")}</Text>
				)}
				<Icon glyph={ChevronRightIcon} size={16} color="secondary" />
			</Pressable>
			<View style={styles.chips}>
				<Chip
					icon={ChevronDownIcon}
					label={qualityLabel}
					aria-label={t("files.import.qualityLabel", { value: qualityLabel })}
					onPress={() => openSheet(<QualitySheet {...sheetProps} />)}
				/>
				{languages && (
					<Chip
						icon={ChevronDownIcon}
						label={languageLabel}
						aria-label={t("files.import.languageLabel", { value: languageLabel })}
						onPress={() => openSheet(<LanguageSheet {...sheetProps} />)}
					/>
				)}
			</View>
		</Card>
	);
}

export function CandidateSkeleton() {
	return (
		<View style={styles.skeleton}>
			<Skeleton height={164} radius={16} />
			<Skeleton height={164} radius={16} />
		</View>
	);
}

const styles = StyleSheet.create({
	card: { paddingTop: 2, paddingBottom: 8, marginBottom: 10 },
	match: { flexDirection: "row", alignItems: "center", gap: 8, minHeight: 48, paddingVertical: 8 },
	chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
	matchText: { flex: 1 },
	skeleton: { gap: 10 },
});

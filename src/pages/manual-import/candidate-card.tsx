import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { describeParts } from "~/i18n/describe-parts";
import { formatBytes, formatReleaseName, joinLabels } from "~/i18n/format";
import type { ReviewedCandidate } from "~/models/library/manual-import";
import type { ImportMatch } from "~/models/queue/queue-item";
import { Card } from "~/primitives/card";
import { ChoiceRow } from "~/primitives/choice-row";
import { Divider } from "~/primitives/divider";
import { Icon } from "~/primitives/icon";
import { ChevronRightIcon, LinkIcon, WarningIcon } from "~/primitives/icons";
import { Pressable } from "~/primitives/pressable";
import { Skeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";

type CandidateCardProps = {
	candidate: ReviewedCandidate;
	onToggle(): void;
	onChangeMatch(): void;
};

/** Names every part, because the user is checking exactly this. */
function describeMatch({ title, parts }: ImportMatch): string {
	return joinLabels(title, parts.map((part) => describeParts([part])).join(", "));
}

export function CandidateCard({ candidate, onToggle, onChangeMatch }: CandidateCardProps) {
	const { t } = useTranslation();
	const { name, match, rejections, hasConflict } = candidate;
	const warnings = hasConflict ? [t("queue.import.conflict"), ...rejections] : rejections;
	return (
		<Card testID="import-candidate" style={styles.card}>
			<ChoiceRow
				role="checkbox"
				title={formatReleaseName(name)}
				subtitle={joinLabels(formatBytes(candidate.sizeBytes), candidate.quality)}
				isSelected={candidate.isSelected}
				onPress={match ? onToggle : onChangeMatch}
			/>
			<Divider />
			<Pressable onPress={onChangeMatch} style={styles.match}>
				<Icon
					glyph={match && !hasConflict ? LinkIcon : WarningIcon}
					size={18}
					color={match && !hasConflict ? "success" : "warning"}
				/>
				<View style={styles.matchText}>
					<Text variant="label">{match ? describeMatch(match) : t("queue.import.unmatched")}</Text>
					{warnings.map((warning) => (
						<Text key={warning} variant="caption" color="warning">
							{warning}
						</Text>
					))}
				</View>
				<Text color="secondary">{t(match ? "queue.import.change" : "queue.import.choose")}</Text>
				<Icon glyph={ChevronRightIcon} size={16} color="secondary" />
			</Pressable>
		</Card>
	);
}

export function CandidateSkeleton() {
	return (
		<View style={styles.skeleton}>
			<Skeleton height={112} radius={16} />
			<Skeleton height={112} radius={16} />
		</View>
	);
}

const styles = StyleSheet.create({
	card: { paddingTop: 2, paddingBottom: 0, marginBottom: 10 },
	match: { flexDirection: "row", alignItems: "center", gap: 8, minHeight: 48, paddingVertical: 8 },
	matchText: { flex: 1 },
	skeleton: { gap: 10 },
});

import { useTranslation } from "react-i18next";
import { useNow } from "~/hooks/use-now";
import { describeFailure } from "~/i18n/describe-failure";
import { formatAge, joinLabels } from "~/i18n/format";
import { canDiagnose, listDiagnosisFixes, listReasonFixes } from "~/models/library/missing-fix";
import type { ReasonSummary } from "~/models/library/missing-reason";
import type { ReleaseDiagnosis } from "~/models/library/release-diagnosis";
import type { Title, TitleScope } from "~/models/library/title";
import { Button } from "~/primitives/button";
import { ClockIcon, DownloadIcon, UnmonitoredIcon } from "~/primitives/icons";
import { Notice } from "~/primitives/notice";
import { ProgressBar } from "~/primitives/progress-bar";
import { Skeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { useMissingReason } from "~/queries/library/use-missing-reason";
import { useReleaseDiagnosis } from "~/queries/library/use-release-diagnosis";
import { FixButtons } from "./fix-buttons";
import {
	describeReason,
	describeReasonShare,
	explainReason,
	formatItemLabel,
	REASON_TONES,
} from "./reason-text";
import { RejectionList } from "./rejection-list";

const REASON_ICONS: Partial<Record<ReasonSummary["reason"]["type"], typeof ClockIcon>> = {
	downloading: DownloadIcon,
	importing: DownloadIcon,
	delayed: ClockIcon,
	unreleased: ClockIcon,
	unmonitored: UnmonitoredIcon,
};

type MissingReasonCardProps = { title: Title; scope: TitleScope };

type ReasonNoticeProps = MissingReasonCardProps & { summary: ReasonSummary; instanceName: string };

function getDiagnosisResult({ releaseCount, acceptedCount }: ReleaseDiagnosis) {
	if (releaseCount === 0) return "noReleases";
	return acceptedCount === 0 ? "allRejected" : "available";
}

function ReasonNotice({ title, scope, summary, instanceName: name }: ReasonNoticeProps) {
	const { t } = useTranslation();
	const now = useNow();
	const { reason, item } = summary;
	const search = useReleaseDiagnosis(title.instanceId, item.scope);
	const buttonProps = { title, scope, summary, onDiagnose: search.start };
	// For a season or a title, the card names the one item that a release search covers.
	const itemLabel = scope.type === item.scope.type ? undefined : formatItemLabel(item);

	if (search.isSearching) {
		return (
			<Notice
				tone="progress"
				isBusy
				title={joinLabels(itemLabel, t("search.progress.indexers"))}
				message={t("search.progress.note")}
			>
				<Button label={t("common.cancel")} variant="secondary" isCompact onPress={search.cancel} />
			</Notice>
		);
	}
	const failureText = search.failure && describeFailure(search.failure, name);
	const failureLine = failureText && (
		<Text variant="caption" color="error" role="alert">
			{t("wanted.diagnosis.failed", failureText)}
		</Text>
	);
	if (search.diagnosis && canDiagnose(reason)) {
		const { releaseCount, acceptedCount, groups } = search.diagnosis;
		const result = getDiagnosisResult(search.diagnosis);
		return (
			<Notice
				tone={result === "available" ? "success" : "warning"}
				title={joinLabels(itemLabel, t(`wanted.diagnosis.${result}.title`))}
				message={t(`wanted.diagnosis.${result}.message`, {
					name,
					count: releaseCount,
					rejectedCount: releaseCount - acceptedCount,
					age: formatAge(search.searchedAt, now),
				})}
			>
				{groups.length > 0 && <RejectionList groups={groups} />}
				{failureLine}
				<FixButtons {...buttonProps} fixes={listDiagnosisFixes(search.diagnosis)} />
			</Notice>
		);
	}
	return (
		<Notice
			tone={REASON_TONES[reason.type]}
			icon={REASON_ICONS[reason.type]}
			title={joinLabels(
				summary.matchCount === 1 && itemLabel,
				describeReason(summary, now),
				describeReasonShare(summary),
			)}
			message={explainReason(summary, name)}
		>
			{reason.type === "downloading" && <ProgressBar percent={reason.percent} />}
			{failureLine}
			<FixButtons {...buttonProps} fixes={listReasonFixes(reason)} />
		</Notice>
	);
}

/** Why `scope` lacks a file, with the fixes and "Find out why". It renders nothing when no file is missing. */
export function MissingReasonCard({ title, scope }: MissingReasonCardProps) {
	const { t } = useTranslation();
	const { summary, state } = useMissingReason(title.instanceId, scope);
	if (summary === null || !state) return null;
	const instanceName = state.instance.name;
	if (summary)
		return (
			<ReasonNotice title={title} scope={scope} summary={summary} instanceName={instanceName} />
		);
	if (!state.failure) return <Skeleton height={128} radius={16} />;
	return (
		<Notice
			tone="neutral"
			title={t("wanted.reason.unknown.title")}
			message={describeFailure(state.failure, instanceName).message}
		/>
	);
}

import { useTranslation } from "react-i18next";
import { FileCard } from "~/components/library/files/file-card";
import { MissingReasonCard } from "~/components/library/missing-reason";
import { getTitleTarget } from "~/components/library/use-scope-actions";
import { useNow } from "~/hooks/use-now";
import type { Title, TitleDetail } from "~/models/library/title";
import { ClockIcon } from "~/primitives/icons";
import { Notice } from "~/primitives/notice";
import { useMissingReason } from "~/queries/library/use-missing-reason";
import { describeAirTime } from "./part-status";

type TitleStateProps = { title: Title; detail: TitleDetail | undefined; hasDownloadRows: boolean };

function NextEpisodeNotice({ airsAt }: { airsAt: string }) {
	const { t } = useTranslation();
	const now = useNow();
	const airTime = Date.parse(airsAt);
	if (!(airTime > now)) return null;
	return (
		<Notice
			tone="neutral"
			icon={ClockIcon}
			title={t("title.nextEpisode")}
			message={describeAirTime(airTime, now)}
		/>
	);
}

/** The title's download rows already show the progress, so the card does not repeat it. */
function ReasonCard({ title, hasDownloadRows }: Omit<TitleStateProps, "detail">) {
	const { scope } = getTitleTarget(title);
	const { summary } = useMissingReason(title.instanceId, scope);
	if (hasDownloadRows && summary?.reason.type === "downloading") return null;
	return <MissingReasonCard title={title} scope={scope} />;
}

/** The main card: the file that is on disk, or why one is missing. */
export function TitleState({ title, detail, hasDownloadRows }: TitleStateProps) {
	const target = getTitleTarget(title);
	const reasonCard = <ReasonCard title={title} hasDownloadRows={hasDownloadRows} />;
	if (title.kind === "movie" || title.kind === "audiobook") {
		if (!title.hasFile) return reasonCard;
		const entryFile = { name: null, quality: title.fileQuality, sizeBytes: title.sizeBytes };
		return (
			<FileCard target={target} savedFiles={detail?.files.length ? detail.files : [entryFile]} />
		);
	}
	return (
		<>
			{title.isIncomplete && reasonCard}
			{title.kind === "series" && title.nextReleaseAt && (
				<NextEpisodeNotice airsAt={title.nextReleaseAt} />
			)}
		</>
	);
}

import { useTranslation } from "react-i18next";
import { AllClear } from "~/components/empty-state";
import { ReplaceSheet } from "~/components/library/replace-sheet";
import { openTitle } from "~/components/navigation/title-links";
import { QueryFailureNotice } from "~/components/query-failure-notice";
import { useInstanceLabel } from "~/hooks/use-instance-label";
import { useVideoLibrary } from "~/hooks/use-video-library";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { joinLabels } from "~/i18n/format";
import { findLibraryEntries } from "~/models/discovery/discovery";
import type { Title, TitleScope } from "~/models/library/title";
import type { MediaIssue } from "~/models/requests/media-issue";
import { Button } from "~/primitives/button";
import { LibraryIcon, ReplaceIcon } from "~/primitives/icons";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Text } from "~/primitives/text";
import { getTitlePartsQuery } from "~/queries/library/title-detail";
import { useInstanceQuery } from "~/queries/use-instance-queries";
import { useRuntime } from "~/runtime/app-runtime";
import { formatIssueScope } from "../issue-labels";

function OpenButton({ title }: { title: Title }) {
	const { t } = useTranslation();
	return (
		<Button
			label={joinLabels(t("discover.openInLibrary"), useInstanceLabel(title.instanceId))}
			icon={LibraryIcon}
			variant="secondary"
			onPress={() => openTitle(title.instanceId, title.remoteId)}
		/>
	);
}

type ReplaceButtonProps = {
	title: Title;
	/** Undefined while the episode is being looked up. */
	scope: TitleScope | undefined;
	scopeLabel?: string;
	/** Names the instance, when several libraries have the title. */
	instanceLabel: string | null;
};

function ReplaceButton({
	title: { instanceId },
	scope,
	scopeLabel,
	instanceLabel,
}: ReplaceButtonProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const disabledReason = useWriteDisabledReason(instanceId);
	return (
		<Button
			label={joinLabels(t("issues.replace"), instanceLabel)}
			icon={ReplaceIcon}
			variant="secondary"
			isBusy={!scope}
			disabled={disabledReason !== null}
			onPress={() =>
				scope &&
				openSheet(<ReplaceSheet instanceId={instanceId} scope={scope} scopeLabel={scopeLabel} />)
			}
		/>
	);
}

type EntryActionProps = { issue: MediaIssue; title: Title; instanceLabel: string | null };

function EpisodeAction({ issue, title, instanceLabel }: EntryActionProps) {
	const { data: episodes, result } = useInstanceQuery(
		getTitlePartsQuery(useRuntime(), title, issue.seasonNumber ?? 0),
	);
	const episode = episodes?.find(({ number }) => Number(number) === issue.episodeNumber);
	if (!episodes && result.error)
		return (
			<QueryFailureNotice error={result.error} instanceName={undefined} onRetry={result.refetch} />
		);
	if (episodes && !episode?.file) return <OpenButton title={title} />;
	return (
		<ReplaceButton
			title={title}
			scope={episode && { type: "part", titleId: title.remoteId, partId: episode.id }}
			scopeLabel={joinLabels(formatIssueScope(issue), episode?.title)}
			instanceLabel={instanceLabel}
		/>
	);
}

/** An issue about a whole season or series names no file, so it leads to the title instead. */
function EntryAction(props: EntryActionProps) {
	const { issue, title, instanceLabel } = props;
	if (issue.episodeNumber !== null) return <EpisodeAction {...props} />;
	if (issue.kind === "series" || !title.hasFile) return <OpenButton title={title} />;
	const scope = { type: "title", titleId: title.remoteId } as const;
	return <ReplaceButton title={title} scope={scope} instanceLabel={instanceLabel} />;
}

/** One button for each library that has the issue's title. */
export function LibraryActions({ issue }: { issue: MediaIssue }) {
	const { t } = useTranslation();
	const { titles, states } = useVideoLibrary();
	const entries = findLibraryEntries(titles, issue);
	if (entries.length === 0) {
		return (
			<AllClear states={states} isInline>
				<Text variant="caption" color="secondary" align="center">
					{t("issues.notInLibrary")}
				</Text>
			</AllClear>
		);
	}
	return entries.map((title) => {
		const manager = states.find(({ instance }) => instance.id === title.instanceId)?.instance;
		const instanceLabel = entries.length > 1 ? (manager?.name ?? null) : null;
		return (
			<EntryAction
				key={title.instanceId}
				issue={issue}
				title={title}
				instanceLabel={instanceLabel}
			/>
		);
	});
}

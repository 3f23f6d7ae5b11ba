import { useTranslation } from "react-i18next";
import { EmptyState } from "~/components/empty-state";
import type { FailureText } from "~/i18n/describe-failure";
import type { Release } from "~/models/library/release";
import { Button } from "~/primitives/button";
import { ErrorIcon, ReleasesIcon } from "~/primitives/icons";
import { MessagePanel } from "~/primitives/message-panel";
import type { InstanceLoadState } from "~/queries/use-instance-queries";

type NoReleasesProps = {
	/** The unfiltered result. Undefined when the search failed or was cancelled. */
	releases: Release[] | undefined;
	state: InstanceLoadState;
	failureText: FailureText | null;
	onSearch(): void;
	onShowAll(): void;
};

/** Why the list has no rows, and the action that can give it some. */
export function NoReleases({ releases, state, failureText, onSearch, onShowAll }: NoReleasesProps) {
	const { t } = useTranslation();
	if (releases?.length) {
		return (
			<MessagePanel
				icon={ReleasesIcon}
				isAtTop
				title={t("title.releases.empty.noMatch.title")}
				message={t("title.releases.empty.noMatch.message")}
			>
				<Button label={t("title.releases.showAll")} onPress={onShowAll} />
			</MessagePanel>
		);
	}
	const searchButton = <Button label={t("title.releases.searchAgain")} onPress={onSearch} />;
	if (failureText) {
		return (
			<MessagePanel icon={ErrorIcon} iconColor="error" {...failureText}>
				{searchButton}
			</MessagePanel>
		);
	}
	const reason = releases ? "none" : "cancelled";
	const panel = {
		icon: ReleasesIcon,
		title: t(`title.releases.empty.${reason}.title`),
		message: t(`title.releases.empty.${reason}.message`),
		children: searchButton,
	};
	return releases ? <EmptyState states={[state]} {...panel} /> : <MessagePanel {...panel} />;
}

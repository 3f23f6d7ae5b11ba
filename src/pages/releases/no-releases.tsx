import { useTranslation } from "react-i18next";
import type { FailureText } from "~/i18n/describe-failure";
import type { Release } from "~/models/release";
import { Button } from "~/primitives/button";
import { EmptyState } from "~/primitives/empty-state";
import { ErrorIcon, ReleasesIcon } from "~/primitives/icons";

type NoReleasesProps = {
	/** The unfiltered result. Undefined when the search failed or was cancelled. */
	releases: Release[] | undefined;
	failureText: FailureText | null;
	onSearch(): void;
	onShowAll(): void;
};

/** Why the list has no rows, and the action that can give it some. */
export function NoReleases({ releases, failureText, onSearch, onShowAll }: NoReleasesProps) {
	const { t } = useTranslation();
	if (releases?.length) {
		return (
			<EmptyState
				icon={ReleasesIcon}
				title={t("title.releases.empty.noneApproved.title")}
				message={t("title.releases.empty.noneApproved.message")}
			>
				<Button label={t("title.releases.showAll")} onPress={onShowAll} />
			</EmptyState>
		);
	}
	const searchButton = <Button label={t("title.releases.searchAgain")} onPress={onSearch} />;
	if (failureText) {
		return (
			<EmptyState icon={ErrorIcon} iconColor="error" {...failureText}>
				{searchButton}
			</EmptyState>
		);
	}
	const reason = releases ? "none" : "cancelled";
	return (
		<EmptyState
			icon={ReleasesIcon}
			title={t(`title.releases.empty.${reason}.title`)}
			message={t(`title.releases.empty.${reason}.message`)}
		>
			{searchButton}
		</EmptyState>
	);
}

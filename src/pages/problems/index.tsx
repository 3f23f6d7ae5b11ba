import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CardList } from "~/components/card-list";
import { EmptyState } from "~/components/empty-state";
import { Screen } from "~/components/screen/screen";
import { goBack } from "~/components/screen/screen-header";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { Button } from "~/primitives/button";
import { OfflineIcon, SuccessIcon } from "~/primitives/icons";
import { MessagePanel } from "~/primitives/message-panel";
import { Skeleton } from "~/primitives/skeleton";
import { useStackProblems } from "~/queries/instances/use-stack-problems";
import type { InstanceLoadState } from "~/queries/use-instance-queries";
import { isConnectedAtom } from "~/state/instance-checks";
import { ProblemCard } from "./problem-card";

const TINT = "#e0a030";

type NoProblemsProps = { states: InstanceLoadState[]; restoreButton: ReactNode };

/** `restoreButton` is null unless a problem has been dismissed. */
function NoProblems({ states, restoreButton }: NoProblemsProps) {
	const { t } = useTranslation();
	return (
		<>
			<EmptyState
				states={states}
				icon={SuccessIcon}
				iconColor="success"
				title={t(
					restoreButton ? "dashboard.problems.nothingNew" : "dashboard.problems.empty.title",
				)}
				message={t(
					restoreButton
						? "dashboard.problems.dismissedMessage"
						: "dashboard.problems.empty.message",
				)}
			>
				<Button label={t("dashboard.problems.empty.action")} variant="secondary" onPress={goBack} />
			</EmptyState>
			{restoreButton}
		</>
	);
}

export function ProblemsPage() {
	const { t } = useTranslation();
	const {
		overviews,
		problems,
		problemStates,
		dismissedProblems,
		dismissProblem,
		restoreProblems,
		refetch,
	} = useStackProblems();
	const isConnected = useAtomValue(isConnectedAtom);
	const isLoading =
		problems.length === 0 && overviews.some(({ metrics, failure }) => !metrics && !failure);
	const restoreButton =
		dismissedProblems.length > 0 ? (
			<Button
				label={t("dashboard.problems.restore", { count: dismissedProblems.length })}
				variant="plain"
				onPress={restoreProblems}
			/>
		) : null;

	function renderBody() {
		// Without a network every instance fails, which is one problem and not one per instance.
		if (!isConnected)
			return (
				<ScreenScroll>
					<MessagePanel
						icon={OfflineIcon}
						iconColor="warning"
						title={t("common.offline.title")}
						message={t("dashboard.problems.offline")}
					/>
				</ScreenScroll>
			);
		if (problems.length === 0 && !isLoading)
			return (
				<ScreenScroll>
					<NoProblems states={problemStates} restoreButton={restoreButton} />
				</ScreenScroll>
			);
		return (
			<CardList
				items={isLoading ? undefined : problems}
				getKey={({ key }) => key}
				renderCard={(problem) => (
					<ProblemCard problem={problem} onDismiss={() => dismissProblem(problem)} />
				)}
				skeleton={<Skeleton height={140} radius={16} />}
				header={null}
				emptyState={<NoProblems states={problemStates} restoreButton={restoreButton} />}
				footer={restoreButton}
			/>
		);
	}

	return (
		<Screen title={t("dashboard.problems.title")} tint={TINT} onRefresh={refetch}>
			{renderBody()}
		</Screen>
	);
}

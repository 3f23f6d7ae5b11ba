import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { CARD_LIST_PADDING, CardCell, useCardColumnCount } from "~/components/card-grid";
import { Screen } from "~/components/screen/screen";
import { goBack } from "~/components/screen/screen-header";
import { ScreenList } from "~/components/screen/screen-list";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import type { StackProblem } from "~/models/stack-problem";
import { Button } from "~/primitives/button";
import { EmptyState } from "~/primitives/empty-state";
import { OfflineIcon, SuccessIcon } from "~/primitives/icons";
import { createSkeletonItems, Skeleton } from "~/primitives/skeleton";
import { useStackOverview } from "~/queries/overview";
import { isConnectedAtom } from "~/state/instance-checks";
import { ProblemCard } from "./problem-card";

const TINT = "#e0a030";
const SKELETON_ITEMS = createSkeletonItems(4);

function NoProblems() {
	const { t } = useTranslation();
	return (
		<EmptyState
			icon={SuccessIcon}
			iconColor="success"
			title={t("dashboard.problems.empty.title")}
			message={t("dashboard.problems.empty.message")}
		>
			<Button label={t("dashboard.problems.empty.action")} variant="secondary" onPress={goBack} />
		</EmptyState>
	);
}

export function ProblemsPage() {
	const { t } = useTranslation();
	const { overviews, problems, refetch } = useStackOverview();
	const isConnected = useAtomValue(isConnectedAtom);
	const columnCount = useCardColumnCount();
	const isLoading = problems.length === 0 && overviews.some(({ figures }) => !figures);

	function renderBody() {
		// Without a network every instance fails, which is one problem and not one per instance.
		if (!isConnected)
			return (
				<ScreenScroll>
					<EmptyState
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
					<NoProblems />
				</ScreenScroll>
			);
		return (
			<ScreenList<StackProblem | null>
				// The list keeps the row heights of its previous column count unless it is recreated.
				key={columnCount}
				data={isLoading ? SKELETON_ITEMS : problems}
				numColumns={columnCount}
				horizontalPadding={CARD_LIST_PADDING}
				keyExtractor={(problem, index) => problem?.key ?? String(index)}
				getItemType={(problem) => problem?.type}
				renderItem={({ item }) => (
					<CardCell>
						{item ? <ProblemCard problem={item} /> : <Skeleton height={140} radius={16} />}
					</CardCell>
				)}
			/>
		);
	}

	return (
		<Screen title={t("dashboard.problems.title")} tint={TINT} onRefresh={refetch}>
			{renderBody()}
		</Screen>
	);
}

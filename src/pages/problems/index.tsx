import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { OfflineBanner } from "~/components/load-notices";
import { Screen } from "~/components/screen/screen";
import { goBack } from "~/components/screen/screen-header";
import { ScreenList } from "~/components/screen/screen-list";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { Button } from "~/primitives/button";
import { EmptyState } from "~/primitives/empty-state";
import { SuccessIcon } from "~/primitives/icons";
import { Skeleton } from "~/primitives/skeleton";
import { useStackOverview } from "~/queries/overview";
import { isConnectedAtom } from "~/state/instance-checks";
import { ProblemCard } from "./problem-card";

const TINT = "#e0a030";

function NoProblems({ isLoading }: { isLoading: boolean }) {
	const { t } = useTranslation();
	if (!useAtomValue(isConnectedAtom)) return <OfflineBanner />;
	if (isLoading) return <Skeleton height={128} radius={16} />;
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
	return (
		<Screen title={t("dashboard.problems.title")} tint={TINT} onRefresh={refetch}>
			{isConnected && problems.length > 0 ? (
				<ScreenList
					data={problems}
					keyExtractor={({ key }) => key}
					getItemType={({ type }) => type}
					renderItem={({ item }) => <ProblemCard problem={item} />}
				/>
			) : (
				<ScreenScroll>
					<NoProblems isLoading={overviews.some(({ figures }) => !figures)} />
				</ScreenScroll>
			)}
		</Screen>
	);
}

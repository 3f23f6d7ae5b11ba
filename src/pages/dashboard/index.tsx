import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { OfflineBanner } from "~/components/load-notices";
import { SpeedCard } from "~/components/queue/speed-card";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { useIsWide } from "~/hooks/use-is-wide";
import { useNow } from "~/hooks/use-now";
import { toDay, toMonth } from "~/models/calendar";
import { Button } from "~/primitives/button";
import { EmptyState } from "~/primitives/empty-state";
import { InstancesIcon } from "~/primitives/icons";
import { Section } from "~/primitives/section";
import { useCalendar } from "~/queries/calendar";
import { type StackOverview, useStackOverview } from "~/queries/overview";
import { isConnectedAtom } from "~/state/instance-checks";
import { CardGrid } from "./card-grid";
import { ProblemsCard } from "./problems-card";
import { UpcomingRow } from "./upcoming-row";
import { useLibraryPreload } from "./use-library-preload";

function Highlights({ queue, problems }: Pick<StackOverview, "queue" | "problems">) {
	const isWide = useIsWide();
	if (!useAtomValue(isConnectedAtom)) return <OfflineBanner />;
	const hasQueue = queue.states.length > 0;
	if (!hasQueue && problems.length === 0) return null;
	return (
		<View style={styles.highlights(isWide)}>
			{hasQueue && (
				<View style={styles.highlight(isWide, 3)}>
					<SpeedCard queue={queue} onPress={() => router.navigate("/queue")} />
				</View>
			)}
			{problems.length > 0 && (
				<View style={styles.highlight(isWide, 2)}>
					<ProblemsCard problems={problems} />
				</View>
			)}
		</View>
	);
}

export function DashboardPage() {
	const { t } = useTranslation();
	const { overviews, problems, queue, refetch } = useStackOverview();
	const calendar = useCalendar(toMonth(toDay(useNow())));
	useLibraryPreload();
	const openInstances = () => router.push("/instances");
	return (
		<Screen
			title={t("navigation.dashboard")}
			isRoot
			onRefresh={() => Promise.all([refetch(), calendar.refetch()])}
		>
			<ScreenScroll gap={8}>
				{overviews.length === 0 ? (
					<EmptyState
						icon={InstancesIcon}
						title={t("dashboard.allDisabled.title")}
						message={t("dashboard.allDisabled.message")}
					>
						<Button label={t("dashboard.allDisabled.action")} onPress={openInstances} />
					</EmptyState>
				) : (
					<>
						<Highlights queue={queue} problems={problems} />
						<Section
							title={t("dashboard.stack")}
							detail={t("dashboard.manage")}
							onPressDetail={openInstances}
						>
							<CardGrid overviews={overviews} />
						</Section>
						<UpcomingRow entriesByDay={calendar.entriesByDay} isLoading={calendar.isLoading} />
					</>
				)}
			</ScreenScroll>
		</Screen>
	);
}

const styles = StyleSheet.create({
	highlights: (isWide: boolean) => ({ flexDirection: isWide ? "row" : "column", gap: 8 }),
	highlight: (isWide: boolean, share: number) => ({ flex: isWide ? share : undefined }),
});

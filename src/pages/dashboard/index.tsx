import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { useNow } from "~/hooks/use-now";
import { toDay, toMonth } from "~/models/calendar/calendar";
import { Button } from "~/primitives/button";
import { InstancesIcon } from "~/primitives/icons";
import { MessagePanel } from "~/primitives/message-panel";
import { Section } from "~/primitives/section";
import { useCalendar } from "~/queries/calendar/calendar";
import { useStackOverview } from "~/queries/instances/overview";
import { Highlights } from "./highlights";
import { InstanceGrid } from "./instance-grid";
import { UpcomingRow } from "./upcoming-row";

export function DashboardPage() {
	const { t } = useTranslation();
	const stack = useStackOverview();
	const calendar = useCalendar(toMonth(toDay(useNow())));
	const openInstances = () => router.push("/instances");
	return (
		<Screen
			title={t("navigation.dashboard")}
			isRoot
			onRefresh={() => Promise.all([stack.refetch(), calendar.refetch()])}
		>
			<ScreenScroll gap={8}>
				{stack.overviews.length === 0 ? (
					<MessagePanel
						icon={InstancesIcon}
						title={t("dashboard.allDisabled.title")}
						message={t("dashboard.allDisabled.message")}
					>
						<Button label={t("dashboard.allDisabled.action")} onPress={openInstances} />
					</MessagePanel>
				) : (
					<>
						<Highlights {...stack} />
						<Section
							title={t("dashboard.stack")}
							detail={t("dashboard.manage")}
							onPressDetail={openInstances}
						>
							<InstanceGrid overviews={stack.overviews} />
						</Section>
						<UpcomingRow entriesByDay={calendar.entriesByDay} isLoading={calendar.isLoading} />
					</>
				)}
			</ScreenScroll>
		</Screen>
	);
}

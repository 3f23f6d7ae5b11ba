import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { UpcomingRow } from "~/components/calendar/upcoming-row";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { useFitsTwoColumns } from "~/hooks/use-content-width";
import { sortByIds } from "~/models/instances/card-order";
import type { Instance } from "~/models/instances/instance";
import { Button } from "~/primitives/button";
import { InstancesIcon } from "~/primitives/icons";
import { MessagePanel } from "~/primitives/message-panel";
import { Section } from "~/primitives/section";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { refreshInstances } from "~/queries/refresh";
import { useRuntime } from "~/runtime/app-runtime";
import { type DashboardSection, dashboardLayoutAtom } from "~/state/dashboard-layout";
import { filterEnabled, useEnabledInstances } from "~/state/instances";
import { ArrangeSheet } from "./arrange-sheet";
import { Arrivals } from "./arrivals";
import { DeferredScroll } from "./deferred-scroll";
import { DownloadsSection } from "./downloads-section";
import { Highlights } from "./highlights";
import { InstanceGrid } from "./instance-grid";
import { StatusLine } from "./status-line";
import { StreamingSection } from "./streaming-section";

/** Each section reads its own data, so that a poll renders only the sections that show it. */
function Sections({ instances }: { instances: Instance[] }) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { instanceIds, hiddenSections } = useAtomValue(dashboardLayoutAtom);
	const isShown = (section: DashboardSection) => !hiddenSections.includes(section);
	const managers = filterEnabled(instances, "library");
	const hasArrivals = isShown("arrivals") && managers.length > 0;
	const isBesideArrivals = useFitsTwoColumns() && hasArrivals;
	const lowerSections = (
		<>
			{isShown("speed") && managers.length === 0 && <DownloadsSection />}
			{isShown("upcoming") && <UpcomingRow managers={managers} title={t("calendar.comingUp")} />}
			{isShown("streams") && <StreamingSection instances={filterEnabled(instances, "stats")} />}
		</>
	);
	return (
		<DeferredScroll deferredContent={lowerSections}>
			<StatusLine instances={instances} />
			<View style={styles.summary(isBesideArrivals)}>
				{hasArrivals && <Arrivals managers={managers} />}
				<Highlights hasSpeed={isShown("speed")} isColumn={isBesideArrivals} />
			</View>
			<Section
				title={t("dashboard.stack")}
				detail={t("dashboard.arrange.action")}
				onPressDetail={() => openSheet(<ArrangeSheet />)}
			>
				<InstanceGrid instances={sortByIds(instances, instanceIds, ({ id }) => id)} />
			</Section>
		</DeferredScroll>
	);
}

export function DashboardPage() {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const instances = useEnabledInstances();
	return (
		<Screen
			title={t("navigation.dashboard")}
			isRoot
			onRefresh={() => refreshInstances(runtime, instances)}
		>
			{instances.length > 0 ? (
				<Sections instances={instances} />
			) : (
				<ScreenScroll>
					<MessagePanel
						icon={InstancesIcon}
						title={t("dashboard.allDisabled.title")}
						message={t("dashboard.allDisabled.message")}
					>
						<Button
							label={t("dashboard.allDisabled.action")}
							onPress={() => router.push("/instances")}
						/>
					</MessagePanel>
				</ScreenScroll>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	summary: (isRow: boolean) => ({
		flexDirection: isRow ? "row" : "column",
		flexWrap: isRow ? "wrap" : "nowrap",
		gap: 8,
	}),
});

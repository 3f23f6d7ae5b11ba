import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useWriteDisabledReasonGetter } from "~/hooks/use-write-disabled-reason";
import type { FailingTracker } from "~/models/queue/seeding-view";
import { Button } from "~/primitives/button";
import { Notice } from "~/primitives/notice";
import { changeDownloadsWrite } from "~/queries/queue/download-writes";
import { useWrite } from "~/queries/use-write";
import { describeFailingTracker } from "./seeding-text";

type FailingTrackerProps = {
	tracker: FailingTracker;
	/** Shows the tracker's torrents. The default opens Queue. */
	onShow?(view: "seeding" | "active"): void;
};

export function FailingTrackerButtons({
	tracker: { host, downloads },
	onShow,
}: FailingTrackerProps) {
	const { t } = useTranslation();
	const { send, isPending } = useWrite(changeDownloadsWrite);
	const getDisabledReason = useWriteDisabledReasonGetter();
	const view = downloads.some(({ state }) => state === "completed") ? "seeding" : "active";
	const openQueue = () => router.navigate({ pathname: "/queue", params: { view, tracker: host } });
	return (
		<>
			<Button
				isCompact
				label={t("queue.fix.reannounce")}
				isBusy={isPending}
				disabled={downloads.every(({ instanceId }) => getDisabledReason(instanceId))}
				onPress={() => send({ downloads, change: { type: "reannounce" } })}
			/>
			<Button
				isCompact
				variant="secondary"
				label={t("seeding.failingTracker.show")}
				onPress={onShow ? () => onShow(view) : openQueue}
			/>
		</>
	);
}

export function FailingTrackerNotice(props: FailingTrackerProps) {
	return (
		<Notice tone="warning" {...describeFailingTracker(props.tracker)}>
			<View style={styles.buttons}>
				<FailingTrackerButtons {...props} />
			</View>
		</Notice>
	);
}

const styles = StyleSheet.create({ buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 } });

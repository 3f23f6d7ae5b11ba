import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import {
	getTitleTarget,
	useMonitorAction,
	useSearchAction,
} from "~/components/library/use-scope-actions";
import type { Instance } from "~/models/instances/instance";
import type { Title } from "~/models/library/title";
import { Button } from "~/primitives/button";
import { IconButton } from "~/primitives/icon-button";
import { MonitoredIcon, SubtitleIcon, UnmonitoredIcon } from "~/primitives/icons";
import { useSubtitleInstance } from "~/queries/subtitles/use-subtitle-match";

/** Absent unless a Bazarr serves the title's manager. */
function SubtitlesButton({ title }: { title: Title }) {
	const { t } = useTranslation();
	if (!useSubtitleInstance(title)) return null;
	return (
		<IconButton
			icon={SubtitleIcon}
			shape="square"
			label={t("title.action.subtitles")}
			onPress={() =>
				router.push({
					pathname: "/subtitles/[instanceId]/[titleId]",
					params: { instanceId: title.instanceId, titleId: title.remoteId },
				})
			}
		/>
	);
}

export function TitleButtons({ title, instance: { name } }: { title: Title; instance: Instance }) {
	const { t } = useTranslation();
	const target = getTitleTarget(title);
	const searchAction = useSearchAction(target);
	const monitorAction = useMonitorAction(target);
	const isDisabled = Boolean(monitorAction.disabledReason);
	const monitoredLabel = t(title.monitored ? "title.monitored" : "title.notMonitored");
	return (
		<View style={styles.buttons}>
			<Button
				label={searchAction.label}
				aria-label={t("title.action.onInstance", { label: searchAction.label, name })}
				icon={searchAction.icon}
				isCompact
				isBusy={searchAction.isSearching}
				disabled={isDisabled}
				onPress={searchAction.onPress}
				style={styles.searchButton}
			/>
			<Button
				role="switch"
				aria-checked={title.monitored}
				aria-label={t("title.action.onInstance", { label: t("title.monitored"), name })}
				label={monitoredLabel}
				icon={title.monitored ? MonitoredIcon : UnmonitoredIcon}
				variant="secondary"
				isCompact
				disabled={isDisabled}
				onPress={monitorAction.onPress}
				style={styles.monitorButton}
			/>
			{(title.kind === "series" || title.kind === "movie") && <SubtitlesButton title={title} />}
		</View>
	);
}

const styles = StyleSheet.create({
	buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
	searchButton: { flexGrow: 3, paddingHorizontal: 8 },
	monitorButton: { flexGrow: 1, paddingHorizontal: 8 },
});

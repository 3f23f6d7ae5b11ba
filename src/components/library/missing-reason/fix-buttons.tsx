import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { openReleases } from "~/components/navigation/title-links";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import type { MissingFix } from "~/models/library/missing-fix";
import type { ReasonSummary } from "~/models/library/missing-reason";
import type { Title, TitleScope } from "~/models/library/title";
import { Button, type ButtonProps } from "~/primitives/button";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { EditTitleSheet } from "../edit-title";
import { getTitleTarget, useMonitorAction, useSearchAction } from "../use-scope-actions";
import { formatItemLabel } from "./reason-text";

type FixButtonsProps = {
	/** The first one is the primary button. */
	fixes: MissingFix[];
	title: Title;
	/** What "Search now" searches for. The other fixes apply to the item of `summary`. */
	scope: TitleScope;
	summary: ReasonSummary;
	onDiagnose(): void;
};

export function FixButtons({ fixes, title, scope, summary, onDiagnose }: FixButtonsProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { item } = summary;
	const { instanceId } = title;
	const disabled = useWriteDisabledReason(instanceId) !== null;
	const itemLabel = formatItemLabel(item);
	const searchAction = useSearchAction({
		title,
		scope,
		scopeLabel: scope.type === "part" ? itemLabel : undefined,
		monitored: true,
	});
	const monitorAction = useMonitorAction(
		item.isTitleMonitored
			? { title, scope: scope.type === "title" ? item.scope : scope, monitored: false }
			: { ...getTitleTarget(title), monitored: false },
	);

	const buttons: Record<MissingFix, Omit<ButtonProps, "label">> = {
		search: { disabled, isBusy: searchAction.isSearching, onPress: searchAction.onPress },
		monitor: { disabled, onPress: monitorAction.onPress },
		diagnose: { disabled, onPress: onDiagnose },
		diagnoseAgain: { disabled, onPress: onDiagnose },
		chooseRelease: { disabled, onPress: () => openReleases(instanceId, item.scope, itemLabel) },
		changeProfile: { disabled, onPress: () => openSheet(<EditTitleSheet title={title} />) },
		openBlocklist: {
			onPress: () => router.push({ pathname: "/wanted", params: { tab: "blocklist", instanceId } }),
		},
		openQueue: { onPress: () => router.navigate({ pathname: "/queue", params: { instanceId } }) },
		openProblems: { onPress: () => router.push("/problems") },
		openInstance: { onPress: () => router.push(`/instance/${instanceId}`) },
	};
	if (fixes.length === 0) return null;
	return (
		<View style={styles.buttons}>
			{fixes.map((fix, index) => (
				<Button
					key={fix}
					label={t(`wanted.fix.${fix}`)}
					variant={index === 0 ? "primary" : "secondary"}
					isCompact
					style={styles.button}
					{...buttons[fix]}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
	button: { flexGrow: 1, minWidth: 104 },
});

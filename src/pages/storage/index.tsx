import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { AllClear } from "~/components/empty-state";
import { ConnectPrompt } from "~/components/instances/connect-prompt";
import { hasLoadFailed, LoadFailure } from "~/components/load-failure";
import { LoadNotices } from "~/components/load-notices";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { DiskCard, DiskCardSkeleton } from "~/components/storage/disk-card";
import { useContentWidth } from "~/hooks/use-content-width";
import { isLowOnSpace } from "~/models/instances/stack-problem";
import { type StorageDisk, sumDiskUsage, sumRootUsage } from "~/models/storage/disks";
import { Notice } from "~/primitives/notice";
import { Section } from "~/primitives/section";
import { Text } from "~/primitives/text";
import { refreshInstances } from "~/queries/refresh";
import { useDisks } from "~/queries/storage/use-disks";
import { useAudience, useSeededRows, useStoredTitles } from "~/queries/storage/use-storage-lists";
import { useRuntime } from "~/runtime/app-runtime";
import { useEnabledInstances } from "~/state/instances";
import { AdviceSection } from "./advice-section";
import { LargestSection } from "./largest-section";

const TWO_COLUMN_WIDTH = 760;

export function StoragePage() {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const instances = useEnabledInstances();
	const hasTwoColumns = useContentWidth() >= TWO_COLUMN_WIDTH;
	const { disks, states: diskStates, isLoading } = useDisks();
	const titles = useStoredTitles();
	const plays = useAudience();
	const seeded = useSeededRows();
	const { entries } = titles;
	const roots = sumRootUsage(entries.map(({ title }) => title));
	const usageByDisk = sumDiskUsage(disks, roots);
	const states = [...diskStates, ...titles.states, ...plays.states, ...seeded.states];

	if (diskStates.length === 0) {
		return (
			<Screen title={t("navigation.storage")}>
				<ConnectPrompt type="sonarr" message={t("storage.connectMessage")} />
			</Screen>
		);
	}

	// The disks without library files follow the lists, so that they do not push them off the screen.
	const mainDisks = disks.filter(
		(disk, index) => index === 0 || usageByDisk.has(disk.key) || isLowOnSpace(disk),
	);
	const otherDisks = disks.filter((disk) => !mainDisks.includes(disk));
	const renderDisk = (disk: StorageDisk) => (
		<DiskCard key={disk.key} disk={disk} usage={usageByDisk.get(disk.key)} />
	);
	const otherDiskSection = otherDisks.length > 0 && (
		<Section title={t("storage.disk.others")}>
			<View style={styles.cards}>{otherDisks.map(renderDisk)}</View>
		</Section>
	);
	const largestTitle = entries[0]?.title;
	return (
		<Screen
			title={t("navigation.storage")}
			artwork={
				largestTitle && { instanceId: largestTitle.instanceId, location: largestTitle.poster }
			}
			onRefresh={() => refreshInstances(runtime, instances)}
		>
			{hasLoadFailed(states) ? (
				<LoadFailure states={diskStates} />
			) : (
				<ScreenScroll gap={8}>
					<LoadNotices states={states} />
					<View style={styles.cards}>
						{mainDisks.map(renderDisk)}
						{isLoading && <DiskCardSkeleton />}
						{disks.length === 0 && !isLoading && (
							<AllClear states={diskStates} isInline>
								<Notice tone="neutral" message={t("storage.disk.none")} />
							</AllClear>
						)}
					</View>
					<View style={hasTwoColumns ? styles.columns : styles.cards}>
						<View style={[styles.cards, hasTwoColumns && styles.column]}>
							<AdviceSection titles={titles} plays={plays} seeded={seeded} />
							{hasTwoColumns && otherDiskSection}
						</View>
						<View style={[styles.cards, hasTwoColumns && styles.column]}>
							<LargestSection titles={titles} audience={plays.audience} />
							{!hasTwoColumns && otherDiskSection}
						</View>
					</View>
					<Text variant="caption" color="secondary" style={styles.note}>
						{t("storage.gainNote")}
					</Text>
				</ScreenScroll>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	cards: { gap: 8 },
	columns: { flexDirection: "row", alignItems: "flex-start", gap: 24 },
	column: { flex: 1 },
	note: { paddingTop: 8 },
});

import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Instance } from "~/models/instances/instance";
import { Chip, ChipRow } from "~/primitives/chip";
import { SegmentedControl } from "~/primitives/segmented-control";
import { useBacklogCounts } from "~/queries/library/use-backlog";
import { READABLE_WIDTH, SCREEN_MARGIN } from "~/theme/tokens";

export const WANTED_TABS = ["missing", "cutoffUnmet", "blocklist"] as const;

type WantedTab = (typeof WANTED_TABS)[number];

type WantedControlsProps = {
	tab: WantedTab;
	managers: Instance[];
	/** The selected manager, or all of them. */
	instances: Instance[];
	selectedId: string | undefined;
	onSelectTab(tab: WantedTab): void;
	onSelectInstance(instanceId: string | undefined): void;
};

export function WantedControls({
	tab,
	managers,
	instances,
	selectedId,
	onSelectTab,
	onSelectInstance,
}: WantedControlsProps) {
	const { t } = useTranslation();
	const counts = useBacklogCounts(instances);
	const segments = WANTED_TABS.map((value) => {
		const label = t(`wanted.tab.${value}`);
		const count = value === "blocklist" ? undefined : counts[value];
		return { value, label: count ? t("wanted.tab.counted", { label, count }) : label };
	});
	return (
		<View style={styles.controls}>
			<SegmentedControl segments={segments} selectedValue={tab} onChange={onSelectTab} />
			{managers.length > 1 && (
				<View role="radiogroup" aria-label={t("wanted.filter")}>
					<ChipRow>
						{[{ id: undefined, name: t("wanted.allInstances") }, ...managers].map(
							({ id, name }) => (
								<Chip
									key={id ?? ""}
									label={name}
									isSelected={id === selectedId}
									onPress={() => onSelectInstance(id)}
								/>
							),
						)}
					</ChipRow>
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	controls: {
		width: "100%",
		maxWidth: READABLE_WIDTH + SCREEN_MARGIN * 2,
		alignSelf: "center",
		gap: 4,
		paddingHorizontal: SCREEN_MARGIN,
		paddingTop: 4,
	},
});

import { useAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ServiceIcon } from "~/components/instances/service-icon";
import { moveId, sortByIds } from "~/models/instances/card-order";
import { Button } from "~/primitives/button";
import { IconButton } from "~/primitives/icon-button";
import { ArrowDownIcon, ArrowUpIcon } from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { Sheet } from "~/primitives/sheet/sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { SwitchRow } from "~/primitives/switch";
import { useHasLargeText } from "~/primitives/use-has-large-text";
import {
	DASHBOARD_SECTIONS,
	type DashboardSection,
	dashboardLayoutAtom,
} from "~/state/dashboard-layout";
import { useEnabledInstances } from "~/state/instances";

export function ArrangeSheet() {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const hasLargeText = useHasLargeText();
	const [layout, setLayout] = useAtom(dashboardLayoutAtom);
	const instances = sortByIds(useEnabledInstances(), layout.instanceIds, ({ id }) => id);
	const instanceIds = instances.map(({ id }) => id);

	function setSectionShown(section: DashboardSection, isShown: boolean): void {
		const others = layout.hiddenSections.filter((other) => other !== section);
		setLayout({ ...layout, hiddenSections: isShown ? others : [...others, section] });
	}

	function moveCard(id: string, offset: number): void {
		setLayout({ ...layout, instanceIds: moveId(instanceIds, id, offset) });
	}

	return (
		<Sheet title={t("dashboard.arrange.title")}>
			<RowGroup title={t("dashboard.arrange.sections")}>
				{DASHBOARD_SECTIONS.map((section) => (
					<SwitchRow
						key={section}
						title={t(`dashboard.section.${section}`)}
						isOn={!layout.hiddenSections.includes(section)}
						onChange={(isShown) => setSectionShown(section, isShown)}
					/>
				))}
			</RowGroup>
			{instances.length > 1 && (
				<RowGroup title={t("dashboard.arrange.cards")}>
					{instances.map(({ id, type, name }, index) => (
						<Row
							key={id}
							leading={!hasLargeText && <ServiceIcon type={type} />}
							title={name}
							trailing={
								<View style={styles.buttons}>
									<IconButton
										icon={ArrowUpIcon}
										label={t("dashboard.arrange.moveUp", { name })}
										disabled={index === 0}
										onPress={() => moveCard(id, -1)}
									/>
									<IconButton
										icon={ArrowDownIcon}
										label={t("dashboard.arrange.moveDown", { name })}
										disabled={index === instances.length - 1}
										onPress={() => moveCard(id, 1)}
									/>
								</View>
							}
						/>
					))}
				</RowGroup>
			)}
			<Button label={t("common.done")} onPress={closeSheet} />
		</Sheet>
	);
}

const styles = StyleSheet.create({ buttons: { flexDirection: "row", marginVertical: -6 } });

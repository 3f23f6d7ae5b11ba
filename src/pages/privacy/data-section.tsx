import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { RowGroup } from "~/primitives/row-group";
import { Text } from "~/primitives/text";
import { type DataGroup, listData } from "~/privacy/data-inventory";
import { DatumRow, type DatumValue } from "./datum-row";

type DataSectionProps = {
	group: DataGroup;
	/** Replaces the group's standard sentence. */
	message?: string;
	/** The user's own value of each datum, by id. */
	values?: Record<string, DatumValue>;
	notice?: ReactNode;
	/** The actions on this group's data. */
	children?: ReactNode;
};

/** Lists one group of the data inventory. */
export function DataSection({ group, message, values, notice, children }: DataSectionProps) {
	const { t } = useTranslation();
	return (
		<View style={styles.section}>
			<View style={styles.heading}>
				<Text variant="section" role="heading">
					{t(`privacy.group.${group}.title`)}
				</Text>
				<Text color="secondary">{message ?? t(`privacy.group.${group}.message`)}</Text>
			</View>
			{notice}
			<RowGroup>
				{listData(group).map((datum) => (
					<DatumRow key={datum.id} datum={datum} value={values?.[datum.id]} />
				))}
			</RowGroup>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	section: { gap: 10 },
	heading: { gap: 2, paddingHorizontal: 2 },
});

import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "~/primitives/button";
import { Icon } from "~/primitives/icon";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { Sheet } from "~/primitives/sheet/sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Skeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { type Datum, getDataGroup } from "~/privacy/data-inventory";
import { getDatumIcon } from "./datum-icons";

/** A longer value goes below the label. */
const MAX_INLINE_VALUE_LENGTH = 12;

/** Null while it loads. */
export type DatumValue = string | null;

type DatumProps = { datum: Datum; value?: DatumValue };

function Label({ label, text }: { label: string; text: string }) {
	return (
		<View style={styles.label}>
			<Text variant="caption" color="secondary">
				{label}
			</Text>
			<Text variant="rowTitle" selectable>
				{text}
			</Text>
		</View>
	);
}

function DatumSheet({ datum, value }: DatumProps) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	return (
		<Sheet
			title={t(`inventory.${datum.id}.label`)}
			leading={<Icon glyph={getDatumIcon(datum.id)} size={26} />}
		>
			<Text color="secondary">{t(`inventory.${datum.id}.purpose`)}</Text>
			<RowGroup>
				{value ? <Label label={t("privacy.detail.value")} text={value} /> : null}
				<Label
					label={t("privacy.detail.location")}
					text={t(`privacy.group.${getDataGroup(datum)}.location`)}
				/>
				<Label label={t("privacy.detail.retention")} text={t(`inventory.${datum.id}.retention`)} />
			</RowGroup>
			<Button label={t("common.done")} variant="secondary" onPress={closeSheet} />
		</Sheet>
	);
}

export function DatumRow({ datum, value }: DatumProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const isInline = (value?.length ?? 0) <= MAX_INLINE_VALUE_LENGTH;
	return (
		<Row
			icon={getDatumIcon(datum.id)}
			title={t(`inventory.${datum.id}.label`)}
			value={isInline ? value : null}
			subtitle={isInline ? null : value}
			trailing={value === null ? <Skeleton width={64} height={12} radius={4} /> : undefined}
			onPress={() => openSheet(<DatumSheet datum={datum} value={value} />)}
		/>
	);
}

const styles = StyleSheet.create({ label: { gap: 1, paddingVertical: 10 } });

import { setStringAsync } from "expo-clipboard";
import { useAtom, useAtomValue, useStore } from "jotai";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "~/primitives/button";
import { Notice } from "~/primitives/notice";
import { Sheet } from "~/primitives/sheet/sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Text } from "~/primitives/text";
import { showToast } from "~/primitives/toast";
import { damagedValuesAtom } from "~/state/damaged-values";
import { instancesAtom } from "~/state/instances";

/** Explains which stored values were damaged and what was recovered, and offers their text. */
export function DamagedSettingsSheet() {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const [damagedValues, setDamagedValues] = useAtom(damagedValuesAtom);
	const instanceCount = useAtomValue(instancesAtom).length;
	const isInstanceList = damagedValues.map(({ key }) => key === instancesAtom.definition.key);

	async function copyText(): Promise<void> {
		const lines = damagedValues.map(({ key, text }) => `${key}: ${text}`);
		if (await setStringAsync(lines.join("\n"))) showToast({ title: t("privacy.damaged.copied") });
	}
	function acknowledgeDamage(): void {
		closeSheet();
		setDamagedValues((values) => values.map((value) => ({ ...value, isAcknowledged: true })));
	}

	return (
		<Sheet title={t("privacy.damaged.title")}>
			<Text color="secondary">{t("privacy.damaged.message")}</Text>
			{isInstanceList.includes(true) && (
				<Notice
					tone="warning"
					title={t("privacy.damaged.services", { count: instanceCount })}
					message={t("privacy.damaged.servicesMessage")}
				/>
			)}
			{isInstanceList.includes(false) && (
				<Notice
					tone="warning"
					title={t("privacy.damaged.preferences")}
					message={t("privacy.damaged.preferencesMessage")}
				/>
			)}
			<View style={styles.buttons}>
				<Button label={t("privacy.damaged.acknowledge")} onPress={acknowledgeDamage} />
				<Button label={t("privacy.damaged.copy")} variant="secondary" onPress={copyText} />
			</View>
		</Sheet>
	);
}

/** Opens the sheet at each launch until the user has acknowledged it. */
export function useDamagedSettingsPrompt(): void {
	const store = useStore();
	const { openSheet } = useSheet();
	const promptIfDamaged = useEffectEvent(() => {
		if (store.get(damagedValuesAtom).some(({ isAcknowledged }) => !isAcknowledged))
			openSheet(<DamagedSettingsSheet />);
	});
	useEffect(() => promptIfDamaged(), []);
}

const styles = StyleSheet.create({ buttons: { gap: 8 } });

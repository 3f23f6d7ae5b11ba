import { openSettings } from "expo-linking";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { PasteButton } from "~/components/instances/paste-button";
import { addScannedPart, joinParts, type ScannedParts } from "~/models/instances/transfer-text";
import { QrCamera, useCameraAccess } from "~/platform/qr-scanner";
import { Button } from "~/primitives/button";
import { Icon } from "~/primitives/icon";
import { CameraScanIcon } from "~/primitives/icons";
import { ProgressBar } from "~/primitives/progress-bar";
import { Text } from "~/primitives/text";
import { TextField } from "~/primitives/text-field";
import type { TransferRejection } from "~/queries/instances/transfer";
import { QR_CODE_MAX_WIDTH } from "./qr-code";
import { TransferScreen } from "./transfer-screen";

function PartScanner({ onComplete }: { onComplete(text: string): void }) {
	const { t } = useTranslation();
	const { status, request } = useCameraAccess();
	const [scanned, setScanned] = useState<ScannedParts | null>(null);
	const text = joinParts(scanned);
	const reportText = useEffectEvent(onComplete);
	useEffect(() => {
		if (text) reportText(text);
	}, [text]);
	const slices = scanned?.slices ?? [];
	const scannedCount = slices.filter(Boolean).length;
	return (
		<View style={styles.scanner}>
			<View style={styles.frame}>
				{status === "granted" && (
					<QrCamera onScan={(content) => setScanned((parts) => addScannedPart(parts, content))} />
				)}
				{(status === "undetermined" || status === "blocked") && (
					<>
						<Icon glyph={CameraScanIcon} size={48} color="secondary" />
						<Text color="secondary" align="center">
							{t(`setup.receive.camera.${status}`)}
						</Text>
						<Button
							label={t(
								status === "undetermined" ? "setup.receive.camera.allow" : "common.openSettings",
							)}
							onPress={() => (status === "undetermined" ? request() : openSettings())}
						/>
					</>
				)}
			</View>
			{slices.length > 1 && (
				<>
					<ProgressBar percent={(100 * scannedCount) / slices.length} />
					<Text variant="caption" color="secondary" align="center" role="status">
						{t("setup.receive.scannedParts", { scannedCount, count: slices.length })}
					</Text>
				</>
			)}
		</View>
	);
}

type ScanStepProps = { rejection: TransferRejection | undefined; onText(text: string): void };

export function ScanStep({ rejection, onText }: ScanStepProps) {
	const { t } = useTranslation();
	const source = useCameraAccess().status === "unsupported" ? "paste" : "scan";
	const [text, setText] = useState("");
	const label = t("setup.receive.textLabel");
	const step = {
		number: 1,
		count: 3,
		title: t(`setup.receive.${source}.title`),
		message: t(`setup.receive.${source}.message`),
	};
	function pasteText(pastedText: string): void {
		setText(pastedText);
		onText(pastedText);
	}
	const footer = (
		<Button
			label={t("setup.continue")}
			disabled={text.trim() === ""}
			onPress={() => onText(text)}
		/>
	);
	return (
		<TransferScreen direction="receive" step={step} footer={footer}>
			{source === "scan" && <PartScanner onComplete={onText} />}
			<TextField
				label={label}
				placeholder={t("setup.receive.textPlaceholder")}
				value={text}
				error={rejection && t(`setup.receive.rejection.${rejection}`)}
				autoComplete="off"
				action={<PasteButton label={label} onPaste={pasteText} />}
				onChangeText={setText}
				onSubmitEditing={() => onText(text)}
			/>
		</TransferScreen>
	);
}

const styles = StyleSheet.create((theme) => ({
	scanner: { width: "100%", maxWidth: QR_CODE_MAX_WIDTH, alignSelf: "center", gap: 8 },
	frame: {
		minHeight: QR_CODE_MAX_WIDTH - 40,
		alignItems: "center",
		justifyContent: "center",
		gap: 16,
		padding: 24,
		overflow: "hidden",
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.surface,
	},
}));

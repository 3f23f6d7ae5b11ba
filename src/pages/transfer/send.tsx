import { setStringAsync } from "expo-clipboard";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { goBack } from "~/components/screen/screen-header";
import { joinNames } from "~/i18n/join-names";
import { formatTransferCode } from "~/models/instances/transfer-code";
import { Button } from "~/primitives/button";
import { Card } from "~/primitives/card";
import { CopyIcon, KeyIcon, LockIcon } from "~/primitives/icons";
import { Notice } from "~/primitives/notice";
import { Skeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { showToast } from "~/primitives/toast";
import { useOutgoingTransfer } from "~/queries/instances/use-transfer";
import { QR_CODE_MAX_WIDTH, TransferQrCode } from "./qr-code";
import { TransferScreen } from "./transfer-screen";

/** Two groups of the code must fit one line. */
const MAX_CODE_FONT_SCALE = 1.5;

function CodeStep({ code, onBack }: { code: string; onBack(): void }) {
	const { t } = useTranslation();
	const formattedCode = formatTransferCode(code);
	const step = {
		number: 2,
		count: 2,
		title: t("setup.send.code.title"),
		message: t("setup.send.code.message"),
	};
	const footer = (
		<View style={styles.buttons}>
			<Button label={t("common.done")} onPress={goBack} />
			<Button label={t("setup.send.showQrCode")} variant="plain" onPress={onBack} />
		</View>
	);
	return (
		<TransferScreen direction="send" step={step} footer={footer}>
			<Card
				accessible
				role="group"
				aria-label={t("setup.send.code.label", { code: [...formattedCode].join(" ") })}
				style={styles.code}
			>
				{formattedCode.split("-").map((group, index) => (
					<Text
						// biome-ignore lint/suspicious/noArrayIndexKey: Two groups can be equal, and their order is fixed.
						key={index}
						variant="title"
						isTabular
						maxFontSizeMultiplier={MAX_CODE_FONT_SCALE}
						style={styles.codeGroup}
					>
						{group}
					</Text>
				))}
			</Card>
			<Notice
				tone="warning"
				icon={KeyIcon}
				title={t("setup.send.warning.title")}
				message={t("setup.send.warning.message")}
			/>
		</TransferScreen>
	);
}

/** The ciphertext and its code are never on screen together, so that one photograph does not reveal the keys. */
export function SendTransferPage() {
	const { t } = useTranslation();
	const { data: transfer, isError, refetch } = useOutgoingTransfer();
	const [isCodeShown, setIsCodeShown] = useState(false);
	if (transfer && isCodeShown)
		return <CodeStep code={transfer.code} onBack={() => setIsCodeShown(false)} />;

	async function copyText(text: string): Promise<void> {
		const isCopied = await setStringAsync(text).catch(() => false);
		showToast(
			isCopied
				? { title: t("setup.send.copied") }
				: { tone: "error", title: t("setup.send.notCopied") },
		);
	}
	const step = {
		number: 1,
		count: 2,
		title: t("setup.send.scan.title"),
		message: t("setup.send.scan.message"),
	};
	const footer = (
		<Button
			label={t("setup.send.showCode")}
			disabled={!transfer}
			onPress={() => setIsCodeShown(true)}
		/>
	);
	return (
		<TransferScreen direction="send" step={step} footer={footer}>
			{isError && (
				<Notice tone="error" title={t("setup.send.failed")}>
					<Button
						label={t("common.retry")}
						variant="secondary"
						isCompact
						onPress={() => refetch()}
					/>
				</Notice>
			)}
			{!transfer && !isError && <Skeleton height={QR_CODE_MAX_WIDTH} radius={16} />}
			{transfer && (
				<>
					<TransferQrCode text={transfer.text} />
					<Button
						label={t("setup.send.copyText")}
						icon={CopyIcon}
						variant="secondary"
						isCompact
						onPress={() => copyText(transfer.text)}
					/>
					{transfer.incompleteNames.length > 0 && (
						<Notice
							tone="warning"
							message={t("setup.send.incomplete", { names: joinNames(transfer.incompleteNames) })}
						/>
					)}
					<Notice
						tone="neutral"
						icon={LockIcon}
						message={t("setup.send.content", { count: transfer.instanceCount })}
					/>
				</>
			)}
		</TransferScreen>
	);
}

const styles = StyleSheet.create({
	buttons: { gap: 4 },
	code: {
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "center",
		columnGap: 20,
		rowGap: 12,
		paddingVertical: 32,
	},
	codeGroup: { letterSpacing: 2 },
});

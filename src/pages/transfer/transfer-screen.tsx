import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SETUP_TINT } from "~/components/instances/setup-tint";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { LockIcon } from "~/primitives/icons";
import { MessagePanel } from "~/primitives/message-panel";
import { Text } from "~/primitives/text";
import { useRuntime } from "~/runtime/app-runtime";

type TransferScreenProps = {
	direction: "send" | "receive";
	step: { number: number; count: number; title: string; message: string };
	footer?: ReactNode;
	children: ReactNode;
};

/** One step of a transfer, or the reason for which this device cannot encrypt. */
export function TransferScreen({ direction, step, footer, children }: TransferScreenProps) {
	const { t } = useTranslation();
	const { isAvailable } = useRuntime().dependencies.cipher;
	return (
		<Screen title={t(`setup.${direction}.title`)} tint={SETUP_TINT} footer={isAvailable && footer}>
			<ScreenScroll isNarrow>
				{isAvailable ? (
					<>
						<View style={styles.heading}>
							<Text variant="caption" color="secondary">
								{t("setup.step", { number: step.number, count: step.count })}
							</Text>
							<Text variant="metric" role="heading">
								{step.title}
							</Text>
							<Text color="secondary">{step.message}</Text>
						</View>
						{children}
					</>
				) : (
					<MessagePanel
						icon={LockIcon}
						title={t("setup.insecure.title")}
						message={t("setup.insecure.message")}
					/>
				)}
			</ScreenScroll>
		</Screen>
	);
}

const styles = StyleSheet.create({ heading: { gap: 4 } });

import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useCloseSheetWhen } from "~/hooks/use-close-sheet-when";
import { joinLabels } from "~/i18n/format";
import type { Stream } from "~/models/stats/stats";
import { Button } from "~/primitives/button";
import { playConfirmHaptic } from "~/primitives/haptics";
import { Sheet } from "~/primitives/sheet/sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { TextField } from "~/primitives/text-field";
import { stopStreamWrite } from "~/queries/stats/stream-writes";
import { useWrite } from "~/queries/use-write";

const MAX_MESSAGE_LENGTH = 300;

export function StopStreamSheet({ stream }: { stream: Stream }) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const { send, isPending, report } = useWrite(stopStreamWrite);
	useCloseSheetWhen(report?.outcome === "confirmed");
	const [text, setText] = useState("");
	const message = text.trim();
	const isTooLong = message.length > MAX_MESSAGE_LENGTH;

	function stopStream(): void {
		playConfirmHaptic();
		send({ stream, message });
	}

	return (
		<Sheet
			title={t("stats.stop.title", { name: stream.userName })}
			subtitle={joinLabels(stream.title, stream.playerName)}
		>
			<TextField
				label={t("stats.stop.messageLabel")}
				hint={t("stats.stop.messageHint")}
				error={isTooLong ? t("stats.stop.tooLong", { maxLength: MAX_MESSAGE_LENGTH }) : undefined}
				autoCorrect
				autoCapitalize="sentences"
				returnKeyType="done"
				value={text}
				onChangeText={setText}
			/>
			<View style={styles.buttons}>
				<Button
					label={t("stats.stop.confirm")}
					variant="destructive"
					isBusy={isPending}
					disabled={isTooLong}
					onPress={stopStream}
				/>
				<Button label={t("common.cancel")} variant="secondary" onPress={closeSheet} />
			</View>
		</Sheet>
	);
}

const styles = StyleSheet.create({ buttons: { gap: 8 } });

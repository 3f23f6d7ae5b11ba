import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CODE_LENGTH, parseTransferCode } from "~/models/instances/transfer-code";
import { Button } from "~/primitives/button";
import { TextField } from "~/primitives/text-field";
import type { TransferRejection } from "~/queries/instances/transfer";
import { TransferScreen } from "./transfer-screen";

type CodeStepProps = {
	rejection: TransferRejection | undefined;
	isBusy: boolean;
	onCode(code: string): void;
	onRestart(): void;
};

export function CodeStep({ rejection, isBusy, onCode, onRestart }: CodeStepProps) {
	const { t } = useTranslation();
	const [text, setText] = useState("");
	const [isMalformed, setIsMalformed] = useState(false);
	function submitCode(): void {
		const code = parseTransferCode(text);
		setIsMalformed(code === null);
		if (code) onCode(code);
	}
	const rejectionText = rejection && t(`setup.receive.rejection.${rejection}`);
	const step = {
		number: 2,
		count: 3,
		title: t("setup.receive.code.title"),
		message: t("setup.receive.code.message"),
	};
	return (
		<TransferScreen
			direction="receive"
			step={step}
			footer={<Button label={t("setup.continue")} isBusy={isBusy} onPress={submitCode} />}
		>
			<TextField
				label={t("setup.receive.code.label")}
				placeholder={t("instances.form.example", { value: "7K2M-9QXD-4HBT-R8WN-C3FA" })}
				value={text}
				error={
					isMalformed ? t("setup.receive.code.malformed", { length: CODE_LENGTH }) : rejectionText
				}
				autoFocus
				autoCapitalize="characters"
				autoComplete="off"
				returnKeyType="go"
				onChangeText={setText}
				onSubmitEditing={submitCode}
			/>
			<Button label={t("setup.receive.restart")} variant="plain" onPress={onRestart} />
		</TransferScreen>
	);
}

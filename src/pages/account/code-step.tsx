import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { hasBackendCode } from "~/api/backend/backend-error";
import { BackendErrorNotice } from "~/components/account/backend-error-notice";
import { Hero } from "~/components/hero";
import { describeBackendError } from "~/i18n/describe-backend-error";
import { CODE_LENGTH, extractCode } from "~/models/account/sign-in";
import { Button } from "~/primitives/button";
import { MailIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { requestCodeWrite, signInWrite } from "~/queries/account/account-writes";
import { useWrite } from "~/queries/use-write";
import { MIN_TARGET_SIZE } from "~/theme/tokens";
import { CodeField } from "./code-field";
import { useCountdown } from "./use-countdown";

const RESEND_DELAY_SECONDS = 30;
const REJECTION_CODES = ["invalid_code", "code_expired", "too_many_attempts"] as const;

function isCodeRejection(error: unknown): boolean {
	return REJECTION_CODES.some((code) => hasBackendCode(error, code));
}

export function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail(): void }) {
	const { t } = useTranslation();
	const [code, setCode] = useState("");
	const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
	const verification = useWrite(signInWrite);
	const resend = useWrite(requestCodeWrite);

	async function verifyCode(enteredCode: string): Promise<void> {
		resend.reset();
		const error = (await verification.send({ email, code: enteredCode })).failures[0]?.error;
		if (!isCodeRejection(error)) return;
		setCode("");
		// The alert role is not spoken on a phone, and the focus stays in the emptied field.
		AccessibilityInfo.announceForAccessibility(describeBackendError(error).message);
	}

	async function resendCode(): Promise<void> {
		if ((await resend.send({ email, isResend: true })).outcome !== "confirmed") return;
		setCode("");
		verification.reset();
		restartCountdown();
	}

	function changeCode(text: string): void {
		const enteredCode = extractCode(text);
		if (verification.isPending || enteredCode === code) return;
		setCode(enteredCode);
		if (enteredCode.length === CODE_LENGTH) verifyCode(enteredCode);
		else verification.reset();
	}

	const error = resend.error ?? verification.error;
	return (
		<>
			<Hero icon={MailIcon} title={t("account.code.title")} message={t("account.code.message")}>
				<Text variant="rowTitle" align="center" style={styles.email}>
					{email}
				</Text>
			</Hero>
			<CodeField
				code={code}
				onChangeText={changeCode}
				error={isCodeRejection(error) ? describeBackendError(error).message : undefined}
			/>
			{error !== undefined && !isCodeRejection(error) && <BackendErrorNotice error={error} />}
			<Button
				label={t("account.code.submit")}
				disabled={code.length < CODE_LENGTH}
				isBusy={verification.isPending}
				onPress={() => verifyCode(code)}
			/>
			<View>
				{remainingSeconds > 0 ? (
					<View style={styles.countdown}>
						<Text variant="caption" color="secondary" align="center" isTabular>
							{t("account.code.resendIn", { seconds: remainingSeconds })}
						</Text>
					</View>
				) : (
					<Button
						label={t("account.code.resend")}
						variant="plain"
						isCompact
						isBusy={resend.isPending}
						onPress={resendCode}
					/>
				)}
				<Button
					label={t("account.code.changeEmail")}
					variant="plain"
					isCompact
					onPress={onChangeEmail}
				/>
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	countdown: { minHeight: MIN_TARGET_SIZE, justifyContent: "center" },
	email: { maxWidth: "100%" },
});

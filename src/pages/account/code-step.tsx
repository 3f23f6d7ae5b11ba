import { useMutation } from "@tanstack/react-query";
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
import { showToast } from "~/primitives/toast";
import { requestSignInCode, signIn } from "~/queries/account/account";
import { useRuntime } from "~/runtime/app-runtime";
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
	const runtime = useRuntime();
	const [code, setCode] = useState("");
	const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
	const verification = useMutation({
		mutationFn: (enteredCode: string) => signIn(runtime, email, enteredCode),
		meta: { showsOwnError: true },
		gcTime: 0,
		onError: (error) => {
			if (!isCodeRejection(error)) return;
			setCode("");
			// The alert role is not spoken on a phone, and the focus stays in the emptied field.
			AccessibilityInfo.announceForAccessibility(describeBackendError(error).message);
		},
	});
	const resend = useMutation({
		mutationFn: () => requestSignInCode(runtime, email),
		onSuccess: () => {
			setCode("");
			verification.reset();
			restartCountdown();
			showToast({ title: t("account.code.resent") });
		},
	});

	function changeCode(text: string): void {
		const enteredCode = extractCode(text);
		if (verification.isPending || enteredCode === code) return;
		setCode(enteredCode);
		if (enteredCode.length === CODE_LENGTH) verification.mutate(enteredCode);
		else verification.reset();
	}

	const { error } = verification;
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
			{error && !isCodeRejection(error) && <BackendErrorNotice error={error} />}
			<Button
				label={t("account.code.submit")}
				disabled={code.length < CODE_LENGTH}
				isBusy={verification.isPending}
				onPress={() => verification.mutate(code)}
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
						onPress={() => resend.mutate()}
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

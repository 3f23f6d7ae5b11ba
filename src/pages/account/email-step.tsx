import { yupResolver } from "@hookform/resolvers/yup";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { hasBackendCode } from "~/api/backend/backend-error";
import { BackendErrorNotice } from "~/components/account/backend-error-notice";
import { Hero } from "~/components/hero";
import { EMAIL_FORM_SCHEMA } from "~/models/account/sign-in";
import { Button } from "~/primitives/button";
import { AccountIcon } from "~/primitives/icons";
import { Notice } from "~/primitives/notice";
import { Text } from "~/primitives/text";
import { TextField } from "~/primitives/text-field";
import { requestCodeWrite } from "~/queries/account/account-writes";
import { useWrite } from "~/queries/use-write";
import { isCodeValid, mailedCodeAtom, wasSessionRevokedAtom } from "~/state/account";
import { ProCard } from "./pro/pro-card";

type EmailStepProps = { defaultEmail: string; onCodeSent(email: string): void };

export function EmailStep({ defaultEmail, onCodeSent }: EmailStepProps) {
	const { t } = useTranslation();
	const wasSessionRevoked = useAtomValue(wasSessionRevokedAtom);
	const { control, handleSubmit, setError } = useForm({
		defaultValues: { email: defaultEmail },
		resolver: yupResolver(EMAIL_FORM_SCHEMA),
	});
	const codeRequest = useWrite(requestCodeWrite);
	const mailedCode = useAtomValue(mailedCodeAtom);
	const submitEmail = handleSubmit(async ({ email }) => {
		if (codeRequest.isPending) return;
		// A new code would invalidate the one that is already in the inbox.
		if (isCodeValid(mailedCode) && mailedCode.email === email) return onCodeSent(email);
		const { outcome, failures } = await codeRequest.send({ email });
		if (outcome === "confirmed") onCodeSent(email);
		if (hasBackendCode(failures[0]?.error, "invalid_email")) setError("email", { type: "server" });
	});
	return (
		<>
			<Hero
				icon={AccountIcon}
				title={t("account.signIn.title")}
				message={t("account.signIn.message")}
			/>
			{wasSessionRevoked && (
				<Notice
					tone="warning"
					title={t("account.error.unauthorized.title")}
					message={t("account.error.unauthorized.message")}
				/>
			)}
			<Controller
				control={control}
				name="email"
				render={({ field, fieldState }) => (
					<TextField
						ref={field.ref}
						label={t("account.signIn.email")}
						placeholder={t("account.signIn.emailPlaceholder")}
						error={fieldState.error && t("account.error.invalid_email.message")}
						value={field.value}
						onChangeText={field.onChange}
						onBlur={field.onBlur}
						onSubmitEditing={() => submitEmail()}
						inputMode="email"
						autoComplete="email"
						returnKeyType="send"
					/>
				)}
			/>
			{codeRequest.error !== undefined && !hasBackendCode(codeRequest.error, "invalid_email") && (
				<BackendErrorNotice error={codeRequest.error} />
			)}
			<Button
				label={t("account.signIn.sendCode")}
				isBusy={codeRequest.isPending}
				onPress={() => submitEmail()}
			/>
			<View>
				<Text variant="caption" color="secondary" align="center">
					{t("account.signIn.note")}
				</Text>
				<Button
					label={t("privacy.link")}
					variant="plain"
					isCompact
					onPress={() => router.navigate("/privacy")}
				/>
			</View>
			<ProCard />
		</>
	);
}

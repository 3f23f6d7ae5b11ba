import { yupResolver } from "@hookform/resolvers/yup";
import { useMutation } from "@tanstack/react-query";
import { openURL } from "expo-linking";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { object, string } from "yup";
import { toFailure } from "~/api/http/service-error";
import { t as translate } from "~/i18n";
import { normalizeTmdbToken } from "~/models/discovery/discovery";
import { Button } from "~/primitives/button";
import { Sheet } from "~/primitives/sheet/sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { TextField } from "~/primitives/text-field";
import { removeOwnToken, saveOwnToken, useHasOwnToken } from "~/queries/discovery/discovery";
import { useRuntime } from "~/runtime/app-runtime";

const API_SETTINGS_URL = "https://www.themoviedb.org/settings/api";

const TOKEN_SCHEMA = object({
	token: string()
		.transform(normalizeTmdbToken)
		.required(() => translate("discover.token.required"))
		.matches(/^[\w.-]{1,2000}$/, {
			message: () => translate("discover.token.malformed"),
			excludeEmptyString: true,
		}),
});

export function TokenSheet() {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { closeSheet } = useSheet();
	const hasOwnToken = useHasOwnToken();
	const { control, handleSubmit, setError } = useForm({
		resolver: yupResolver(TOKEN_SCHEMA),
		defaultValues: { token: "" },
	});
	const save = useMutation({
		mutationFn: (token: string) => saveOwnToken(runtime, token),
		meta: { showsOwnError: true },
	});
	const remove = useMutation({ mutationFn: () => removeOwnToken(runtime) });

	const submitToken = handleSubmit(({ token }) =>
		save.mutate(token, {
			onSuccess: closeSheet,
			onError: (error) => {
				const isRejected = toFailure(error).kind === "auth_failed";
				setError("token", {
					message: t(isRejected ? "discover.token.rejected" : "discover.token.unchecked"),
				});
			},
		}),
	);

	return (
		<Sheet title={t("discover.token.title")} subtitle={t("discover.token.subtitle")}>
			<Controller
				control={control}
				name="token"
				render={({ field, fieldState }) => (
					<TextField
						label={t("discover.token.label")}
						hint={t("discover.token.hint")}
						error={fieldState.error?.message}
						isSecret
						returnKeyType="done"
						value={field.value}
						onChangeText={field.onChange}
						onSubmitEditing={() => submitToken()}
					/>
				)}
			/>
			<Button label={t("common.save")} isBusy={save.isPending} onPress={() => submitToken()} />
			{hasOwnToken ? (
				<Button
					label={t("discover.token.remove")}
					variant="plainDestructive"
					onPress={() => remove.mutate(undefined, { onSuccess: closeSheet })}
				/>
			) : (
				<Button
					label={t("discover.token.openSettings")}
					variant="plain"
					onPress={() => openURL(API_SETTINGS_URL)}
				/>
			)}
		</Sheet>
	);
}

import { yupResolver } from "@hookform/resolvers/yup";
import { openURL } from "expo-linking";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { object, string } from "yup";
import { toFailure } from "~/api/http/service-error";
import { PasteButton } from "~/components/instances/paste-button";
import { useCloseSheetWhen } from "~/hooks/use-close-sheet-when";
import { t as translate } from "~/i18n";
import { normalizeTmdbToken } from "~/models/discovery/discovery";
import { Button } from "~/primitives/button";
import { Sheet } from "~/primitives/sheet/sheet";
import { TextField } from "~/primitives/text-field";
import { useHasOwnToken } from "~/queries/discovery/discovery";
import { removeTokenWrite, saveTokenWrite } from "~/queries/discovery/token-writes";
import { useWrite } from "~/queries/use-write";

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
	const hasOwnToken = useHasOwnToken();
	const { control, handleSubmit, setError } = useForm({
		resolver: yupResolver(TOKEN_SCHEMA),
		defaultValues: { token: "" },
	});
	const save = useWrite(saveTokenWrite);
	const removal = useWrite(removeTokenWrite);
	useCloseSheetWhen([save, removal].some(({ report }) => report?.outcome === "confirmed"));

	const submitToken = handleSubmit(async ({ token }) => {
		const [failure] = (await save.send(token)).failures;
		if (!failure) return;
		const isRejected = toFailure(failure.error).kind === "auth_failed";
		setError("token", {
			message: t(isRejected ? "discover.token.rejected" : "discover.token.unchecked"),
		});
	});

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
						action={<PasteButton label={t("discover.token.title")} onPaste={field.onChange} />}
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
					onPress={() => removal.send()}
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

import { useFormContext, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { addScheme, isPublicPlainHttp, parseBaseUrl } from "~/models/instances/base-url";
import { Button } from "~/primitives/button";
import { Notice } from "~/primitives/notice";
import { FormField, type FormFieldProps } from "./form-field";
import type { FormValues } from "./form-values";

const SCHEMES = ["http", "https"] as const;

type AddressFieldProps = FormFieldProps & { name: "baseUrl" | "fallbackUrl" };

export function AddressField({ name, ...props }: AddressFieldProps) {
	const { t } = useTranslation();
	const { setValue } = useFormContext<FormValues>();
	const { errors } = useFormState<FormValues>({ name });
	const text = useWatch<FormValues, typeof name>({ name });
	const parsed = parseBaseUrl(text);
	const lacksScheme = Boolean(errors[name]) && !parsed.ok && parsed.reason === "missing_scheme";

	function renderSchemeButton(scheme: (typeof SCHEMES)[number]) {
		const address = addScheme(text, scheme);
		return (
			address && (
				<Button
					key={scheme}
					label={t("instances.form.addScheme", { scheme })}
					variant="secondary"
					isCompact
					style={styles.schemeButton}
					onPress={() => setValue(name, address, { shouldDirty: true, shouldValidate: true })}
				/>
			)
		);
	}

	return (
		<View style={styles.field}>
			<FormField
				name={name}
				inputMode="url"
				{...props}
				hint={parsed.ok && parsed.basicAuth ? t("instances.form.urlCredentials") : props.hint}
			/>
			{lacksScheme && <View style={styles.schemes}>{SCHEMES.map(renderSchemeButton)}</View>}
			{isPublicPlainHttp(text) && (
				<Notice
					tone="warning"
					title={t("instances.form.plainHttp.title")}
					message={t("instances.form.plainHttp.message")}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	field: { gap: 8 },
	schemes: { flexDirection: "row", gap: 8 },
	schemeButton: { flex: 1 },
});

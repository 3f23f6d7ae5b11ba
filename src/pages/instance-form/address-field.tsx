import { createContext, use } from "react";
import { useFormContext, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { addScheme, isPublicPlainHttp, parseBaseUrl } from "~/models/instances/base-url";
import type { Instance } from "~/models/instances/instance";
import { findInstanceAt } from "~/models/instances/related-address";
import { Button } from "~/primitives/button";
import { Notice } from "~/primitives/notice";
import { FormField, type FormFieldProps } from "./form-field";
import type { FormValues } from "./form-values";

const SCHEMES = ["http", "https"] as const;

/** The saved instances apart from the one that the form edits. */
export const OtherInstancesContext = createContext<Instance[]>([]);

type AddressFieldProps = FormFieldProps & { name: "baseUrl" | "fallbackUrl" };

export function AddressField({ name, ...props }: AddressFieldProps) {
	const { t } = useTranslation();
	const { setValue } = useFormContext<FormValues>();
	const { errors } = useFormState<FormValues>({ name });
	const text = useWatch<FormValues, typeof name>({ name });
	const parsed = parseBaseUrl(text);
	const otherInstances = use(OtherInstancesContext);
	const duplicate = parsed.ok && findInstanceAt(otherInstances, parsed.baseUrl);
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
				canPaste
				{...props}
				hint={parsed.ok && parsed.basicAuth ? t("instances.form.urlCredentials") : props.hint}
			/>
			{lacksScheme && <View style={styles.schemes}>{SCHEMES.map(renderSchemeButton)}</View>}
			{duplicate && (
				<Notice
					tone="warning"
					title={t("instances.form.duplicate.title")}
					message={t("instances.form.duplicate.message", { name: duplicate.name })}
				/>
			)}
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

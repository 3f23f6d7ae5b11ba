import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { listCredentialFields } from "~/api/registry";
import { KeyPageLink } from "~/components/instances/key-page-link";
import { parseBaseUrl } from "~/models/instances/base-url";
import type { ServiceType } from "~/models/instances/instance";
import { FormField } from "./form-field";
import type { FormValues } from "./form-values";

/** The hint on where to find the credentials follows the last field. */
export function CredentialFields({ type }: { type: ServiceType }) {
	const { t } = useTranslation();
	const address = parseBaseUrl(useWatch<FormValues, "baseUrl">({ name: "baseUrl" }));
	const fields = listCredentialFields(type);
	return (
		<View>
			<View style={styles.fields}>
				{fields.map((field, index) => (
					<FormField
						key={field}
						name={field}
						nextField={fields[index + 1]}
						label={t(`instances.form.${field}`)}
						isSecret={field !== "username"}
						canPaste={field !== "username"}
						hint={field === fields.at(-1) ? t(`instances.credentialHints.${type}`) : undefined}
					/>
				))}
			</View>
			{address.ok && <KeyPageLink type={type} baseUrl={address.baseUrl} />}
		</View>
	);
}

const styles = StyleSheet.create({ fields: { gap: 16 } });

import { useTranslation } from "react-i18next";
import { type CredentialField, SERVICES } from "~/api/registry";
import type { ServiceType } from "~/models/instance";
import { FormField } from "./form-field";

/** The hint on where to find the credentials follows the last field. */
export function CredentialFields({ type }: { type: ServiceType }) {
	const { t } = useTranslation();
	const fields = Object.keys(SERVICES[type].credentialFields) as CredentialField[];
	return fields.map((field) => (
		<FormField
			key={field}
			name={field}
			label={t(`instances.form.${field}`)}
			isSecret={field !== "username"}
			hint={field === fields.at(-1) ? t(`instances.credentialHints.${type}`) : undefined}
		/>
	));
}

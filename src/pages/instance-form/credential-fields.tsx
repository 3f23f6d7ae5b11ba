import { useTranslation } from "react-i18next";
import { listCredentialFields } from "~/api/registry";
import type { ServiceType } from "~/models/instances/instance";
import { FormField } from "./form-field";

/** The hint on where to find the credentials follows the last field. */
export function CredentialFields({ type }: { type: ServiceType }) {
	const { t } = useTranslation();
	const fields = listCredentialFields(type);
	return fields.map((field, index) => (
		<FormField
			key={field}
			name={field}
			nextField={fields[index + 1]}
			label={t(`instances.form.${field}`)}
			isSecret={field !== "username"}
			hint={field === fields.at(-1) ? t(`instances.credentialHints.${type}`) : undefined}
		/>
	));
}

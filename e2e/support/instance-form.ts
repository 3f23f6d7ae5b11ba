import type { Page } from "@playwright/test";
import { type CredentialField, SERVICES } from "../../src/api/registry";
import type { InstanceSecrets, ServiceType } from "../../src/models/instance";

const CREDENTIAL_LABELS = { apiKey: "API key", username: "Username", password: "Password" };

export function fillField(page: Page, label: string, text: string): Promise<void> {
	return page.getByLabel(label, { exact: true }).fill(text);
}

/** Fills in the credential fields that the form shows for `type`. */
export async function fillCredentials(
	page: Page,
	type: ServiceType,
	secrets: InstanceSecrets,
): Promise<void> {
	for (const field of Object.keys(SERVICES[type].credentialFields) as CredentialField[])
		await fillField(page, CREDENTIAL_LABELS[field], secrets[field]);
}

import type { Page } from "@playwright/test";
import type { InstanceSecrets, ServiceType } from "~/models/instances/instance";
import { listCredentialFields } from "../../src/api/registry";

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
	for (const field of listCredentialFields(type))
		await fillField(page, CREDENTIAL_LABELS[field], secrets[field]);
}

/** Serves `fakeUrls` by port on `host`, and refuses its other ports, without opening a socket to it. */
export function routeHostPorts(
	page: Page,
	host: string,
	fakeUrls: Record<number, string>,
): Promise<unknown> {
	return page.route(
		(url) => url.hostname === host,
		async (route) => {
			const { port, pathname, search } = new URL(route.request().url());
			const fakeUrl = fakeUrls[Number(port)];
			if (!fakeUrl) return route.abort("connectionrefused");
			return route.fulfill({ response: await route.fetch({ url: fakeUrl + pathname + search }) });
		},
	);
}

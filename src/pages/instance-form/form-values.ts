import { suggestAddress } from "~/api/connection/suggested-address";
import { type CredentialField, SERVICES } from "~/api/registry";
import { cleanPastedText, parseBaseUrl } from "~/models/instances/base-url";
import type {
	BasicAuth,
	CustomHeader,
	Instance,
	InstanceSecrets,
	ServiceType,
} from "~/models/instances/instance";
import { SERVICE_TYPES } from "~/models/instances/instance";
import { createUniqueName, normalizeName } from "~/models/instances/instance-name";
import { readAddress } from "~/models/instances/service-reference";
import type { InstanceDraft } from "~/queries/instances/instance-changes";

/** The fields as typed. */
export type FormValues = Record<CredentialField, string> & {
	type: ServiceType;
	name: string;
	baseUrl: string;
	fallbackUrl: string;
	allowInsecure: boolean;
	proxyUsername: string;
	proxyPassword: string;
	headers: CustomHeader[];
};

/** These types use Basic authentication themselves, so `user:password@` in the address is their login, not a proxy's. */
const BASIC_LOGIN_TYPES: ReadonlySet<ServiceType> = new Set(["nzbget", "transmission"]);

/** Also removes the colon that is copied with a header's name. */
export function normalizeHeaderName(name: string): string {
	return cleanPastedText(name).replace(/\s*:$/, "");
}

/** The first type that has no instance yet. */
export function getDefaultType(instances: Instance[]): ServiceType {
	return (
		SERVICE_TYPES.find((type) => instances.every((instance) => instance.type !== type)) ?? "sonarr"
	);
}

export function getDefaultName(type: ServiceType, otherInstances: Instance[]): string {
	return createUniqueName(SERVICES[type].label, type, otherInstances);
}

/** The address of `type` on the server of the instance that was added last, or "" without one. */
export function getDefaultAddress(type: ServiceType, otherInstances: Instance[]): string {
	const lastInstance = otherInstances.at(-1);
	return lastInstance ? suggestAddress(lastInstance.baseUrl, lastInstance.type, type) : "";
}

export function toFormValues({ settings, secrets }: InstanceDraft): FormValues {
	return {
		type: settings.type,
		name: settings.name,
		baseUrl: settings.baseUrl,
		fallbackUrl: settings.fallbackUrl ?? "",
		allowInsecure: settings.allowInsecure,
		apiKey: secrets.apiKey,
		username: secrets.username,
		password: secrets.password,
		proxyUsername: secrets.basicAuth?.username ?? "",
		proxyPassword: secrets.basicAuth?.password ?? "",
		headers: secrets.headers.length > 0 ? secrets.headers : [{ name: "", value: "" }],
	};
}

export function readUrlCredentials(address: string): BasicAuth | undefined {
	const parsed = parseBaseUrl(address);
	return parsed.ok ? parsed.basicAuth : undefined;
}

/** Keeps only the credentials that the type uses. Passwords are taken exactly as typed. */
export function readSecrets(values: FormValues): InstanceSecrets {
	const { credentialFields } = SERVICES[values.type];
	const login = {
		username: credentialFields.username ? cleanPastedText(values.username) : "",
		password: credentialFields.password ? values.password : "",
	};
	const proxyLogin = {
		username: cleanPastedText(values.proxyUsername),
		password: values.proxyPassword,
	};
	const urlLogin = readUrlCredentials(values.baseUrl) ?? readUrlCredentials(values.fallbackUrl);
	const isOwnUrlLogin = BASIC_LOGIN_TYPES.has(values.type) && !login.username && !login.password;
	const basicAuth = isOwnUrlLogin ? proxyLogin : (urlLogin ?? proxyLogin);
	return {
		apiKey: credentialFields.apiKey ? cleanPastedText(values.apiKey) : "",
		...((isOwnUrlLogin && urlLogin) || login),
		basicAuth: basicAuth.username || basicAuth.password ? basicAuth : null,
		headers: values.headers
			.map(({ name, value }) => ({
				name: normalizeHeaderName(name),
				value: cleanPastedText(value),
			}))
			.filter(({ name }) => name !== ""),
	};
}

/** Converts values that passed the schema into what is tested and stored. */
export function toInstanceDraft(values: FormValues): InstanceDraft {
	return {
		settings: {
			type: values.type,
			name: normalizeName(values.name),
			baseUrl: readAddress(values.baseUrl) ?? "",
			fallbackUrl: readAddress(values.fallbackUrl),
			allowInsecure: values.allowInsecure,
		},
		secrets: readSecrets(values),
	};
}

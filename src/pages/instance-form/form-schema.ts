import { array, boolean, mixed, type ObjectSchema, object, type StringSchema, string } from "yup";
import { type CredentialField, SERVICES } from "~/api/registry";
import { t } from "~/i18n";
import { cleanPastedText, MAX_URL_LENGTH, parseBaseUrl } from "~/models/instances/base-url";
import type {
	CustomHeader,
	Instance,
	InstanceSecrets,
	ServiceType,
} from "~/models/instances/instance";
import { isNameTaken, MAX_NAME_LENGTH, normalizeName } from "~/models/instances/instance-name";
import {
	type FormValues,
	normalizeHeaderName,
	readSecrets,
	readUrlCredentials,
} from "./form-values";

export const MAX_HEADER_COUNT = 10;
const MAX_SECRET_LENGTH = 4000;

const HEADER_NAME_PATTERN = /^[\w!#$%&'*+.^`|~-]{1,100}$/;
/** Android refuses any other character in a header. */
const HEADER_VALUE_PATTERN = /^[ -~]*$/;
const RESERVED_HEADER_PATTERN =
	/^(host|connection|content-(length|type)|accept-encoding|expect|keep-alive|te|trailer|transfer-encoding|upgrade)$/i;
/** The forbidden request headers, which a browser drops without an error. */
const BROWSER_HEADER_PATTERN = /^(cookie|date|dnt|origin|referer|user-agent|via|(proxy|sec)-.*)$/i;

type FormContext = { otherInstances: Instance[]; isBrowser: boolean };

/** Returns the error text for a field, or null when it is valid. */
type Rule<Parent> = (text: string, parent: Parent, values: FormValues) => string | null;

function createField<Parent = FormValues>(validate: Rule<Parent>): StringSchema<string> {
	return string()
		.defined()
		.test((text, { parent, from, createError }) => {
			const message = validate(text, parent, from?.at(-1)?.value);
			return message === null || createError({ message: () => message });
		});
}

function validateLength(text: string): string | null {
	if (text.length <= MAX_SECRET_LENGTH) return null;
	return t("instances.errors.tooLong", { limit: MAX_SECRET_LENGTH });
}

function validateHeaderText(text: string): string | null {
	if (HEADER_VALUE_PATTERN.test(cleanPastedText(text))) return validateLength(text);
	return t("instances.errors.unsendableCharacter");
}

function validateName(text: string, type: ServiceType, otherInstances: Instance[]): string | null {
	const { length } = [...normalizeName(text)];
	if (length === 0) return t("instances.errors.nameRequired");
	if (length > MAX_NAME_LENGTH) return t("instances.errors.tooLong", { limit: MAX_NAME_LENGTH });
	if (!isNameTaken(text, type, otherInstances)) return null;
	return t("instances.errors.nameTaken", { service: SERVICES[type].label });
}

function validateAddress(text: string): string | null {
	const parsed = parseBaseUrl(text);
	if (parsed.ok) return null;
	return t(`instances.errors.address.${parsed.reason}`, { limit: MAX_URL_LENGTH });
}

function validateFallbackUrl(text: string, { baseUrl }: FormValues): string | null {
	if (cleanPastedText(text) === "") return null;
	const [primary, fallback] = [parseBaseUrl(baseUrl), parseBaseUrl(text)];
	if (!primary.ok || !fallback.ok) return validateAddress(text);
	if (primary.baseUrl === fallback.baseUrl) return t("instances.errors.sameAddress");
	const logins = [baseUrl, text].map(readUrlCredentials).filter(Boolean);
	const loginCount = new Set(logins.map((login) => JSON.stringify(login))).size;
	return loginCount > 1 ? t("instances.errors.twoLogins") : null;
}

function validateCredential(field: CredentialField, values: FormValues): string | null {
	const requirement = SERVICES[values.type].credentialFields[field];
	if (!requirement) return null;
	const text = readSecrets(values)[field];
	if (text === "" && requirement === "required")
		return t(`instances.errors.required.${field}`, {
			hint: t(`instances.credentialHints.${values.type}`),
		});
	return field === "apiKey" ? validateHeaderText(text) : validateLength(text);
}

/** Whether the client sends the service's own credentials in the `Authorization` header. */
function usesAuthorizationHeader(type: ServiceType, secrets: InstanceSecrets): boolean {
	if (type === "qbittorrent") return secrets.apiKey !== "";
	if (type === "nzbget") return secrets.basicAuth === null;
	return type === "transmission" && (secrets.username !== "" || secrets.password !== "");
}

function validateProxyUsername(text: string, values: FormValues): string | null {
	if (text.includes(":")) return t("instances.errors.usernameColon");
	const secrets = readSecrets(values);
	const { basicAuth, username, password } = secrets;
	const isSameLogin = basicAuth?.username === username && basicAuth.password === password;
	if (basicAuth && !isSameLogin && usesAuthorizationHeader(values.type, secrets))
		return t("instances.errors.authorizationInUse", { service: SERVICES[values.type].label });
	return validateLength(text);
}

function validateHeaderName(
	header: CustomHeader,
	values: FormValues,
	isBrowser: boolean,
): string | null {
	const name = normalizeHeaderName(header.name).toLowerCase();
	if (name === "") return header.value.trim() ? t("instances.errors.headerNameRequired") : null;
	if (!HEADER_NAME_PATTERN.test(name)) return t("instances.errors.headerNameInvalid");
	if (isBrowser && BROWSER_HEADER_PATTERN.test(name)) return t("instances.errors.headerBrowser");

	const secrets = readSecrets(values);
	const isAuthorizationInUse = secrets.basicAuth || usesAuthorizationHeader(values.type, secrets);
	if (RESERVED_HEADER_PATTERN.test(name) || (name === "authorization" && isAuthorizationInUse))
		return t("instances.errors.headerReserved");
	const useCount = secrets.headers.filter((other) => other.name.toLowerCase() === name).length;
	return useCount > 1 ? t("instances.errors.headerRepeated") : null;
}

function validateHeaderValue({ name, value }: CustomHeader): string | null {
	const isMissing = normalizeHeaderName(name) !== "" && cleanPastedText(value) === "";
	return isMissing ? t("instances.errors.headerValueRequired") : validateHeaderText(value);
}

export function createFormSchema({
	otherInstances,
	isBrowser,
}: FormContext): ObjectSchema<FormValues> {
	const header = object({
		name: createField<CustomHeader>((_, parent, values) =>
			validateHeaderName(parent, values, isBrowser),
		),
		value: createField<CustomHeader>((_, parent) => validateHeaderValue(parent)),
	});
	return object({
		type: mixed<ServiceType>().defined(),
		name: createField((text, { type }) => validateName(text, type, otherInstances)),
		baseUrl: createField(validateAddress),
		apiKey: createField((_, values) => validateCredential("apiKey", values)),
		username: createField((_, values) => validateCredential("username", values)),
		password: createField((_, values) => validateCredential("password", values)),
		fallbackUrl: createField(validateFallbackUrl),
		allowInsecure: boolean().defined(),
		proxyUsername: createField(validateProxyUsername),
		proxyPassword: createField(validateLength),
		headers: array(header).defined().max(MAX_HEADER_COUNT),
	});
}

import { ValidationError } from "yup";
import { EMPTY_SECRETS, type Instance } from "~/models/instances/instance";
import { createFormSchema } from "./form-schema";
import { type FormValues, getDefaultName, toFormValues, toInstanceDraft } from "./form-values";

const MAIN: Instance = {
	id: "main",
	type: "sonarr",
	name: "Main",
	baseUrl: "http://nas:8989",
	fallbackUrl: null,
	allowInsecure: false,
	enabled: true,
	createdAt: "2027-01-01T00:00:00Z",
};

function createValues(overrides: Partial<FormValues>): FormValues {
	const secrets = { ...EMPTY_SECRETS, apiKey: "key" };
	return { ...toFormValues({ settings: { ...MAIN, name: "TV" }, secrets }), ...overrides };
}

function getErrors(overrides: Partial<FormValues>, isBrowser = false): Record<string, string> {
	const schema = createFormSchema({ otherInstances: [MAIN], isBrowser });
	try {
		schema.validateSync(createValues(overrides), { abortEarly: false });
		return {};
	} catch (error) {
		if (!(error instanceof ValidationError)) throw error;
		return Object.fromEntries(error.inner.map(({ path, message }) => [path, message]));
	}
}

const readSecrets = (overrides: Partial<FormValues>) =>
	toInstanceDraft(createValues(overrides)).secrets;

const withHeader = (name: string, value = "value") => ({ headers: [{ name, value }] });

test.each<[string, Partial<FormValues>, string, RegExp]>([
	["an empty name", { name: " " }, "name", /Enter a name/],
	["a name of 41 characters", { name: "a".repeat(41) }, "name", /40 characters/],
	["a name that differs only in case and space", { name: "main " }, "name", /Another Sonarr/],
	["an address without a scheme", { baseUrl: "nas.local:8989" }, "baseUrl", /must begin with http/],
	["an empty API key", { apiKey: "\n" }, "apiKey", /Enter the API key/],
	["an API key of two lines", { apiKey: "ab\ncd" }, "apiKey", /line break/],
	["an API key of mask characters", { apiKey: "••••" }, "apiKey", /special character/],
	["an oversized API key", { apiKey: "a".repeat(4001) }, "apiKey", /4,000 characters/],
	["Deluge without a password", { type: "deluge" }, "password", /Enter the password/],
	["an invalid second address", { fallbackUrl: "http://a b" }, "fallbackUrl", /isn't a valid/],
	["the same address twice", { fallbackUrl: "HTTP://nas:8989/" }, "fallbackUrl", /same as/],
	[
		"two different logins in the addresses",
		{ baseUrl: "http://a:1@nas", fallbackUrl: "https://b:2@example.com" },
		"fallbackUrl",
		/different logins/,
	],
	["a colon in the proxy username", { proxyUsername: "a:b" }, "proxyUsername", /colon/],
	[
		"a proxy login beside another Transmission login",
		{ type: "transmission", username: "admin", password: "a", proxyUsername: "sam" },
		"proxyUsername",
		/can't be sent together/,
	],
	["a header value without a name", withHeader(""), "headers[0].name", /header's name/],
	["a whole header line as the name", withHeader("X-Id: 1"), "headers[0].name", /only the name/],
	["a non-ASCII header name", withHeader("Clé"), "headers[0].name", /only the name/],
	["the Host header", withHeader("host"), "headers[0].name", /sets this header/],
	[
		"an Authorization header beside a proxy login",
		{ ...withHeader("Authorization"), proxyUsername: "sam" },
		"headers[0].name",
		/sets this header/,
	],
	["a header without a value", withHeader("X-Id", " "), "headers[0].value", /header's value/],
	["a line break in a header", withHeader("X-Id", "a\r\nb: c"), "headers[0].value", /line break/],
	["a non-ASCII header value", withHeader("X-Id", "sécret"), "headers[0].value", /special/],
])("refuses %s", (_description, overrides, field, message) => {
	expect(getErrors(overrides)).toEqual({ [field]: expect.stringMatching(message) });
});

test("refuses a repeated header", () => {
	const headers = ["X-Id", "x-id"].map((name) => ({ name, value: "1" }));
	expect(getErrors({ headers })["headers[1].name"]).toMatch(/twice/);
});

test("refuses a Cookie header only in a browser", () => {
	expect(getErrors(withHeader("Cookie"))).toEqual({});
	expect(getErrors(withHeader("Cookie"), true)["headers[0].name"]).toMatch(/Browsers/);
});

test.each<[string, Partial<FormValues>]>([
	["the name of another type's instance", { type: "radarr", name: "Main" }],
	["a name of 40 emoji", { name: "🎬".repeat(40) }],
	["Transmission without credentials", { type: "transmission", apiKey: "" }],
	["qBittorrent without credentials", { type: "qbittorrent", apiKey: "" }],
	["an invalid value in a field that the type lacks", { type: "nzbget", apiKey: "••" }],
	["a bearer token for a proxy", withHeader("Authorization", "Bearer abc")],
])("accepts %s", (_description, overrides) => {
	expect(getErrors(overrides)).toEqual({});
});

test("trims an API key", () => {
	expect(readSecrets({ apiKey: " abc123 \n" }).apiKey).toBe("abc123");
});

test("does not trim a password", () => {
	expect(readSecrets({ type: "deluge", password: " pass " }).password).toBe(" pass ");
});

test("stores no credential that the type lacks", () => {
	expect(readSecrets({ type: "deluge", password: "pass" }).apiKey).toBe("");
});

test("cleans a header and drops an empty row", () => {
	const headers = [
		{ name: " CF-Access-Client-Id: ", value: " id.access\n" },
		{ name: "", value: "" },
	];
	expect(readSecrets({ headers }).headers).toEqual([
		{ name: "CF-Access-Client-Id", value: "id.access" },
	]);
});

test("moves a login from the address to the secrets", () => {
	const values = createValues({ baseUrl: "https://sam:secret@example.com/radarr" });
	expect(toInstanceDraft(values)).toMatchObject({
		settings: { baseUrl: "https://example.com/radarr" },
		secrets: { basicAuth: { username: "sam", password: "secret" } },
	});
});

test("takes a login in NZBGet's address as NZBGet's own", () => {
	expect(readSecrets({ type: "nzbget", baseUrl: "http://nzbget:pass@nas:6789" })).toMatchObject({
		username: "nzbget",
		password: "pass",
		basicAuth: null,
	});
});

test("numbers the default name when it is taken", () => {
	expect(getDefaultName("sonarr", [{ ...MAIN, name: "sonarr" }])).toBe("Sonarr 2");
});

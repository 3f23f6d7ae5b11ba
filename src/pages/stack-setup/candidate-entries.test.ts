import type { Instance } from "~/models/instances/instance";
import { createEntry } from "./candidate-entries";

const HEADERS = [{ name: "X-Token", value: "proxy-token" }];
const SHARE_ALL = { sharesProxySecrets: true, sharesAwayHost: true };

function createValues(address: string, fallbackUrl: string | null, sharedSettings = SHARE_ALL) {
	const instance = {
		id: "1",
		type: "seerr",
		baseUrl: "http://nas.local:5055",
		fallbackUrl,
	} as Instance;
	const source = { instance, address: instance.baseUrl };
	return createEntry(
		{ id: address, type: "sonarr", name: null, address, isFound: true, credentials: {}, source },
		{},
		sharedSettings,
		{ 1: { basicAuth: null, headers: HEADERS } },
	).values;
}

test("gives the proxy headers to a service on the same server", () => {
	expect(createValues("http://nas.local:8989", null).headers).toEqual(HEADERS);
});

test("gives no proxy headers to a service on another server", () => {
	expect(createValues("https://seedbox.example.com", null).headers).not.toEqual(HEADERS);
});

test("shares nothing until the user asks", () => {
	const sharedSettings = { sharesProxySecrets: false, sharesAwayHost: false };
	expect(
		createValues("http://nas.local:8989", "https://media.example.com", sharedSettings),
	).toMatchObject({
		fallbackUrl: "",
		headers: [{ name: "", value: "" }],
	});
});

test.each([
	["http://nas.tail1234.ts.net:5055", "http://nas.tail1234.ts.net:18989"],
	["https://media.example.com/seerr", "https://media.example.com/sonarr"],
	["https://seerr.example.com", "https://sonarr.example.com"],
])("derives from the away address %s the away address %s", (fallbackUrl, expectedAddress) => {
	expect(createValues("http://nas.local:18989", fallbackUrl).fallbackUrl).toBe(expectedAddress);
});

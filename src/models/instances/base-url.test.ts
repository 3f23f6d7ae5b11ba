import fc from "fast-check";
import { addScheme, isPublicPlainHttp, parseBaseUrl, parseHostname } from "./base-url";

test.each([
	[" HTTP://Nas.local:8989/sonarr/ ", "http://nas.local:8989/sonarr"],
	["http://nas:7878/movie/12?x=1#top", "http://nas:7878/movie/12"],
	["https://example.com:443/", "https://example.com"],
	["http://nas//Sonarr///", "http://nas/Sonarr"],
	["http://[FD00::1]:8989", "http://[fd00::1]:8989"],
	["http://media_server:8989\n", "http://media_server:8989"],
	["\u200bhttp://nas:8989\u00a0", "http://nas:8989"],
	["<http://nas:8989>", "http://nas:8989"],
	['"http://nas:8989"', "http://nas:8989"],
	["http://https://example.com/tv", "https://example.com/tv"],
	["http://nas/my media", "http://nas/my%20media"],
])("normalizes %j to %s", (input, baseUrl) => {
	expect(parseBaseUrl(input)).toMatchObject({ ok: true, baseUrl });
});

test.each([
	[" ", "empty"],
	["nas.local:8989", "missing_scheme"],
	["ftp://nas", "missing_scheme"],
	["javascript:alert(1)", "missing_scheme"],
	["http://", "invalid"],
	["http://my nas", "invalid"],
	["http://nas:99999", "invalid"],
	["http://nas:0", "invalid"],
	["http://nas;8989", "invalid"],
	["http://192,168,1,10", "invalid"],
	["http://192.168.1.300", "invalid"],
	["http://nas:8989/\nhttp://nas:7878", "invalid"],
	[`http://nas/${"a".repeat(2000)}`, "too_long"],
])("refuses input %# as %s", (input, reason) => {
	expect(parseBaseUrl(input)).toEqual({ ok: false, reason });
});

test.each([
	["secret", "secret"],
	["p%40ss%2Fword", "p@ss/word"],
	["p@ss", "p@ss"],
	["100%", "100%"],
])("moves the password %s out of the address", (typed, password) => {
	expect(parseBaseUrl(`https://sam:${typed}@example.com/radarr`)).toEqual({
		ok: true,
		baseUrl: "https://example.com/radarr",
		isLocal: false,
		basicAuth: { username: "sam", password },
	});
});

test.each([
	"example.com",
	"8.8.8.8",
	"172.32.0.1",
	"100.128.0.1",
	"10.0.0.1.example.com",
	"[2001:db8::1]",
])("warns about plain HTTP to %s", (host) =>
	expect(isPublicPlainHttp(`http://${host}`)).toBe(true),
);

test.each([
	"10.0.0.5",
	"172.16.0.5",
	"192.168.1.10",
	"127.0.0.1",
	"localhost",
	"169.254.3.4",
	"100.101.102.103",
	"nas.tail1234.ts.net",
	"nas",
	"nas.local",
	"nas.local.",
	"nas.home.arpa",
	"[::1]",
	"[fe80::1]",
	"[fd00::1]",
])("does not warn about plain HTTP to %s", (host) => {
	expect(parseBaseUrl(`http://${host}`)).toMatchObject({ ok: true, isLocal: true });
});

test("does not warn about HTTPS to a public host", () => {
	expect(isPublicPlainHttp("https://example.com")).toBe(false);
});

test.each([
	["nas.local:8989", "http://nas.local:8989"],
	["http:/nas", "http://nas"],
	["http//nas", "http://nas"],
	["httpd.local", "http://httpd.local"],
	["ftp://nas", null],
	["my nas", null],
])("adds the scheme to %s", (input, expected) => {
	expect(addScheme(input, "http")).toBe(expected);
});

test.each([
	[" NAS.local ", "nas.local"],
	["https://192.168.1.10:8989/sonarr", "192.168.1.10"],
	["", null],
	["two hosts", null],
])("reads the host of %j", (input, expected) => {
	expect(parseHostname(input)).toBe(expected);
});

test("returns a normalized address unchanged", () => {
	const address = fc.oneof(
		fc.webUrl({ withQueryParameters: true, withFragments: true }),
		fc.string().map((text) => `http://${text}`),
	);
	fc.assert(
		fc.property(address, (input) => {
			const parsed = parseBaseUrl(input);
			fc.pre(parsed.ok);
			expect(parseBaseUrl(parsed.baseUrl)).toMatchObject({ baseUrl: parsed.baseUrl });
		}),
		{ seed: 1 },
	);
});

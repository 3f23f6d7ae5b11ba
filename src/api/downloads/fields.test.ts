import { readHost, readUnixTime, redactUrls } from "./fields";

test.each([
	[
		"Could not reach https://tracker.example.org/PASSKEY/announce today",
		"Could not reach tracker.example.org today",
	],
	["Fetching http://sam:secret@indexer.example:8080/api?apikey=KEY", "Fetching indexer.example"],
	["udp://[2001:db8::1]:6969/announce?passkey=KEY", "[2001:db8::1]"],
	["No space left on device: /data/tv", "No space left on device: /data/tv"],
])("redacts %s", (text, expected) => {
	expect(redactUrls(text)).toBe(expected);
});

test("reads no host from a pseudo-tracker", () => {
	expect(readHost("** [DHT] **")).toBeNull();
});

test.each([0, -1, 4_294_967_295, undefined, 1e20])("reads the time %s as never", (value) => {
	expect(readUnixTime(value)).toBeNull();
});

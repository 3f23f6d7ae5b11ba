import fc from "fast-check";
import { redactLogText } from "./redact-log";

const TEMPLATES = [
	"HTTP request failed: [GET] at [http://prowlarr:9696/3/api?t=search&apikey=SECRET&offset=0]",
	"https://tracker.example/rss.php?torrent_pass=SECRET",
	"https://indexer.example/getnzb/1.nzb&i=12&r=SECRET",
	"Unable to connect to http://admin:SECRET@qbittorrent:8080/api",
	"Authorization: Bearer SECRET",
	'{"name":"apiKey","password":"SECRET","port":80}',
	"X-Api-Key: SECRET",
	"Invalid API key: SECRET",
	"https://plex:32400/library?X-Plex-Token=SECRET",
];

test.each(TEMPLATES)("removes the secret of %s", (template) => {
	const property = fc.property(fc.stringMatching(/^Z[\w.-]{7,40}$/), (secret) => {
		expect(redactLogText(template.replace("SECRET", secret))).not.toContain(secret);
	});
	fc.assert(property, { seed: 1 });
});

test("removes a passkey that is a path segment", () => {
	expect(redactLogText("https://tracker.example/a1b2c3d4e5f6a7b8c9d0e1f2/announce")).toBe(
		"https://tracker.example/(removed)/announce",
	);
});

test("keeps the parameters around a secret", () => {
	expect(redactLogText("[http://nas/api?t=search&apikey=abc&offset=0]")).toBe(
		"[http://nas/api?t=search&apikey=(removed)&offset=0]",
	);
});

test.each([
	"Couldn't import /data/downloads/Night.Signal.S02E03.1080p.WEB-DL.x264-DEMO: Permission denied",
	"System.Net.Http.HttpRequestException: Connection refused (qbittorrent:8080)",
	"DownloadedEpisodesImportService failed",
])("keeps %s", (message) => {
	expect(redactLogText(message)).toBe(message);
});

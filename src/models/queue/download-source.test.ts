import { gzipSync } from "node:zlib";
import { MAX_SOURCE_FILE_BYTES, parseDownloadLinks, readSourceFile } from "./download-source";

const HASH = "0123456789abcdef0123456789abcdef01234567";
const MAGNET = `magnet:?xt=urn:btih:${HASH}`;

test.each([
	[` ${MAGNET}\n`, MAGNET],
	[`<${MAGNET}>`, MAGNET],
	[`\u200B${MAGNET}`, MAGNET],
	[HASH, MAGNET],
	[`Magnet:?xt=urn:btih:${HASH}`, MAGNET],
	[`magnet:?xt=urn:btih:${HASH.slice(0, 20)}\n${HASH.slice(20)}`, MAGNET],
	[`${MAGNET}&amp;dn=Debian 13`, `${MAGNET}&dn=Debian%2013`],
	[`magnet:?dn=a&xt=urn:btih:${"A2".repeat(16)}`, `magnet:?dn=a&xt=urn:btih:${"A2".repeat(16)}`],
	["HTTPS://example.org/Get?id=A%26B", "https://example.org/Get?id=A%26B"],
	[`Try this: ${MAGNET}. It is the new image.`, MAGNET],
	[`The image (${MAGNET}&dn=debian) is out`, `${MAGNET}&dn=debian`],
	[
		`See ${MAGNET}&dn=Debian 13&tr=udp://a.example:1 for it`,
		`${MAGNET}&dn=Debian%2013&tr=udp://a.example:1`,
	],
	[`${MAGNET}&tr=https://a.example/announce`, `${MAGNET}&tr=https://a.example/announce`],
	[`The hash is ${HASH}.`, MAGNET],
	[`${MAGNET}\nThanks`, MAGNET],
	[`${MAGNET}\n${MAGNET}`, MAGNET],
	["[Debian](https://example.org/a_(b).torrent)", "https://example.org/a_(b).torrent"],
	['<a href="https://example.org/a.torrent">Debian</a>', "https://example.org/a.torrent"],
	["https://example.org/get?id=1\n&key=2", "https://example.org/get?id=1&key=2"],
	["Is it https://example.org/a.torrent?", "https://example.org/a.torrent"],
])("reads %j", (input, url) => {
	expect(parseDownloadLinks(input, "torrent")).toEqual({ ok: true, urls: [url] });
});

test.each([
	["  ", "torrent", "empty"],
	["debian 13", "torrent", "not_a_link"],
	["/etc/hostname", "torrent", "not_a_link"],
	["file:///data/a.torrent", "torrent", "not_a_link"],
	[MAGNET.slice(0, -1), "torrent", "invalid_magnet"],
	[MAGNET, "usenet", "magnet_needs_torrent_client"],
] as const)("refuses %j for a %s client as %s", (input, protocol, reason) => {
	expect(parseDownloadLinks(input, protocol)).toEqual({ ok: false, reason });
});

test.each(["\n", " ", ", ", " and "])("reads two links that are separated by %j", (separator) => {
	const urls = [MAGNET, "https://example.org/a.torrent"];
	expect(parseDownloadLinks(urls.join(separator), "torrent")).toEqual({ ok: true, urls });
});

const NZB = '\uFEFF<?xml version="1.0"?>\n<!DOCTYPE nzb>\n<nzb xmlns="x">';
const encodeText = (text: string) => new TextEncoder().encode(text);

test.each([
	["d8:announce3:urle", "torrent"],
	[NZB, "usenet"],
])("detects the content %j as %s", (content, protocol) => {
	expect(readSourceFile("file", encodeText(content))).toMatchObject({ ok: true, protocol });
});

test.each(["<html>Sign in</html>", ""])("refuses the content %j", (content) => {
	expect(readSourceFile("a.nzb", encodeText(content))).toEqual({
		ok: false,
		reason: "unknown_file",
	});
});

test("decompresses an .nzb.gz file", () => {
	expect(readSourceFile("a.nzb.gz", new Uint8Array(gzipSync(NZB)))).toEqual({
		ok: true,
		protocol: "usenet",
		source: { type: "file", name: "a.nzb", bytes: encodeText(NZB) },
	});
});

test("refuses a truncated .nzb.gz file", () => {
	const bytes = new Uint8Array(gzipSync(NZB.repeat(50))).slice(0, 60);
	expect(readSourceFile("a.nzb.gz", bytes)).toEqual({ ok: false, reason: "unknown_file" });
});

test("refuses a compressed file whose content exceeds the size limit", () => {
	const bytes = new Uint8Array(gzipSync(Buffer.alloc(MAX_SOURCE_FILE_BYTES + 1)));
	expect(readSourceFile("a.nzb.gz", bytes)).toEqual({ ok: false, reason: "file_too_large" });
});

import { detectFileProtocol, parseDownloadLink } from "./download-source";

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
])("reads %j", (input, url) => {
	expect(parseDownloadLink(input, "torrent")).toEqual({ ok: true, url });
});

test.each([
	["  ", "torrent", "empty"],
	["debian 13", "torrent", "not_a_link"],
	["/etc/hostname", "torrent", "not_a_link"],
	["file:///data/a.torrent", "torrent", "not_a_link"],
	[MAGNET.slice(0, -1), "torrent", "invalid_magnet"],
	[`${MAGNET}\n${MAGNET}`, "torrent", "several_links"],
	[MAGNET, "usenet", "magnet_needs_torrent_client"],
] as const)("refuses %j for a %s client as %s", (input, protocol, reason) => {
	expect(parseDownloadLink(input, protocol)).toEqual({ ok: false, reason });
});

test.each([
	["d8:announce3:urle", "torrent"],
	['\uFEFF<?xml version="1.0"?>\n<!DOCTYPE nzb>\n<nzb xmlns="x">', "usenet"],
	["<html>Sign in</html>", null],
	["", null],
])("detects the content %j as %s", (content, protocol) => {
	expect(detectFileProtocol(new TextEncoder().encode(content))).toBe(protocol);
});

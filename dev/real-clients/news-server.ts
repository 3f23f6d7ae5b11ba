import { randomBytes } from "node:crypto";
import { join } from "node:path";
import { LOOPBACK_ADDRESS } from "../fake-servers/listen";
import { type Command, writeFile } from "./processes";

/** Small articles keep the latency of a pause below one second. */
const ARTICLE_BYTES = 50_000;
const MAX_ARTICLE_COUNT = 1_000;
const SPEED_KIBIBYTES = 500;

/** Writes the content that NZBGet's test news server serves, and returns the command that starts it. */
export function configureNewsServer(root: string, port: number): Command {
	const directory = join(root, "news");
	writeFile(join(directory, "large.bin"), randomBytes(ARTICLE_BYTES * MAX_ARTICLE_COUNT));
	writeFile(join(directory, "small.bin"), randomBytes(ARTICLE_BYTES * 2));
	const options = ["-b", LOOPBACK_ADDRESS, "-p", `${port}`, "-r", `${SPEED_KIBIBYTES}`, "-v", "0"];
	return { program: "nzbget", args: ["--nserv", "-d", directory, ...options], port };
}

/** `large` takes 100 s to download, `small` finishes at once, and `missing` fails. */
export function createNzb(name: string, content: "large" | "small" | "missing") {
	const articleCount = content === "large" ? MAX_ARTICLE_COUNT : 2;
	const segments = Array.from({ length: articleCount }, (_, index) => {
		// The server reads the file, part number, offset and size from the message id.
		const messageId = `${content}.bin?${index + 1}=${index * ARTICLE_BYTES}:${ARTICLE_BYTES}`;
		return `<segment bytes="${ARTICLE_BYTES}" number="${index + 1}">${messageId}</segment>`;
	});
	return new TextEncoder().encode(`<?xml version="1.0" encoding="UTF-8"?>
<nzb xmlns="http://www.newzbin.com/DTD/2003/nzb">
<file poster="test" date="${Math.floor(Date.now() / 1000)}" subject="&quot;${name}.bin&quot; yEnc (1/${articleCount})">
<groups><group>alt.binaries.test</group></groups>
<segments>${segments.join("\n")}</segments>
</file>
</nzb>`);
}

import { randomBytes } from "node:crypto";
import { linkSync } from "node:fs";
import { join } from "node:path";
import { LOOPBACK_ADDRESS } from "../fake-servers/listen";
import { type Command, writeFile } from "./processes";

/** Small articles keep the latency of a pause below one second. */
const ARTICLE_BYTES = 50_000;
const MAX_ARTICLE_COUNT = 1_000;
const SPEED_KIBIBYTES = 500;

type NzbFile = { extension: string; content: "large" | "small" | "missing"; articleCount: number };

const LARGE_FILE: NzbFile = { extension: "bin", content: "large", articleCount: MAX_ARTICLE_COUNT };
const SMALL_FILE: NzbFile = { extension: "bin", content: "small", articleCount: 2 };

/** `large` takes 100 s, `small` finishes at once, and `partly_missing` fails after its first file. */
const NZB_FILES = {
	large: [LARGE_FILE],
	small: [SMALL_FILE],
	// NZBGet downloads the files in the order of their names.
	small_then_large: [{ ...SMALL_FILE, extension: "avi" }, LARGE_FILE],
	partly_missing: [SMALL_FILE, { extension: "dat", content: "missing", articleCount: 4 }],
	with_repair_files: [
		{ ...LARGE_FILE, articleCount: MAX_ARTICLE_COUNT - 2 },
		{ ...SMALL_FILE, extension: "par2" },
		{ extension: "vol00+10.par2", content: "large", articleCount: 200 },
	],
} satisfies Record<string, NzbFile[]>;

export type NzbContent = keyof typeof NZB_FILES;

const getNewsDirectory = (root: string) => join(root, "news");

/** Writes the content that NZBGet's test news server serves, and returns the command that starts it. */
export function configureNewsServer(root: string, port: number): Command {
	const directory = getNewsDirectory(root);
	writeFile(join(directory, "large"), randomBytes(ARTICLE_BYTES * MAX_ARTICLE_COUNT));
	writeFile(join(directory, "small"), randomBytes(ARTICLE_BYTES * SMALL_FILE.articleCount));
	const options = ["-b", LOOPBACK_ADDRESS, "-p", `${port}`, "-r", `${SPEED_KIBIBYTES}`, "-v", "0"];
	return { program: "nzbget", args: ["--nserv", "-d", directory, ...options], port };
}

/** Each file is served under its own name, because NZBs with equal message ids are duplicates. */
function createFileElement(
	root: string,
	name: string,
	{ extension, content, articleCount }: NzbFile,
): string {
	const directory = getNewsDirectory(root);
	const fileName = `${name}.${extension}`;
	if (content !== "missing") linkSync(join(directory, content), join(directory, fileName));
	const segments = Array.from({ length: articleCount }, (_, index) => {
		// The server reads the file, part number, offset and size from the message id.
		const messageId = `${fileName}?${index + 1}=${index * ARTICLE_BYTES}:${ARTICLE_BYTES}`;
		return `<segment bytes="${ARTICLE_BYTES}" number="${index + 1}">${messageId}</segment>`;
	});
	return `<file poster="test" date="${Math.floor(Date.now() / 1000)}" subject="&quot;${fileName}&quot; yEnc (1/${articleCount})">
<groups><group>alt.binaries.test</group></groups>
<segments>${segments.join("\n")}</segments>
</file>`;
}

export function createNzb(
	root: string,
	name: string,
	content: NzbContent,
): Uint8Array<ArrayBuffer> {
	return new TextEncoder().encode(`<?xml version="1.0" encoding="UTF-8"?>
<nzb xmlns="http://www.newzbin.com/DTD/2003/nzb">
${NZB_FILES[content].map((file) => createFileElement(root, name, file)).join("\n")}
</nzb>`);
}

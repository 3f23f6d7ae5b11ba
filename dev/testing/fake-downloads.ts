import type { FakeDownload } from "../fake-servers/download-store";
import type { FakeStack } from "../fake-servers/stack";

/** The first download whose name starts with `name`. The record is live. */
export function getFakeDownload(stack: FakeStack, name: string): FakeDownload {
	const download = stack.downloads.list().find((other) => other.name.startsWith(name));
	if (!download) throw new Error(`The stack has no download with name=${name}`);
	return download;
}

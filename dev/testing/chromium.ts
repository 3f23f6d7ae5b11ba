import { existsSync } from "node:fs";
import path from "node:path";

function findChromium(): string | undefined {
	const directories = (process.env.PATH ?? "").split(path.delimiter);
	// The headless shell comes first, because it opens a page in about two thirds of the time.
	return ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"]
		.flatMap((name) => directories.map((directory) => path.join(directory, name)))
		.find(existsSync);
}

export const CHROMIUM_LAUNCH_OPTIONS = {
	executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
	args: [
		"--disable-quic",
		// Without a graphics card, software compositing is several times faster than the emulated GPU.
		"--disable-gpu-compositing",
		// No host name resolves, so a test can reach only loopback addresses.
		"--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.*",
	],
};

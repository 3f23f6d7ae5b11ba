import { execFileSync } from "node:child_process";
import path from "node:path";

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");

export const DEV_EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/dist");

/** Builds the dev entry for the web. `REUSE_EXPORT=1` keeps the last build, for changes to tests only. */
export default function exportApp(): void {
	if (process.env.REUSE_EXPORT) return;
	execFileSync("npx", ["expo", "export", "--platform", "web", "--max-workers", "2"], {
		cwd: path.join(ROOT_DIRECTORY, "dev"),
		stdio: ["ignore", "ignore", "inherit"],
	});
}

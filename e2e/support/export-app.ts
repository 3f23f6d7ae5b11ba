import { execFileSync } from "node:child_process";
import { availableParallelism } from "node:os";
import path from "node:path";

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");

export const DEV_EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/dist");
export const RELEASE_EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, "dist");

/** `REUSE_EXPORT=1` keeps the last build, for changes to tests only. */
function exportForWeb(projectDirectory: string, ...options: string[]): void {
	if (process.env.REUSE_EXPORT) return;
	execFileSync(
		"npx",
		[
			"expo",
			"export",
			"--platform",
			"web",
			"--max-workers",
			String(availableParallelism()),
			...options,
		],
		{
			cwd: projectDirectory,
			stdio: ["ignore", "ignore", "inherit"],
		},
	);
}

/** dev/check-exports.ts reads the source maps of this export. */
export function exportRelease(): void {
	exportForWeb(ROOT_DIRECTORY, "--source-maps");
}

/** Playwright's global setup: builds the dev entry. */
export default function exportApp(): void {
	exportForWeb(path.join(ROOT_DIRECTORY, "dev"));
}

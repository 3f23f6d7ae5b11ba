/** Fails when a production export in `dist/` holds anything from `dev/`. The exports need source maps. */
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { TEST_LOGINS, TEST_TMDB_TOKEN } from "./test-logins";

const EXPORT_DIRECTORY = path.resolve(__dirname, "../dist");
const PLATFORMS = ["ios", "android", "web"];
const CATALOG_TITLES = ["Night Signal", "Ocean of Glass", "The Last Orchard"];

const testSecrets = Object.values(TEST_LOGINS).flatMap(({ secrets }) => [
	secrets.apiKey,
	secrets.password,
]);
const markers = [...testSecrets, TEST_TMDB_TOKEN, ...CATALOG_TITLES, "cuestackDev"].filter(Boolean);

function listProblems(file: string): string[] {
	const content = readFileSync(path.join(EXPORT_DIRECTORY, file), "latin1");
	if (!file.endsWith(".map")) {
		return markers
			.filter((marker) => content.includes(marker))
			.map((marker) => `${file} contains "${marker}"`);
	}
	const sources: string[] = JSON.parse(content).sources;
	return sources
		.filter((source) => /^\/?dev\//.test(source))
		.map((source) => `${file} lists ${source}`);
}

const files = readdirSync(EXPORT_DIRECTORY, { recursive: true, encoding: "utf8" }).filter((file) =>
	/\.(js|hbc|map|html|json)$/.test(file),
);
const missingPlatforms = PLATFORMS.filter(
	(platform) => !files.some((file) => file.includes(`/js/${platform}/`) && file.endsWith(".map")),
);
const problems = [
	...missingPlatforms.map((platform) => `dist/ has no ${platform} bundle with a source map`),
	...files.flatMap(listProblems),
];

if (problems.length > 0) {
	console.error(problems.join("\n"));
	process.exit(1);
}
console.log(`The exports hold nothing from dev/: ${files.length} files checked.`);

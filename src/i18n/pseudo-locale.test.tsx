import { readdirSync } from "node:fs";
import { screen } from "@testing-library/react-native";
import { SERVICES } from "~/api/registry";
import { createFetchTransport } from "~/platform/transport/fetch-transport";
import type { InstanceIds } from "../../dev/entry/connect-fakes";
import { FAKE_INSTANCE_NAMES, TEST_LOGINS } from "../../dev/test-logins";
import { waitForFirstReads } from "../../dev/testing/first-reads";
import { listAsciiWords, listDateWords, selectPseudoLocale } from "../../dev/testing/pseudo-locale";
import { nodeFetch, renderApp, stack } from "../../dev/testing/render-app";

/** Every route without parameters. The texts of open-source licences are not translated. */
const STATIC_PATHS = readdirSync("src/app", { recursive: true, encoding: "utf8" })
	.filter((file) => file.endsWith(".tsx") && !/[[+_]|licences/.test(file))
	.map((file) => `/${file.replace(/\(.*?\)\/|\/?(index)?\.tsx$/g, "")}`);

const PATHS = [
	...STATIC_PATHS,
	"/search?term=ocean",
	"/title/:sonarr/1",
	"/title/:radarr/2",
	"/title/:lidarr/1",
	"/title/:listenarr/1",
	"/episode/:sonarr/1/14",
	"/releases/:radarr/10",
	"/client/:qbittorrent",
	"/client-history/:sabnzbd",
	"/instance/:radarr",
	"/missing-subtitles/:bazarr",
	"/subtitles/:sonarr/1",
	"/requests/:seerr/1",
	"/issues/:seerr/3",
	"/discover/person/1",
	"/discover/collection/500",
	"/tasks/:radarr",
];

const TEXT_PROPS = ["aria-label", "accessibilityLabel", "accessibilityHint", "placeholder"];

/** Names and addresses, which no language translates. */
const NAMES = [
	"Cuestack",
	...Object.values(SERVICES).map(({ label }) => label),
	...Object.values(TEST_LOGINS).map(({ name }) => name),
];

/** A transport that adds the words of every string value in its JSON responses to `words`. */
function createRecordingTransport(words: Set<string>) {
	return createFetchTransport(async (url, init) => {
		const response = await nodeFetch(url, init);
		const values = (await response.clone().text()).replace(/"\w+":/g, "");
		for (const word of listAsciiWords(values)) words.add(word);
		return response;
	}, false);
}

function listVisibleTexts(): string[] {
	const elements = screen.root.findAll(({ type }) => typeof type === "string");
	return elements
		.flatMap(({ children, props }) => [...children, ...TEXT_PROPS.map((name) => props[name])])
		.filter((text) => typeof text === "string");
}

beforeAll(selectPseudoLocale);

test.each(PATHS)("every word on %s comes from translations/ or from a service", async (path) => {
	const addresses = FAKE_INSTANCE_NAMES.map((name) => stack.getUrl(name));
	const knownWords = new Set([
		...listDateWords(),
		...[...NAMES, ...addresses].flatMap(listAsciiWords),
	]);
	const { runtime } = await renderApp(
		(ids) => path.replace(/:(\w+)/, (_match, name: keyof InstanceIds) => ids[name]),
		{ fakes: FAKE_INSTANCE_NAMES, overrides: { transport: createRecordingTransport(knownWords) } },
	);
	await waitForFirstReads(runtime);

	const texts = listVisibleTexts();

	expect(texts).not.toEqual([]);
	expect(
		texts.filter((text) => listAsciiWords(text).some((word) => !knownWords.has(word))),
	).toEqual([]);
});

import { setUpInstance } from "../../dev/testing/instance-setup";
import { setUpFakeStack } from "../../dev/testing/node-stack";
import { loadImageSource } from "./images";
import { getClient } from "./instance-query";

const fakes = setUpFakeStack();
const ACCESS_HEADERS = [
	{ name: "CF-Access-Client-Id", value: "id" },
	{ name: "CF-Access-Client-Secret", value: "secret" },
];

async function createPosterLoader(options: Parameters<typeof setUpInstance>[2]) {
	const { runtime, instance } = await setUpInstance(fakes.stack, "radarr", options);
	const [title] = await (await getClient(runtime, instance.id, "library")).listTitles();
	const { signal } = new AbortController();
	return () => loadImageSource(runtime, instance.id, title?.poster ?? "", signal);
}

test("lets the image view load a poster of a plain instance", async () => {
	const loadPoster = await createPosterLoader({});
	expect((await loadPoster())?.uri).toMatch(/^http:\/\/nas:1000\//);
});

test.each([{ allowInsecure: true }, { fallbackUrl: "https://example.com" }])(
	"downloads the poster of an instance with %j through the transport",
	async (settings) => {
		const loadPoster = await createPosterLoader({ settings });
		expect((await loadPoster())?.uri).toMatch(/^file:/);
	},
);

test("sends both Cloudflare Access headers with a poster request", async () => {
	const loadPoster = await createPosterLoader({ secrets: { headers: ACCESS_HEADERS } });
	await loadPoster();
	expect(fakes.stack.listRequests("radarr").at(-1)).toMatchObject({
		path: expect.stringContaining("poster"),
		headers: { "cf-access-client-id": "id", "cf-access-client-secret": "secret" },
	});
});

test("sends no header to the host to which a poster request is redirected", async () => {
	const loadPoster = await createPosterLoader({ secrets: { headers: ACCESS_HEADERS } });
	const headers = { Location: fakes.stack.getDirectUrl("sonarr") };
	fakes.stack.setFault("radarr", { type: "status", status: 302, headers });
	await expect(loadPoster()).rejects.toMatchObject({ kind: "redirected" });
	expect(fakes.stack.listRequests("sonarr")).toEqual([]);
});

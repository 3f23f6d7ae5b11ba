import { connectManager } from "../../../dev/testing/managers";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { TIMEOUT_MS } from "../http/timeouts";

const DUST_CHOIR = { type: "title", titleId: 10 } as const;

const fakes = setUpFakeStack();
const connectRadarr = () => connectManager(fakes, "radarr");

afterEach(() => jest.restoreAllMocks());

function rewriteCommandPolls(rewrite: () => object) {
	fakes.stack.setFault("radarr", { type: "rewrite", match: "/command/", rewrite });
}

describe("an automatic search", () => {
	test("counts no grab for a title whose earlier grab is in its history", async () => {
		expect(await connectRadarr().client.searchNow({ type: "title", titleId: 6 })).toEqual({
			status: "completed",
			grabCount: 0,
		});
	});

	test("fails with the message of a failed command", async () => {
		rewriteCommandPolls(() => ({ id: 1, status: "failed", message: "No indexers available" }));
		await expect(connectRadarr().client.searchNow(DUST_CHOIR)).rejects.toMatchObject({
			failure: { kind: "server_error", serverMessage: "No indexers available" },
		});
	});

	test("is still running, not failed, after the timeout", async () => {
		rewriteCommandPolls(() => {
			jest.spyOn(performance, "now").mockReturnValue(performance.now() + TIMEOUT_MS.search);
			return { id: 1, status: "started" };
		});
		expect((await connectRadarr().client.searchNow(DUST_CHOIR)).status).toBe("running");
	});

	test("continues after a failed poll", async () => {
		jest.spyOn(console, "error").mockImplementation();
		rewriteCommandPolls(() => {
			fakes.stack.setFault("radarr", null);
			throw new Error("One poll fails");
		});
		expect(await connectRadarr().client.searchNow(DUST_CHOIR)).toEqual({
			status: "completed",
			grabCount: 1,
		});
	});

	test("is unconfirmed when every poll fails", async () => {
		fakes.stack.setFault("radarr", { type: "status", status: 500, match: "/command/" });
		await expect(connectRadarr().client.searchNow(DUST_CHOIR)).rejects.toMatchObject({
			kind: "unconfirmed",
		});
	});

	test.each(["sonarr", "lidarr"] as const)(
		"is refused for an unmonitored title in %s",
		async (name) => {
			const { client, fake } = connectManager(fakes, name);
			await client.editTitles([2], { monitored: false });
			await expect(client.queueSearch([{ type: "title", titleId: 2 }])).rejects.toMatchObject({
				failure: { reason: "title_unmonitored" },
			});
			expect(fake.commands).toEqual([]);
		},
	);

	test("runs for one episode of an unmonitored series", async () => {
		const { client, fake } = connectManager(fakes, "sonarr");
		const { id: titleId, items } = fake.library.getByName("Overpass");
		await client.editTitles([titleId], { monitored: false });
		expect(
			(await client.searchNow({ type: "part", titleId, partId: items[0]?.id ?? 0 })).grabCount,
		).toBe(1);
	});
});

test("Radarr's search for everything missing omits unreleased and queued movies", async () => {
	const { client, fake, getLastBody } = connectRadarr();
	await client.searchAllMissing();
	const movieIds = ["Dust Choir", "Copper Sky"].map((name) => fake.library.getByName(name).id);
	expect(getLastBody()).toEqual({ name: "MoviesSearch", movieIds });
});

test.each([
	["radarr", DUST_CHOIR],
	["sonarr", { type: "part", titleId: 1, partId: 3 }],
] as const)("reads the flags, languages and formats of a release in %s", async (name, scope) => {
	expect((await connectManager(fakes, name).client.listReleases(scope))[0]).toMatchObject({
		flags: ["freeleech"],
		languages: ["English"],
		customFormats: ["Tier 1 group"],
	});
});

describe("a release that is mapped to another title", () => {
	async function grabMappedRelease({ client, fake } = connectRadarr()) {
		fake.releaseMappings.set(
			"Dust.Choir.2019.Bluray.1080p-LUMEN",
			fake.library.getByName("Copper Sky"),
		);
		for (const release of (await client.listReleases(DUST_CHOIR)).slice(0, 1))
			await client.grabRelease(release, DUST_CHOIR);
		return fake.activity.listTracked().at(-1)?.release.title.catalog.title;
	}

	test("is downloaded for the searched title", async () => {
		expect(await grabMappedRelease()).toBe("Dust Choir");
	});

	test("is refused by a version without overrides", async () => {
		fakes.stack.reset({ versions: { radarr: "4.7.5.7809" } });
		await expect(grabMappedRelease()).rejects.toMatchObject({
			failure: { reason: "override_unsupported" },
		});
	});

	test("is grabbed once the service has been upgraded, without a new status check", async () => {
		fakes.stack.reset({ versions: { radarr: "4.7.5.7809" } });
		const { client } = connectRadarr();
		await client.getStatus();
		fakes.stack.reset();
		expect(await grabMappedRelease({ ...connectRadarr(), client })).toBe("Dust Choir");
	});

	test("covers every episode of a season in Sonarr", async () => {
		const { client, fake, getLastBody } = connectManager(fakes, "sonarr");
		const scope = { type: "group", titleId: 1, groupId: 1 } as const;
		fake.releaseMappings.set(
			"Night.Signal.S01.WEBDL.1080p-LUMEN",
			fake.library.getByName("Basalt"),
		);
		for (const release of (await client.listReleases(scope)).slice(0, 1))
			await client.grabRelease(release, scope);
		expect(getLastBody()).toMatchObject({
			shouldOverride: true,
			seriesId: 1,
			episodeIds: [1, 2, 3, 4, 5, 6, 7, 8],
		});
	});
});

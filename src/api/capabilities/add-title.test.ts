import { resolveAddChoices } from "~/models/library/add-choices";
import { addByName, connectManager } from "../../../dev/testing/managers";
import { setUpFakeStack } from "../../../dev/testing/node-stack";

const fakes = setUpFakeStack();

describe("Sonarr's metadata language", () => {
	const GERMAN_ID = 4;

	test("version 5 adds a series in its preferred language", async () => {
		fakes.stack.reset({ versions: { sonarr: "5.0.0.3250" } });
		const { client, fake } = connectManager(fakes, "sonarr");
		fake.metadataSettings.preferredMetadataLanguage = GERMAN_ID;
		await addByName(client, "Ocean Avenue");
		expect(fake.library.getByName("Ocean Avenue").addRequest?.language).toEqual({ id: GERMAN_ID });
	});

	test("is sent after an upgrade to version 5, without a new status check", async () => {
		const { client } = connectManager(fakes, "sonarr");
		await client.getStatus();
		fakes.stack.reset({ versions: { sonarr: "5.0.0.3250" } });
		const { fake } = connectManager(fakes, "sonarr");
		fake.metadataSettings.preferredMetadataLanguage = GERMAN_ID;
		await addByName(client, "Ocean Avenue");
		expect(fake.library.getByName("Ocean Avenue").addRequest?.language).toEqual({ id: GERMAN_ID });
	});

	test("version 4 is sent no language", async () => {
		const { client, fake } = connectManager(fakes, "sonarr");
		await addByName(client, "Ocean Avenue");
		expect(fake.library.getByName("Ocean Avenue").addRequest).not.toHaveProperty("language");
	});
});

test.each(["1.11.3", "1.11.18"])(
	"Listenarr %s adds a book to the chosen root folder",
	async (version) => {
		fakes.stack.reset({ versions: { listenarr: version } });
		const { client, fake } = connectManager(fakes, "listenarr");
		await addByName(client, "An Ocean of Stars", { rootFolderPath: "/archive/audiobooks" });
		expect(fake.library.getByName("An Ocean of Stars").rootFolderPath).toBe("/archive/audiobooks");
	},
);

describe("one album in Lidarr", () => {
	async function addAlbum(albumName = "") {
		const { client } = connectManager(fakes, "lidarr");
		const [result] = await client.albums.lookupAlbums(albumName);
		const choices = resolveAddChoices(await client.getAddOptions());
		if (!result || !choices) throw new Error(`The fake cannot add albumName=${albumName}`);
		return client.albums.addAlbum(result, choices);
	}

	test("adds its artist, monitored, and no other monitored album", async () => {
		const { library } = connectManager(fakes, "lidarr").fake;
		const deletedArtist = library.getByName("Pylon Choir");
		library.deleteTitle(deletedArtist, false);
		const albumName = deletedArtist.items[0]?.name;

		expect(await addAlbum(albumName)).toMatchObject({ title: "Pylon Choir", monitored: true });

		const monitoredAlbums = library
			.getByName("Pylon Choir")
			.items.filter(({ monitored }) => monitored);
		expect(monitoredAlbums.map(({ name }) => name)).toEqual([albumName]);
	});

	test("monitors and searches for an album that its artist already lists", async () => {
		const { library, commands } = connectManager(fakes, "lidarr").fake;
		const [album] = library.getByName("Juniper & Ash").items;
		Object.assign(album ?? {}, { monitored: false });

		await addAlbum(album?.name);

		expect(album?.monitored).toBe(true);
		expect(commands.map(({ body }) => body)).toEqual([
			{ name: "AlbumSearch", albumIds: [album?.id] },
		]);
	});
});

import { EMPTY_SECRETS } from "~/models/instances/instance";
import { MANAGER_CASES } from "../../../dev/testing/manager-cases";
import { addByName, connectManager, overrideFirstRecord } from "../../../dev/testing/managers";
import { setUpFakeStack } from "../../../dev/testing/node-stack";

const fakes = setUpFakeStack();

describe.each(MANAGER_CASES)(
	"$name",
	({ name, kind, version, queued, missing, owned, external }) => {
		const connectFake = () => connectManager(fakes, name);

		describe("status", () => {
			test("reports the version", async () => {
				expect(await connectFake().client.getStatus()).toEqual({ version });
			});

			test("rejects a wrong key", async () => {
				const { client } = connectManager(fakes, name, {
					secrets: { ...EMPTY_SECRETS, apiKey: "wrong" },
				});
				await expect(client.getStatus()).rejects.toMatchObject({ kind: "auth_failed" });
			});

			test("reports the web page that answers on a wrong sub-path", async () => {
				const { client } = connectManager(fakes, name, {
					baseUrl: `${fakes.stack.getDirectUrl(name)}/wrong`,
				});
				await expect(client.getStatus()).rejects.toMatchObject({ kind: "login_page" });
			});

			test("lists the disks", async () => {
				expect(await connectFake().client.listDisks()).toContainEqual({
					label: "/data",
					freeBytes: 5.4e12,
					totalBytes: 16e12,
				});
			});
		});

		describe("library", () => {
			test("maps a title that is on disk", async () => {
				const { client, fake } = connectFake();
				const { id, catalog, items, addedAt } = fake.library.getByName(owned);
				const title = (await client.listTitles()).find(({ remoteId }) => remoteId === id);
				expect(title).toMatchObject({
					instanceId: name,
					kind,
					title: owned,
					externalId: catalog.externalId,
					monitored: true,
					hasFile: true,
					isMissing: false,
					sizeBytes: items.reduce((total, item) => total + (item.hasFile ? item.sizeBytes : 0), 0),
					addedAt: new Date(addedAt).toISOString().replace(/\.\d+/, ""),
				});
			});

			test.each([true, false])(
				"counts a title without files as missing when monitored=%s",
				async (monitored) => {
					const { client, fake } = connectFake();
					const { id } = fake.library.getByName(missing);
					await client.editTitles([id], { monitored });
					expect(await client.getTitle(id)).toMatchObject({
						monitored,
						hasFile: false,
						isMissing: monitored,
					});
				},
			);

			test("loads the list when one record has fields of the wrong type", async () => {
				const { client, fake } = connectFake();
				const fields = {
					images: 1,
					imageUrl: 1,
					statistics: "",
					monitored: null,
					year: "soon",
					publishYear: "soon",
				};
				fakes.stack.setFault(name, overrideFirstRecord("GET", fields));
				const titles = await client.listTitles();
				expect(titles).toHaveLength(fake.library.titles.length);
				expect(titles[0]).toMatchObject({
					title: queued,
					poster: null,
					monitored: false,
					year: null,
				});
			});

			test("gives no external id for 0 or an empty one", async () => {
				fakes.stack.setFault(
					name,
					overrideFirstRecord("GET", { tvdbId: 0, tmdbId: 0, foreignArtistId: "", asin: "" }),
				);
				expect((await connectFake().client.listTitles())[0]).toMatchObject({
					externalId: null,
					tmdbId: null,
				});
			});

			test("loads a poster from the instance", async () => {
				const { client } = connectFake();
				const { poster } = await client.getTitle(1);
				expect(poster).toMatch(/^\/api\//);
				expect(await client.images.downloadImage(poster ?? "")).toMatchObject({
					contentType: "image/png",
				});
			});

			test("sends no request for an empty id list", async () => {
				const { client } = connectFake();
				await client.editTitles([], { monitored: false });
				await client.queueSearch([]);
				expect(fakes.stack.listRequests(name)).toEqual([]);
			});

			test("changes the quality profile of one title only", async () => {
				const { client, fake } = connectFake();
				await client.editTitles([2], { qualityProfileId: 1 });
				expect(
					fake.library.titles.filter(({ qualityProfileId }) => qualityProfileId === 1),
				).toMatchObject([{ id: 2 }]);
			});

			test.each([false, true])("deletes a title with deleteFiles=%s", async (deleteFiles) => {
				const { client, fake } = connectFake();
				await client.deleteTitle(2, { deleteFiles, addExclusion: false });
				expect(fake.library.deletions).toMatchObject([
					{ title: { id: 2 }, deletedFiles: deleteFiles },
				]);
			});

			test("reports an unknown title as not found", async () => {
				await expect(connectFake().client.getTitle(999)).rejects.toMatchObject({
					kind: "not_found",
				});
			});
		});

		describe("lookup", () => {
			test("gives an owned title its library id and the instance's poster", async () => {
				const { client, fake } = connectFake();
				expect(await client.lookupTitles(owned)).toMatchObject([
					{
						libraryId: fake.library.getByName(owned).id,
						poster: expect.stringMatching(/^\/api\//),
					},
				]);
			});

			test("gives another title a poster that needs no key", async () => {
				const [result] = await connectFake().client.lookupTitles(external);
				expect(result).toMatchObject({ title: external, libraryId: null });
				expect((await fetch(result?.poster ?? "")).headers.get("content-type")).toBe("image/png");
			});

			test.each(["Ocean's 8", "a&b", "C++", "Amélie", "千と千尋"])(
				"sends the term %s intact",
				async (term) => {
					await connectFake().client.lookupTitles(term);
					const sentTerms = fakes.stack
						.listRequests(name)
						.map(({ path, body }) =>
							body
								? JSON.parse(body).query
								: new URL(path, fakes.stack.url).searchParams.get("term"),
						);
					expect(sentTerms).toContain(term);
				},
			);

			test("adds a title with the chosen profile", async () => {
				const { client, fake } = connectFake();
				const { remoteId } = await addByName(client, external, { qualityProfileId: 1 });
				expect(fake.library.getByName(external)).toMatchObject({
					id: remoteId,
					qualityProfileId: 1,
					monitored: true,
				});
			});

			test("adds a title unmonitored for the monitor option none", async () => {
				const fields = { monitor: "none", metadataProfile: "2" };
				expect(await addByName(connectFake().client, external, { fields })).toMatchObject({
					monitored: false,
				});
			});

			test.each([true, false])("searches after adding when searchNow=%s", async (searchNow) => {
				const { client } = connectFake();
				await addByName(client, external, { searchNow });
				expect((await client.listQueueItems()).some(({ title }) => title?.title === external)).toBe(
					searchNow,
				);
			});

			test("passes on the server's message for a duplicate", async () => {
				await expect(addByName(connectFake().client, owned)).rejects.toMatchObject({
					failure: { kind: "request_rejected", serverMessage: expect.stringContaining("already") },
				});
			});
		});
	},
);

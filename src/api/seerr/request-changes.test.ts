import { REQUEST_STATUS } from "../../../dev/fake-servers/seerr/requests";
import type { FakeSeerr } from "../../../dev/fake-servers/seerr/server";
import type { FakeServarrManager } from "../../../dev/fake-servers/servarr/manager";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { createSeerrClient } from "./client";

const fakes = setUpFakeStack();
const createClient = () => createSeerrClient(fakes.createConnection("seerr"));
const getFake = () => fakes.stack.getService<FakeSeerr>("seerr");
const getLibrary = (name: "radarr" | "radarr4k" | "sonarr") =>
	fakes.stack.getService<FakeServarrManager>(name).library;

function getRequest(title: string) {
	const request = getFake().requests.find((candidate) => candidate.title.title === title);
	if (!request) throw new Error(`The fake Seerr has no request with title=${title}`);
	return request;
}

const approveRequest = (title: string) =>
	createClient().updateRequest(getRequest(title).id, "approve");

describe("approval", () => {
	test.each([
		["Marigold", "radarr"],
		["Dark Side Diner", "radarr4k"],
		["Wolf Hour", "sonarr"],
	] as const)("passes %s to %s", async (title, managerName) => {
		const { managerTitleId } = await approveRequest(title);
		expect(managerTitleId).toBe(getLibrary(managerName).getByName(title).id);
	});

	test("is not sent for a series without a TVDB id, which Seerr would delete", async () => {
		getFake().settings.titlesWithoutTvdbId = ["Wolf Hour"];
		await expect(approveRequest("Wolf Hour")).rejects.toMatchObject({
			failure: { reason: "request_lacks_tvdb_id" },
		});
		expect(getRequest("Wolf Hour").status).toBe(REQUEST_STATUS.pending);
	});

	test("fails when Seerr deletes the request although it answers 200", async () => {
		getFake().settings.titlesWithoutTvdbId = ["Wolf Hour"];
		const rewrite = () => ({ externalIds: { tvdbId: 1 } });
		fakes.stack.setFault("seerr", { type: "rewrite", match: "/tv/", rewrite });
		await expect(approveRequest("Wolf Hour")).rejects.toMatchObject({
			failure: { kind: "no_effect", reason: "request_deleted" },
		});
	});

	test("fails when the transfer to the manager fails although Seerr answers 200", async () => {
		getFake().settings.canReachManagers = false;
		await expect(approveRequest("Marigold")).rejects.toMatchObject({
			failure: { kind: "no_effect", reason: "request_transfer_failed" },
		});
	});
});

test.each(["3.4.1", "3.5.2"])(
	"a stale decline keeps an approval on version %s",
	async (version) => {
		fakes.stack.reset({ versions: { seerr: version } });
		const request = getRequest("Marigold");
		request.status = REQUEST_STATUS.approved;
		await expect(createClient().updateRequest(request.id, "decline")).rejects.toMatchObject({
			failure: { reason: "request_already_decided" },
		});
		expect(request.status).toBe(REQUEST_STATUS.approved);
	},
);

describe("edit", () => {
	test("gives the manager the chosen profile and root folder", async () => {
		const edit = { profileId: 4, rootFolder: "/archive/movies" };
		await createClient().editRequest(getRequest("Marigold").id, edit);
		await approveRequest("Marigold");
		expect(getLibrary("radarr").getByName("Marigold")).toMatchObject({
			qualityProfileId: 4,
			rootFolderPath: "/archive/movies",
		});
	});

	test("keeps the seasons and tags when only the profile changes", async () => {
		const request = Object.assign(getRequest("Wolf Hour"), { tags: [7] });
		await createClient().editRequest(request.id, { profileId: 3 });
		expect(request).toMatchObject({ profileId: 3, seasonNumbers: [1, 2], tags: [7] });
	});

	test("fails when Seerr drops a season that another request has", async () => {
		const request = getRequest("Wolf Hour");
		getFake().requests.push({ ...request, id: 99, seasonNumbers: [3] });
		const edit = createClient().editRequest(request.id, { seasonNumbers: [1, 3] });
		await expect(edit).rejects.toMatchObject({ failure: { reason: "request_seasons_taken" } });
	});

	test("is not sent for an approved request", async () => {
		fakes.stack.reset({ versions: { seerr: "3.4.1" } });
		const request = getRequest("Ocean of Glass");
		await expect(createClient().editRequest(request.id, { profileId: 3 })).rejects.toThrow();
		expect(request.profileId).toBeNull();
	});
});

describe("deletion", () => {
	test("leaves the title in the manager", async () => {
		await createClient().deleteRequest(getRequest("Ocean of Glass").id);
		expect(getLibrary("radarr").getByName("Ocean of Glass").monitored).toBe(true);
	});

	test("succeeds for a request that is already gone", async () => {
		await expect(createClient().deleteRequest(999)).resolves.toBeUndefined();
	});

	test("fails when a proxy answers 404 to everything", async () => {
		const { id } = getRequest("Marigold");
		fakes.stack.setFault("seerr", { type: "status", status: 404 });
		await expect(createClient().deleteRequest(id)).rejects.toMatchObject({ kind: "not_found" });
	});
});

import { connectManager } from "../../../dev/testing/managers";
import { setUpFakeStack } from "../../../dev/testing/node-stack";

const fakes = setUpFakeStack();

test.each(["radarr", "lidarr"] as const)(
	"names %s when its address is entered as Sonarr",
	async (actual) => {
		const { client } = connectManager(fakes, "sonarr", fakes.createConnection(actual));
		await expect(client.getStatus()).rejects.toMatchObject({
			failure: { kind: "wrong_application", detectedType: actual },
		});
	},
);

test("reports a host that is not in Allowed Hosts", async () => {
	const body = "<!DOCTYPE HTML><HTML><BODY><h2>Bad Request - Invalid Hostname</h2></BODY></HTML>";
	fakes.stack.setFault("sonarr", { type: "status", status: 400, body });
	await expect(connectManager(fakes, "sonarr").client.getStatus()).rejects.toMatchObject({
		kind: "host_not_allowed",
	});
});

test.each([
	[
		"a validation array",
		[{ errorMessage: "Path is invalid" }, { errorMessage: "Path is in use" }],
		"Path is invalid\nPath is in use",
	],
	["a binding error", { title: "Invalid", errors: { "$.year": ["Not a number"] } }, "Not a number"],
	[
		"an exception",
		{ message: "Database is locked", description: "at Stack.Trace()" },
		"Database is locked",
	],
])("reads the message of %s", async (_label, body, serverMessage) => {
	fakes.stack.setFault("sonarr", { type: "status", status: 400, body: JSON.stringify(body) });
	await expect(
		connectManager(fakes, "sonarr").client.editTitles([1], { monitored: true }),
	).rejects.toMatchObject({ failure: { serverMessage } });
});

test("lists health issues", async () => {
	expect(await connectManager(fakes, "radarr").client.listHealthIssues()).toMatchObject([
		{ instanceId: "radarr", source: "IndexerStatusCheck", severity: "warning" },
	]);
});

test.each([
	["sonarr", "MissingEpisodeSearch"],
	["lidarr", "MissingAlbumSearch"],
] as const)("%s searches for everything missing with %s", async (name, commandName) => {
	const { client, getLastBody } = connectManager(fakes, name);
	await client.searchAllMissing();
	expect(getLastBody()).toEqual({ name: commandName });
});

test("starts an RSS sync", async () => {
	const { client, getLastBody } = connectManager(fakes, "sonarr");
	await client.syncRss();
	expect(getLastBody()).toEqual({ name: "RssSync" });
});

test("names a version that is too old to report its application", async () => {
	fakes.stack.setFault("radarr", { type: "rewrite", rewrite: () => ({ version: "3.2.2.5080" }) });
	await expect(connectManager(fakes, "radarr").client.getStatus()).rejects.toMatchObject({
		failure: { reason: "version_too_old" },
	});
});

import type { FakeServarrManager } from "../../../dev/fake-servers/servarr/manager";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { ServarrApi } from "./api";
import { createUpkeepOperations } from "./upkeep";

const fakes = setUpFakeStack();
const createOperations = (name: "radarr" | "sonarr" | "lidarr" | "prowlarr" = "radarr") =>
	createUpkeepOperations(new ServarrApi(fakes.createConnection(name), name));
const getRadarr = () => fakes.stack.getService<FakeServarrManager>("radarr");

function addCommands() {
	getRadarr().commands.push(
		{ id: 1, body: { name: "MoviesSearch", movieIds: [7] }, message: "", status: "queued" },
		{ id: 2, body: { name: "RefreshMovie", movieIds: [3] }, message: "Busy", status: "started" },
		{ id: 3, body: { name: "RssSync" }, message: "Completed", status: "completed" },
	);
}

test("lists the running commands, then the queued ones, and no ended one", async () => {
	addCommands();
	expect(await createOperations().listActiveCommands()).toEqual([
		{ id: 2, name: "Refresh Movie", status: "running", message: "Busy", searchedTitleIds: [] },
		{ id: 1, name: "Movies Search", status: "queued", message: null, searchedTitleIds: [7] },
	]);
});

test("names the cause when a started command cannot be cancelled", async () => {
	addCommands();
	await expect(createOperations().cancelCommand(2)).rejects.toMatchObject({
		failure: { reason: "command_not_queued" },
	});
});

describe.each(["radarr", "sonarr", "lidarr", "prowlarr"] as const)("%s", (name) => {
	test("runs each of its scheduled tasks", async () => {
		const operations = createOperations(name);
		const tasks = await operations.listTasks();
		const results = await Promise.all(tasks.map((task) => operations.runTask(task.commandName)));
		expect(new Set(results)).toEqual(new Set(["completed"]));
	});

	test("returns the backup that it has created", async () => {
		const backup = await createOperations(name).createBackup();
		expect((await createOperations(name).listBackups())[0]).toEqual(backup);
	});
});

test("fails when the backup command completes without a new backup", async () => {
	fakes.stack.setFault("radarr", { type: "rewrite", match: "/system/backup", rewrite: () => [] });
	await expect(createOperations().createBackup()).rejects.toMatchObject({ kind: "no_effect" });
});

test("marks the task that empties the recycle bin", async () => {
	expect(await createOperations().listTasks()).toContainEqual(
		expect.objectContaining({ name: "Clean Up Recycle Bin", sideEffect: "empties_recycle_bin" }),
	);
});

test("keeps no key, password or stack trace of the log", async () => {
	const { items } = await createOperations().listLogEntries({ page: 1, pageSize: 20 });
	expect(items).toHaveLength(4);
	expect(JSON.stringify(items)).not.toMatch(/dev-radarr-key|hunter2|0f3c9a|at NzbDrone/);
});

test("has no update when the latest version is installed", async () => {
	expect(await createOperations().getAvailableUpdate()).toBeNull();
});

test("reads the version and the changes of an update", async () => {
	getRadarr().upkeep.latestVersion = "99.0.0.1";
	expect(await createOperations().getAvailableUpdate()).toMatchObject({
		version: "99.0.0.1",
		fixes: [expect.any(String), expect.any(String)],
	});
});

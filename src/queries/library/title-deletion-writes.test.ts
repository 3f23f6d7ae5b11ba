import type { Title } from "~/models/library/title";
import { confirmPlan } from "~/queries/planned-write";
import { type LibraryDevice, setUpLibraryDevice } from "../../../dev/testing/library-device";
import { MANAGER_CASES } from "../../../dev/testing/manager-cases";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { readPlan, sendPlanned } from "../../../dev/testing/send-planned";
import { deleteTitlesWrite } from "./title-deletion-writes";

const KEEP_FILES = { deleteFiles: false, addExclusion: false };
const DELETE_FILES = { deleteFiles: true, addExclusion: false };

const fakes = setUpFakeStack();
let device: LibraryDevice;

function deleteTitles(titles: Title[], choices = KEEP_FILES) {
	return sendPlanned(device.runtime, deleteTitlesWrite, titles, choices);
}

describe.each(MANAGER_CASES)("$name", ({ name, owned }) => {
	beforeEach(async () => {
		device = await setUpLibraryDevice(fakes.stack, [name]);
	});

	test("keeps every file by default", async () => {
		const paths = fakes.stack.disk.listFiles();
		await deleteTitles([device.getShownTitle(name, owned)]);
		expect(device.getFake(name).library.findByName(owned)).toBeUndefined();
		expect(fakes.stack.disk.listFiles()).toEqual(paths);
	});

	test("deletes only the files in the directory that the plan names", async () => {
		const titles = [device.getShownTitle(name, owned)];
		const plan = await readPlan(device.runtime, deleteTitlesWrite, titles, DELETE_FILES);
		const paths = fakes.stack.disk.listFiles();
		const otherPaths = paths.filter((path) => !path.startsWith(`${plan.titles[0]?.directory}/`));
		await deleteTitles(titles, DELETE_FILES);
		expect(otherPaths.length).toBeLessThan(paths.length);
		expect(fakes.stack.disk.listFiles()).toEqual(otherPaths);
	});

	test("removes a title that was gone before the sheet opened", async () => {
		const { library } = device.getFake(name);
		library.deleteTitle(library.getByName(owned), false);
		expect((await deleteTitles([device.getShownTitle(name, owned)])).outcome).toBe("confirmed");
		expect(device.findShownTitle(name, owned)).toBeUndefined();
	});

	test("removes a title that goes just before the request", async () => {
		const { runtime } = device;
		const subject = [device.getShownTitle(name, owned)];
		const confirmedPlan = await readPlan(runtime, deleteTitlesWrite, subject, KEEP_FILES);
		const confirmation = await confirmPlan(runtime, deleteTitlesWrite, {
			subject,
			choices: KEEP_FILES,
			confirmedPlan,
		});
		const { library } = device.getFake(name);
		library.deleteTitle(library.getByName(owned), false);
		expect(confirmation.status === "accepted" && (await confirmation.send()).outcome).toBe(
			"confirmed",
		);
		expect(device.findShownTitle(name, owned)).toBeUndefined();
	});

	test("keeps a title when a proxy answers the request with 404", async () => {
		fakes.stack.setFault(name, { type: "status", status: 404, match: "DELETE " });
		expect((await deleteTitles([device.getShownTitle(name, owned)])).outcome).toBe("rejected");
		expect(device.findShownTitle(name, owned)).toBeDefined();
	});
});

test.each(MANAGER_CASES.slice(0, 3))(
	"$name adds the import list exclusion",
	async ({ name, owned }) => {
		device = await setUpLibraryDevice(fakes.stack, [name]);
		const title = device.getShownTitle(name, owned);
		await deleteTitles([title], { ...KEEP_FILES, addExclusion: true });
		expect(device.getFake(name).library.exclusions).toEqual([title.externalId]);
	},
);

test("asks again when a file was imported after the confirmation", async () => {
	device = await setUpLibraryDevice(fakes.stack, ["sonarr"]);
	const subject = [device.getShownTitle("sonarr", "Night Signal")];
	const confirmedPlan = await readPlan(device.runtime, deleteTitlesWrite, subject, DELETE_FILES);
	for (const item of device.getFake("sonarr").library.getByName("Night Signal").items)
		item.hasFile = true;
	const confirmation = await confirmPlan(device.runtime, deleteTitlesWrite, {
		subject,
		choices: DELETE_FILES,
		confirmedPlan,
	});
	expect(confirmation.status).toBe("changed");
});

test("assumes a permanent deletion when the settings cannot be read", async () => {
	device = await setUpLibraryDevice(fakes.stack, ["radarr"]);
	device.getFake("radarr").files.settings.hasRecycleBin = true;
	fakes.stack.setFault("radarr", { type: "status", status: 500, match: "mediamanagement" });
	const titles = [device.getShownTitle("radarr", "Low Tide")];
	const plan = await readPlan(device.runtime, deleteTitlesWrite, titles, DELETE_FILES);
	expect(plan.instances[0]?.settings.recycleBin).toBeNull();
});

test("deletes a selection of 60 titles and nothing else", async () => {
	fakes.stack.reset({ itemCounts: { radarr: 70 } });
	device = await setUpLibraryDevice(fakes.stack, ["radarr"]);
	const titles = await device.refreshLibrary("radarr");
	await deleteTitles(titles.slice(0, 60));
	const expectedIds = titles.slice(60).map(({ remoteId }) => remoteId);
	expect(device.getFake("radarr").library.titles.map(({ id }) => id)).toEqual(expectedIds);
	expect(device.findShownTitle("radarr", "Low Tide")).toBeUndefined();
});

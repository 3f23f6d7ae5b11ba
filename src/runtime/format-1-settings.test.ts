import { checkInstance } from "~/queries/instances/status-check";
import { readSessionToken } from "~/state/account";
import { getInstanceCheck, instanceChecksAtom } from "~/state/instance-checks";
import { filterEnabled, instancesAtom } from "~/state/instances";
import { libraryChoicesAtom } from "~/state/library-choices";
import {
	FORMAT_1_DEVICE,
	getFormat1InstanceId,
	launchFormat1Device,
} from "../../dev/testing/format-1-device";
import { setUpFakeStack } from "../../dev/testing/node-stack";
import { STORED_ATOMS } from "./stored-values";

const fakes = setUpFakeStack();

/** A migration changes these values. */
const { libraryChoices, formatVersion, ...unchangedTexts } = FORMAT_1_DEVICE.settings;

test("no value counts as damaged", async () => {
	const { store } = await launchFormat1Device(fakes.stack.url);

	const damagedTexts = STORED_ATOMS.map(({ decodedAtom }) => store.get(decodedAtom).damagedText);

	expect(damagedTexts.filter((text) => text !== null)).toEqual([]);
});

test.each(Object.entries(unchangedTexts))("%s keeps its content", async (key, text) => {
	const { store } = await launchFormat1Device(fakes.stack.url);

	const storedAtom = STORED_ATOMS.find(({ definition }) => definition.key === key);

	expect({ value: storedAtom && store.get(storedAtom.decodedAtom).value }).toMatchObject({
		value: JSON.parse(text),
	});
});

test("the movie segment stays selected, with its filter and the sort order", async () => {
	const { store } = await launchFormat1Device(fakes.stack.url);

	expect(store.get(libraryChoicesAtom)).toMatchObject({
		segment: "movies",
		filters: { movies: { status: "missing", instanceId: getFormat1InstanceId("radarr") } },
		sort: { field: "added", isDescending: true },
	});
});

test("every enabled instance connects with its stored credentials", async () => {
	const runtime = await launchFormat1Device(fakes.stack.url);
	const instances = filterEnabled(runtime.store.get(instancesAtom));
	runtime.store.set(instanceChecksAtom, {});

	await Promise.all(instances.map(({ id }) => checkInstance(runtime, id)));

	const statuses = instances.map(({ id }) => getInstanceCheck(runtime.store, id).status);
	expect(statuses).toEqual(Array(13).fill("online"));
});

test("the account stays signed in", async () => {
	const { store } = await launchFormat1Device(fakes.stack.url);

	expect(await readSessionToken(store)).toBe("dev-session-token");
});

test("the user's TMDB token stays", async () => {
	const { dependencies } = await launchFormat1Device(fakes.stack.url);

	expect(await dependencies.secretStore.getSecret("tmdb.token")).toBe("dev-tmdb-token");
});

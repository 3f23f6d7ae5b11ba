import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import type { DeviceWriteCase, WriteCase } from "../../dev/testing/write-case";
import {
	launchWriteDevice,
	setUpWriteDevice,
	setUpWriteServices,
} from "../../dev/testing/write-device";

const SOURCE_DIRECTORY = path.resolve(__dirname, "..");
const CASE_DIRECTORY = path.resolve(__dirname, "../../dev/testing/write-cases");

const services = setUpWriteServices();

const caseFiles = readdirSync(CASE_DIRECTORY).map((fileName) =>
	require(path.join(CASE_DIRECTORY, fileName)),
);
const cases: WriteCase[] = caseFiles.flatMap((file) => file.WRITE_CASES ?? []);
const deviceCases: DeviceWriteCase[] = caseFiles.flatMap((file) => file.DEVICE_WRITE_CASES ?? []);

function addTitle<Case extends WriteCase | DeviceWriteCase>(writeCase: Case): [string, Case] {
	return [`${writeCase.write.name} ${writeCase.variant ?? ""}`, writeCase];
}

function listDeclaredWriteNames(): string[] {
	return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: "utf8" })
		.filter((file) => /\.tsx?$/.test(file) && !file.includes(".test."))
		.map((file) => readFileSync(path.join(SOURCE_DIRECTORY, file), "utf8"))
		.filter((text) => /\bcreate\w*Write\b/.test(text))
		.flatMap((text) => [...text.matchAll(/\bname: "(\w+\.\w+)"/g)].map(([, name]) => name ?? ""));
}

test("every write has a case", () => {
	const caseNames = new Set([...cases, ...deviceCases].map(({ write }) => write.name));

	expect([...caseNames].sort()).toEqual(listDeclaredWriteNames().sort());
});

describe.each(cases.map(addTitle))("%s", (_name, writeCase) => {
	type Device = Awaited<ReturnType<typeof setUpWriteDevice>>;
	let device: Device;

	beforeEach(async () => {
		device = await setUpWriteDevice(services, writeCase);
	});

	async function expectEverywhere(expected: unknown): Promise<void> {
		await device.revalidate();
		expect(await device.readServiceValue()).toEqual(expected);
		if (device.observed) expect(device.getShownValue()).toEqual(expected);
		if (device.isPersisted)
			expect(await device.readSaved()).toEqual({ value: expected, isStale: false });
		expect(device.isUnconfirmed()).toBe(false);
	}

	async function expectUnconfirmed(): Promise<void> {
		if (device.observed) expect(device.getShownValue()).toEqual(device.before);
		if (device.observed) expect(device.isUnconfirmed()).toBe(true);
		if (device.isPersisted)
			expect(await device.readSaved()).toEqual({ value: device.before, isStale: true });
	}

	test("is confirmed when the service executes it", async () => {
		expect((await device.send()).outcome).toBe("confirmed");

		await expectEverywhere(device.after);
	});

	test("changes nothing when it is rejected", async () => {
		device.network.setFault("rejected", writeCase.requestPattern);

		expect((await device.send()).outcome).toBe("rejected");

		await expectEverywhere(device.before);
	});

	test.each([
		["the service hangs", "hang", "before"],
		["it is executed and the connection is reset", "reset", "after"],
		["it is executed and a proxy answers 504", "gateway_timeout", "after"],
	] as const)("is not confirmed until a read decides when %s", async (_title, fault, state) => {
		device.network.setFault(fault, writeCase.requestPattern);

		expect((await device.send()).outcome).toBe("unknown");

		await expectUnconfirmed();
		device.network.recover();
		await expectEverywhere(device[state]);
	});

	test("ends in the state of a second tap when it is slow", async () => {
		device.network.setFault("slow", writeCase.requestPattern);
		const firstReport = device.send();
		await device.network.waitForMatchingRequest();
		const shownValue = device.hasOverlay === false ? device.before : device.after;
		if (device.observed) expect(device.getShownValue()).toEqual(shownValue);
		if (device.isPersisted) expect((await device.readSaved())?.value).toEqual(device.before);

		const secondReport = device.secondTap.send();
		device.network.recover();
		await Promise.all([firstReport, secondReport]);

		await expectEverywhere(device.secondTap.after);
	});
});

describe.each(deviceCases.map(addTitle))("%s", (_name, writeCase) => {
	test("is confirmed and saved", async () => {
		const { context, relaunch } = await launchWriteDevice(services, writeCase);
		const { send, readValue, after } = await writeCase.prepare(context);

		expect((await send()).outcome).toBe("confirmed");

		expect(await readValue(context.runtime)).toEqual(after);
		expect(await readValue(await relaunch())).toEqual(after);
	});

	test("is rejected when the stores refuse it", async () => {
		const { context } = await launchWriteDevice(services, writeCase);
		const { send, readValue, before, afterRefusal = before } = await writeCase.prepare(context);
		const { settingsStore, secretStore } = context.dependencies;
		const refusal = new Error("The store is unavailable");
		jest.spyOn(secretStore, "setSecret").mockRejectedValue(refusal);
		jest.spyOn(secretStore, "removeSecret").mockRejectedValue(refusal);
		jest.spyOn(settingsStore, "set").mockImplementation(() => {
			throw refusal;
		});

		expect((await send()).outcome).toBe("rejected");

		expect(await readValue(context.runtime)).toEqual(afterRefusal);
	});
});

import { createBillingService } from "~/queries/account/billing";
import { getRelayQuery } from "~/queries/account/relay";
import type { AppRuntime } from "~/runtime/app-runtime";
import { enabledEventsAtom } from "~/state/notifications";
import { decodeStoredValue } from "~/state/stored-value";
import { connectFakes } from "../../dev/entry/connect-fakes";
import { setUpAccountStack } from "../../dev/testing/account-stack";
import { syncPushRegistration } from "./push-registration";
import { selectMode, setEventEnabled } from "./settings";

const servers = setUpAccountStack();

/** A subscriber's phone in cloud mode, with only grabs switched on. */
async function launchPhone() {
	const phone = await servers.launchDevice();
	await servers.subscribeWithInstances(phone.runtime);
	await setEventEnabled(phone.runtime, "grab", true);
	await selectMode(phone.runtime, "cloud");
	return phone;
}

async function launchTablet(email: string) {
	const { runtime } = await servers.launchDevice(email);
	await connectFakes(runtime, servers.stack.url, ["radarr"]);
	return runtime;
}

async function fetchAccountPreferences(runtime: AppRuntime) {
	const query = { ...getRelayQuery(runtime), staleTime: 0 };
	return (await runtime.queryClient.fetchQuery(query)).preferences;
}

test("a second device that chooses cloud push adopts the account's choices", async () => {
	const tablet = await launchTablet((await launchPhone()).email);
	await setEventEnabled(tablet, "health", true);

	await selectMode(tablet, "cloud");

	expect(tablet.store.get(enabledEventsAtom)).toMatchObject({ grab: true, health: false });
	expect(await fetchAccountPreferences(tablet)).toMatchObject({ grab: true, health: false });
});

describe("a switch that is changed during a lapse", () => {
	async function changeDuringLapse() {
		const { runtime, dependencies } = await launchPhone();
		await dependencies.billing.lapseSubscription();
		await createBillingService(runtime).getStatus();
		await setEventEnabled(runtime, "grab", false);
		await createBillingService(runtime).purchase();
		return runtime;
	}

	test("is not reverted by a read after Pro is restored", async () => {
		const runtime = await changeDuringLapse();
		await fetchAccountPreferences(runtime);
		expect(runtime.store.get(enabledEventsAtom).grab).toBe(false);
	});

	test("reaches the account after Pro is restored", async () => {
		const runtime = await changeDuringLapse();
		await syncPushRegistration(runtime);
		expect((await fetchAccountPreferences(runtime)).grab).toBe(false);
	});
});

test("a switch that is changed in local mode is kept on returning to cloud push", async () => {
	const { runtime } = await launchPhone();
	await selectMode(runtime, "local");
	await setEventEnabled(runtime, "health", true);

	await selectMode(runtime, "cloud");

	expect((await fetchAccountPreferences(runtime)).health).toBe(true);
});

test("a later change on another device wins over an unsent one", async () => {
	const phone = await launchPhone();
	await selectMode(phone.runtime, "local");
	await setEventEnabled(phone.runtime, "health", true);
	const tablet = await launchTablet(phone.email);
	await selectMode(tablet, "cloud");
	await setEventEnabled(tablet, "health", false);

	await selectMode(phone.runtime, "cloud");

	expect(phone.runtime.store.get(enabledEventsAtom).health).toBe(false);
});

test.each([true, false])(
	"release 1's health switch, at %s, also sets Needs attention",
	(health) => {
		const text = JSON.stringify({ grab: true, download: false, health });
		expect(decodeStoredValue(enabledEventsAtom.definition, text)).toEqual({
			value: { grab: true, download: false, attention: health, health, requests: false },
			damagedText: null,
		});
	},
);

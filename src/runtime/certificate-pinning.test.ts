import { createNativeTransport } from "~/platform/transport/native-transport";
import { runWrite } from "~/queries/create-write";
import { trustCertificateWrite } from "~/queries/instances/certificate-writes";
import { addInstance } from "~/queries/instances/instance-changes";
import { checkInstance } from "~/queries/instances/status-check";
import { certificatePinsAtom, pinCertificateAtom } from "~/state/certificate-pins";
import { getInstanceCheck } from "~/state/instance-checks";
import { instancesAtom } from "~/state/instances";
import { launchRuntime } from "../../dev/testing/launch-runtime";
import { createMemoryDependencies } from "../../dev/testing/memory-dependencies";
import { createNodeNetworkModule, setUpTlsProxy } from "../../dev/testing/node-network-module";
import { setUpFakeStack } from "../../dev/testing/node-stack";
import type { AppRuntime } from "./app-runtime";

const fakes = setUpFakeStack();
const tlsProxy = setUpTlsProxy(fakes);

async function connectSonarr() {
	const dependencies = {
		...createMemoryDependencies(fakes.stack.url, fetch),
		transport: createNativeTransport(fetch, createNodeNetworkModule()),
	};
	const runtime = await launchRuntime(dependencies);
	const baseUrl = `${tlsProxy.origin}/sonarr`;
	const { id } = await addInstance(
		runtime,
		{ type: "sonarr", name: "Main", baseUrl, fallbackUrl: null, allowInsecure: true },
		fakes.stack.getSecrets("sonarr"),
	);
	async function runCheck(device: AppRuntime = runtime) {
		await checkInstance(device, id);
		return getInstanceCheck(device.store, id);
	}
	return { runtime, dependencies, runCheck, firstCheck: await runCheck() };
}

test("the first check pins the certificate and passes", async () => {
	const { runtime, firstCheck } = await connectSonarr();

	expect(firstCheck.status).toBe("online");
	expect(runtime.store.get(certificatePinsAtom)).toEqual([
		{ origin: tlsProxy.origin, fingerprint: tlsProxy.fingerprint },
	]);
});

test("another certificate receives no request, also after a relaunch", async () => {
	const { dependencies, runCheck } = await connectSonarr();
	tlsProxy.replaceCertificate();
	fakes.stack.reset();

	const check = await runCheck(await launchRuntime(dependencies));

	expect(check.failure?.kind).toBe("certificate_changed");
	expect(fakes.stack.listRequests("sonarr")).toEqual([]);
});

test("an origin whose first certificate the system trusted pins no later one", async () => {
	const { runtime, runCheck } = await connectSonarr();
	runtime.store.set(pinCertificateAtom, { origin: tlsProxy.origin, fingerprint: null });

	expect((await runCheck()).failure?.kind).toBe("certificate_changed");
});

test("a renewed certificate passes once the user trusts it", async () => {
	const { runtime, runCheck } = await connectSonarr();
	tlsProxy.replaceCertificate();
	await runCheck();

	const { origin, fingerprint } = tlsProxy;
	await runWrite(runtime, trustCertificateWrite, { origin, fingerprint });

	expect((await runCheck()).status).toBe("online");
});

test("switching the option off removes the pin", async () => {
	const { runtime } = await connectSonarr();

	runtime.store.set(instancesAtom, (instances) =>
		instances.map((instance) => ({ ...instance, allowInsecure: false })),
	);

	expect(runtime.store.get(certificatePinsAtom)).toEqual([]);
});

import { runWrite } from "~/queries/create-write";
import { trustCertificateWrite } from "~/queries/instances/certificate-writes";
import { addInstance } from "~/queries/instances/instance-changes";
import { certificatePinsAtom, pinCertificateAtom } from "~/state/certificate-pins";
import type { DeviceWriteCase } from "../write-case";

export const DEVICE_WRITE_CASES: DeviceWriteCase[] = [
	{
		write: trustCertificateWrite,
		fakes: [],
		async prepare({ runtime, stack }) {
			const origin = stack.getDirectUrl("sonarr").replace("http:", "https:");
			const settings = { name: "Main", baseUrl: origin, fallbackUrl: null, allowInsecure: true };
			await addInstance(runtime, { ...settings, type: "sonarr" }, stack.getSecrets("sonarr"));
			runtime.store.set(pinCertificateAtom, { origin, fingerprint: "AA:AA" });
			return {
				send: () => runWrite(runtime, trustCertificateWrite, { origin, fingerprint: "BB:BB" }),
				readValue: ({ store }) => store.get(certificatePinsAtom)[0]?.fingerprint,
				before: "AA:AA",
				after: "BB:BB",
			};
		},
	},
];

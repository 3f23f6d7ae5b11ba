import { identifyService } from "~/api/connection/fingerprints";
import { SERVICES } from "~/api/registry";
import { SERVICE_TYPES } from "~/models/instances/instance";
import type { FakeClientName } from "../fake-servers/download-store";
import { type ContractPart, defineContractTests } from "../testing/download-client-contract";
import { DEBIAN_13_PATH, listMissingPrograms, RealDaemon } from "./real-daemon";

/** A daemon that is not installed is skipped, except in CI. SABnzbd is optional there too. */
export function describeDaemon(
	type: FakeClientName,
	part: ContractPart,
	origin: "installed" | "debian_13" = "installed",
): void {
	const searchPath = origin === "debian_13" ? DEBIAN_13_PATH : undefined;
	const missingPrograms = listMissingPrograms(type, searchPath).join(", ");
	const isRequired = Boolean(process.env.CI) && type !== "sabnzbd";
	if (missingPrograms && isRequired)
		throw new Error(`Programs not in ${searchPath ?? "PATH"}: ${missingPrograms}`);
	const describeIfInstalled = missingPrograms ? describe.skip : describe;

	describeIfInstalled(`real ${SERVICES[type].label} (${origin})`, () => {
		const daemon = new RealDaemon(type, searchPath);
		beforeAll(() => daemon.start());
		afterAll(() => daemon.stop());
		defineContractTests(type, daemon, [part]);
		if (part !== "common") return;

		test("is identified without credentials", async () => {
			const connection = daemon.createConnection();
			const options = { ...connection, signal: new AbortController().signal };
			expect(await identifyService(connection.baseUrl, SERVICE_TYPES, options)).toBe(type);
		});
	});
}

import type { KnownService } from "~/api/connection/candidate-addresses";
import { type TestResult, testConnection } from "~/api/connection/connection-test";
import { REFERENCE_READERS } from "~/api/connection/service-references";
import {
	type DiscoveryRequest,
	discoverStack,
	type StackCandidate,
} from "~/api/connection/stack-discovery";
import { toFailure } from "~/api/http/service-error";
import { type Failure, isUnreachable } from "~/models/failure";
import { EMPTY_SECRETS, type Instance } from "~/models/instances/instance";
import { runWrite } from "~/queries/create-write";
import type { AppRuntime } from "~/runtime/app-runtime";
import { readInstanceSecrets } from "~/state/instance-secrets";
import { filterEnabled, instancesAtom } from "~/state/instances";
import type { InstanceDraft } from "./instance-changes";
import { addInstancesWrite } from "./instance-writes";

type ProxySecrets = Pick<InstanceDraft["secrets"], "basicAuth" | "headers">;

export type StackDiscovery = {
	candidates: StackCandidate[];
	/** The hosts that were probed. */
	hostnames: string[];
	/** The instances whose settings were read. */
	readInstances: Instance[];
	/** The instances that could not be reached, or whose settings could not be read. */
	failures: { instance: Instance; failure: Failure }[];
	/** By instance id, for the instances that have a proxy login or custom headers. */
	proxySecrets: Record<string, ProxySecrets>;
};

type SourceResult = {
	instance: Instance;
	source?: KnownService;
	references?: DiscoveryRequest["references"];
	failure?: Failure;
};

async function readSource(
	runtime: AppRuntime,
	instance: Instance,
	signal: AbortSignal,
): Promise<SourceResult> {
	let source: KnownService | undefined;
	try {
		const connection = await runtime.clients.getConnection(instance.id);
		const knownService = { instance, address: connection.baseUrl };
		source = knownService;
		const references = await REFERENCE_READERS[instance.type]?.(connection, signal);
		return {
			instance,
			source,
			references: references?.map((reference) => ({ source: knownService, reference })),
		};
	} catch (error) {
		return { instance, source, failure: toFailure(error) };
	}
}

/** Reads the settings of the enabled instances and probes their servers. Only those instances get credentials. */
export async function findRestOfStack(
	runtime: AppRuntime,
	signal: AbortSignal,
): Promise<StackDiscovery> {
	const { transport, secretStore, canProbe } = runtime.dependencies;
	const instances = runtime.store.get(instancesAtom);
	const savedInstances = await Promise.all(
		instances.map(async (instance) => ({
			...instance,
			...(await readInstanceSecrets(secretStore, instance.id).catch(() => EMPTY_SECRETS)),
		})),
	);
	const results = await Promise.all(
		filterEnabled(instances).map((instance) => readSource(runtime, instance, signal)),
	);
	const knownServices = results.flatMap(({ source }) => source ?? []);
	const references = results.flatMap((result) => result.references ?? []);
	return {
		candidates: await discoverStack(
			{ knownServices, references, savedInstances, canProbe },
			{ transport, signal },
		),
		hostnames: [...new Set(knownServices.map(({ address }) => new URL(address).hostname))],
		readInstances: results.filter((result) => result.references).map(({ instance }) => instance),
		failures: results.flatMap(({ instance, failure }) => (failure ? { instance, failure } : [])),
		proxySecrets: Object.fromEntries(
			savedInstances
				.filter(({ basicAuth, headers }) => basicAuth !== null || headers.length > 0)
				.map(({ id, basicAuth, headers }) => [id, { basicAuth, headers }]),
		),
	};
}

/** Removes a derived `fallbackUrl` whose response fails the test. An unreachable one stays: it can work outside the LAN. */
function removeInvalidFallbackUrl(draft: InstanceDraft, result: TestResult): InstanceDraft {
	const isInvalid =
		result.correction || (result.fallbackFailure && !isUnreachable(result.fallbackFailure));
	return isInvalid ? { ...draft, settings: { ...draft.settings, fallbackUrl: null } } : draft;
}

/** Tests every draft and saves those that pass. Returns the failure of each other one, by its key in `drafts`. */
export async function connectCandidates(
	runtime: AppRuntime,
	drafts: Record<string, InstanceDraft>,
): Promise<Record<string, Failure>> {
	const failures: Record<string, Failure> = {};
	const passedDrafts = await Promise.all(
		Object.entries(drafts).map(async ([id, draft]) => {
			const result = await testConnection(runtime.dependencies, draft.settings, draft.secrets);
			if (!("failure" in result)) return [removeInvalidFallbackUrl(draft, result)];
			const detectedType = result.correction?.type;
			// The text of `login_rejected` is about the checks of a saved instance.
			const failure: Failure =
				result.failure.reason === "login_rejected" ? { kind: "auth_failed" } : result.failure;
			failures[id] = detectedType ? { kind: "wrong_application", detectedType } : failure;
			return [];
		}),
	);
	await runWrite(runtime, addInstancesWrite, passedDrafts.flat());
	return failures;
}

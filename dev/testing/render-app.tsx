import { setImmediate } from "node:timers/promises";
import { render, screen } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { Linking } from "react-native";
import { AppProviders } from "~/app-providers";
import { AppRoot } from "~/app-root";
import type { AppRuntime } from "~/runtime/app-runtime";
import { createRuntime } from "~/runtime/create-runtime";
import { connectFakes, type InstanceIds } from "../entry/connect-fakes";
import type { FakeStack } from "../fake-servers/stack";
import type { FakeInstanceName } from "../test-logins";
import { failOnConsoleProblems } from "./console-problems";
import { launchRuntime } from "./launch-runtime";
import { createMemoryDependencies, type MemoryDependencies } from "./memory-dependencies";

/** jest-environment.js sets `fakeStack` and `nodeFetch`. */
const { fakeStack, nodeFetch } = globalThis as unknown as {
	fakeStack: FakeStack;
	nodeFetch: typeof fetch;
};

export { fakeStack as stack, nodeFetch };

type AppPath = string | ((instanceIds: InstanceIds) => string);
type RenderOptions = { fakes?: FakeInstanceName[]; overrides?: Partial<MemoryDependencies> };

export type TestDevice = {
	runtime: AppRuntime;
	dependencies: MemoryDependencies;
	instanceIds: InstanceIds;
};

const DELIVERY_ITERATION_COUNT = 20;

const routes = getMockContext("./src/app");
// Loading the screens here keeps their first transformation out of a test's timeout.
for (const route of routes.keys()) routes(route);

const runtimes: AppRuntime[] = [];

function stopRuntimes(): void {
	for (const runtime of runtimes.splice(0)) {
		// The gate stays closed, so that a running write cannot change the fakes of the next test.
		runtime.requestGate.runWhileClosed(() => new Promise(() => undefined));
		runtime.pendingChecks.clear();
		runtime.queryClient.clear();
	}
}

/**
 * Lets the requests that were sent before `stopRuntimes` reach the fakes. The app, the proxy and the fakes
 * share one event loop, so that takes a few of its iterations, however slow the machine is.
 */
async function deliverSentRequests(): Promise<void> {
	for (let iteration = 0; iteration < DELIVERY_ITERATION_COUNT; iteration++) await setImmediate();
}

beforeEach(() => {
	fakeStack.reset();
	// Responses arrive over real HTTP at any time, so their updates cannot be wrapped in `act`.
	Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
afterEach(async () => {
	stopRuntimes();
	await deliverSentRequests();
});
failOnConsoleProblems();

/** A device on which the app has run, without a view, and has added the named fakes as instances. */
export async function prepareDevice({ fakes = [], overrides }: RenderOptions): Promise<TestDevice> {
	const dependencies = { ...createMemoryDependencies(fakeStack.url, nodeFetch), ...overrides };
	const runtime = createRuntime(dependencies);
	runtimes.push(runtime);
	await runtime.ready;
	const instanceIds = await connectFakes(runtime, fakeStack.url, fakes);
	await Promise.all(runtime.pendingChecks.values());
	return { runtime, dependencies, instanceIds };
}

/** Starts the app again as the system does: its view mounts before the stores have loaded. */
export function renderColdStart(
	dependencies: MemoryDependencies,
	launchUrl = "cuestack:///",
): void {
	// expo-router reads the URL from expo-linking on iOS, and from React Native on Android.
	jest.spyOn(jest.requireActual("expo-linking"), "getLinkingURL").mockReturnValue(launchUrl);
	jest.mocked(Linking.getInitialURL).mockResolvedValue(launchUrl);
	const runtime = createRuntime(dependencies);
	runtimes.push(runtime);
	render(<AppRoot runtime={runtime} routes={routes} />);
}

function renderDevice({ runtime, instanceIds }: TestDevice, path: AppPath): void {
	// Not `renderRouter`: it installs fake timers, and requests to the fakes need real ones.
	render(
		<AppProviders runtime={runtime}>
			<ExpoRoot context={routes} location={typeof path === "string" ? path : path(instanceIds)} />
		</AppProviders>,
	);
}

/** Renders the whole app at `path`, with the named fakes already added as instances. */
export async function renderApp(path: AppPath, options: RenderOptions = {}): Promise<TestDevice> {
	const device = await prepareDevice(options);
	renderDevice(device, path);
	return device;
}

/** Ends the app and starts it at `path`, with only what the stores of `device` hold. */
export async function relaunchApp(device: TestDevice, path: AppPath): Promise<TestDevice> {
	screen.unmount();
	stopRuntimes();
	const runtime = await launchRuntime(device.dependencies);
	runtimes.push(runtime);
	renderDevice({ ...device, runtime }, path);
	return { ...device, runtime };
}

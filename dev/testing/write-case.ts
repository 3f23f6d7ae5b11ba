import type { InstanceQuery } from "~/queries/instance-query";
import type { WriteReport } from "~/queries/write-report";
import type { AppRuntime } from "~/runtime/app-runtime";
import type { Backend } from "../backend/backend";
import type { InstanceIds } from "../entry/connect-fakes";
import type { FakeStack } from "../fake-servers/stack";
import type { FakeInstanceName } from "../test-logins";
import type { MemoryDependencies } from "./memory-dependencies";

export type WriteCaseContext = {
	dependencies: MemoryDependencies;
	/** Starts the real account server, once for all cases. */
	getBackend(): Promise<Backend>;
	/** The address of the account, for a case with `isSignedIn`. */
	email: string;
	runtime: AppRuntime;
	stack: FakeStack;
	instanceIds: InstanceIds;
};

/** The value that a write changes, as one query holds it. */
export type ObservedValue = {
	getQuery(runtime: AppRuntime): InstanceQuery<unknown>;
	select(data: unknown): unknown;
};

export type PreparedWrite = {
	send(): Promise<WriteReport>;
	/** The value that the write changes in the app. Absent for a command whose result no query holds. */
	observed?: ObservedValue;
	/** The service's state. The default reads `observed` with another device. */
	readService?(): unknown;
	before: unknown;
	after: unknown;
	/** False for a write that shows no expected value while it is in progress. */
	hasOverlay?: boolean;
	/** A second tap while the first request is slow, and the value that both end in. */
	secondTap: { send(): Promise<WriteReport>; after: unknown };
};

/** One row of the table in `src/queries/writes.test.ts`. */
export type WriteCase = {
	write: { name: string };
	/** Tells apart several cases of one write. */
	variant?: string;
	fakes: FakeInstanceName[];
	/** Signs the device in to a new account. Its `rejected` fault is an error of the account server. */
	isSignedIn?: boolean;
	/** Matches the `METHOD url body` text of the first request that changes the service. */
	requestPattern: RegExp;
	prepare(context: WriteCaseContext): Promise<PreparedWrite>;
};

/** A write that changes only the device. A file of cases exports these as `DEVICE_WRITE_CASES`. */
export type DeviceWriteCase = Pick<WriteCase, "write" | "variant" | "fakes" | "isSignedIn"> & {
	prepare(context: WriteCaseContext): Promise<{
		send(): Promise<WriteReport>;
		/** Called with the running app and with a relaunched one. */
		readValue(device: AppRuntime): unknown;
		before: unknown;
		after: unknown;
		/** The value when the stores refuse every change. The default is `before`. */
		afterRefusal?: unknown;
	}>;
};

export function observeValue<Data>(
	getQuery: (runtime: AppRuntime) => InstanceQuery<Data>,
	select: (data: Data) => unknown,
): ObservedValue {
	return { getQuery, select } as ObservedValue;
}

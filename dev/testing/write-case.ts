import type { InstanceQuery } from "~/queries/instance-query";
import type { WriteReport } from "~/queries/write-report";
import type { AppRuntime } from "~/runtime/app-runtime";
import type { InstanceIds } from "../entry/connect-fakes";
import type { FakeStack } from "../fake-servers/stack";
import type { FakeInstanceName } from "../test-logins";

export type WriteCaseContext = { runtime: AppRuntime; stack: FakeStack; instanceIds: InstanceIds };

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
	/** Matches the `METHOD url body` text of the first request that changes the service. */
	requestPattern: RegExp;
	prepare(context: WriteCaseContext): Promise<PreparedWrite>;
};

export function observeValue<Data>(
	getQuery: (runtime: AppRuntime) => InstanceQuery<Data>,
	select: (data: Data) => unknown,
): ObservedValue {
	return { getQuery, select } as ObservedValue;
}

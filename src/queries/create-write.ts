import { MutationObserver, mutationOptions, type UseMutationOptions } from "@tanstack/react-query";
import type { AppRuntime } from "~/runtime/app-runtime";
import type { WriteReport } from "./write-report";
import { runSteps, type WriteStep } from "./write-steps";

/** How long an ended mutation stays in memory. Its input can hold a password or a sign-in code. */
const ENDED_WRITE_LIFETIME_MS = 1_000;

export type WriteMessage = {
	title: string;
	message?: string;
	tone?: "success" | "warning" | "neutral";
};

export type WriteDefinition<Input, Value> = {
	/** `<domain>.<action>`. The write table in `dev/testing/write-cases/` must have a case for it. */
	name: string;
	/** Order them so that a failure of any step leaves nothing orphaned. */
	getSteps(runtime: AppRuntime, input: Input): WriteStep<Value>[];
	/** The toast after every step is confirmed. Omit it when the screen's own change says enough. */
	describeSuccess?(input: Input, values: Value[]): WriteMessage | null;
	/** The toast's title when a write to several items fails for any, such as "2 of 23 removed". */
	describeProgress?(confirmedCount: number, itemCount: number, input: Input): string;
	/** The title of a failure after which some steps of an item are confirmed. Null uses the default. */
	describePartialResult?(report: WriteReport<Value>): string | null;
	/** The screen shows a failure itself, so no toast does. */
	showsOwnError?: boolean;
	/** The input holds credentials, so the mutation cache drops it as soon as no screen observes it. */
	hasSecretInput?: boolean;
	/** Runs all steps in order, and sends none after the first failure. */
	stopsAtFailure?: boolean;
};

export type Write<Input = void, Value = void> = WriteDefinition<Input, Value> & {
	/** The mutation never rejects for a failed step: its report holds each outcome. */
	getOptions(runtime: AppRuntime): UseMutationOptions<WriteReport<Value>, Error, Input>;
};

/** Declares a write. Screens send it with `useWrite`, and code without a view with `runWrite`. */
export function createWrite<Input = void, Value = void>(
	definition: WriteDefinition<Input, Value>,
): Write<Input, Value> {
	return {
		...definition,
		getOptions: (runtime) =>
			mutationOptions({
				mutationKey: [definition.name],
				mutationFn: (input: Input) =>
					runSteps(runtime, definition.getSteps(runtime, input), definition),
				gcTime: ENDED_WRITE_LIFETIME_MS,
				meta: { write: definition },
				...(definition.hasSecretInput && { gcTime: 0 }),
			}),
	};
}

export function runWrite<Input, Value>(
	runtime: AppRuntime,
	write: Write<Input, Value>,
	input: Input,
): Promise<WriteReport<Value>> {
	return new MutationObserver(runtime.queryClient, write.getOptions(runtime)).mutate(input);
}

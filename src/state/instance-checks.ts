import { replaceEqualDeep } from "@tanstack/react-query";
import { atom, useAtomValue } from "jotai";
import { selectAtom } from "jotai/utils";
import { boolean, object, string } from "yup";
import type { Failure } from "~/models/failure";
import type { Instance, InstanceStatus } from "~/models/instances/instance";
import type { Store } from "./dependencies";
import { createStoredAtom } from "./stored-atom";
import { createRecordSchema } from "./stored-value";

/** The result of an instance's latest status check. */
export type InstanceCheck = {
	status: InstanceStatus;
	version: string | null;
	/** Milliseconds since the epoch. */
	checkedAt: number | null;
	failure: Failure | null;
	/** Whether requests go to `fallbackUrl` instead of `baseUrl`. */
	usesFallbackUrl: boolean;
	/** The saved password was rejected. No request is sent until the user edits, tests or retries. */
	isLoginBlocked: boolean;
};

const UNCHECKED: InstanceCheck = {
	status: "unknown",
	version: null,
	checkedAt: null,
	failure: null,
	usesFallbackUrl: false,
	isLoginBlocked: false,
};

export const instanceChecksAtom = createStoredAtom<Record<string, InstanceCheck>>({
	key: "instanceChecks",
	schema: createRecordSchema(
		object({
			status: string().required(),
			failure: object({ kind: string().required() }).nullable(),
			isLoginBlocked: boolean().required(),
		}),
	),
	defaultValue: {},
	inventoryId: "instances",
	isCopied: false,
	isRecoverable: true,
});

type CheckOutcomes = Record<string, Pick<InstanceCheck, "status" | "failure">>;

/** Unlike `instanceChecksAtom`, it keeps its value through a check that repeats the previous outcome. */
export const checkOutcomesAtom = selectAtom(
	instanceChecksAtom,
	(checks, previous?: CheckOutcomes): CheckOutcomes => {
		const entries = Object.entries(checks).map(([id, { status, failure }]) => [
			id,
			{ status, failure },
		]);
		return replaceEqualDeep(previous, Object.fromEntries(entries));
	},
);

/** False when the device has no network at all. */
export const isConnectedAtom = atom(true);

export function getInstanceCheck(store: Store, instanceId: string): InstanceCheck {
	return store.get(instanceChecksAtom)[instanceId] ?? UNCHECKED;
}

/** The address that the instance's requests go to. */
export function getActiveUrl({ baseUrl, fallbackUrl }: Instance, check: InstanceCheck): string {
	return check.usesFallbackUrl && fallbackUrl ? fallbackUrl : baseUrl;
}

export function updateInstanceCheck(
	store: Store,
	instanceId: string,
	changes: Partial<InstanceCheck>,
): void {
	const check = { ...getInstanceCheck(store, instanceId), ...changes };
	store.set(instanceChecksAtom, (checks) => ({ ...checks, [instanceId]: check }));
}

export function removeInstanceCheck(store: Store, instanceId: string): void {
	store.set(instanceChecksAtom, ({ [instanceId]: _removed, ...remaining }) => remaining);
}

export function useInstanceCheck(instanceId: string): InstanceCheck {
	return useAtomValue(instanceChecksAtom)[instanceId] ?? UNCHECKED;
}

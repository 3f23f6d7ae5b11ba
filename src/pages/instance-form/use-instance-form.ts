import { yupResolver } from "@hookform/resolvers/yup";
import { useMutation } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useRef, useState } from "react";
import { type FieldErrors, useForm, useWatch } from "react-hook-form";
import { Keyboard } from "react-native";
import type { TestResult } from "~/api/connection/connection-test";
import type { Correction } from "~/api/connection/corrections";
import type { FoundService } from "~/api/connection/scan";
import type { ServiceType } from "~/models/instances/instance";
import { addInstance, updateInstance } from "~/queries/instances/instance-changes";
import { testInstance } from "~/queries/instances/status-check";
import { useRuntime } from "~/runtime/app-runtime";
import { instancesAtom } from "~/state/instances";
import { ADVANCED_FIELDS } from "./advanced-section";
import { createFormSchema } from "./form-schema";
import {
	type FormValues,
	getDefaultName,
	type InstanceDraft,
	readUrlCredentials,
	toFormValues,
	toInstanceDraft,
} from "./form-values";
import { usePermissionRetry } from "./use-permission-retry";

/** Mutations hold their variables, which here are secrets, so they are dropped with the form. */
const MUTATION_OPTIONS = { gcTime: 0, meta: { showsOwnError: true } };

function serializeConnection(values: FormValues): string {
	return JSON.stringify(toInstanceDraft({ ...values, name: "" }));
}

function isPermissionDenied(result: TestResult | undefined): boolean {
	return (
		result !== undefined && "failure" in result && result.failure.kind === "local_network_denied"
	);
}

/** The state and the actions of the form. `instanceId` is undefined for a new instance. */
export function useInstanceForm(instanceId: string | undefined, initialDraft: InstanceDraft) {
	const runtime = useRuntime();
	const otherInstances = useAtomValue(instancesAtom).filter(({ id }) => id !== instanceId);
	const { isBrowser } = runtime.dependencies.transport;
	const form = useForm<FormValues>({
		defaultValues: toFormValues(initialDraft),
		resolver: yupResolver(createFormSchema({ otherInstances, isBrowser })),
	});
	const { control, getValues, setValue, handleSubmit } = form;
	const [isAdvancedOpen, setIsAdvancedOpen] = useState(false);
	const isSaveStarted = useRef(false);

	const test = useMutation({
		...MUTATION_OPTIONS,
		mutationFn: async (values: FormValues) => {
			const { settings, secrets } = toInstanceDraft(values);
			return { settings, result: await testInstance(runtime, instanceId, settings, secrets) };
		},
	});
	const save = useMutation({
		...MUTATION_OPTIONS,
		mutationFn: async (values: FormValues) => {
			const { settings, secrets } = toInstanceDraft(values);
			if (instanceId) await updateInstance(runtime, instanceId, settings, secrets);
			else await addInstance(runtime, settings, secrets);
		},
		onError: () => {
			isSaveStarted.current = false;
		},
	});
	// A Test says nothing about values that were changed after it started.
	const connection = useWatch({ control, compute: serializeConnection });
	const isTestCurrent = test.variables && serializeConnection(test.variables) === connection;

	function revealErrors(errors: FieldErrors<FormValues>): void {
		if (ADVANCED_FIELDS.some((field) => errors[field])) setIsAdvancedOpen(true);
	}

	function startTest(): void {
		handleSubmit((values) => {
			Keyboard.dismiss();
			if (save.isError) save.reset();
			test.mutate(values);
		}, revealErrors)();
	}

	const testOutcome = isTestCurrent ? test.data : undefined;
	usePermissionRetry(isPermissionDenied(testOutcome?.result), startTest);

	function startSave(): void {
		handleSubmit((values) => {
			// The second tap of a double tap arrives before the button is rendered as busy.
			if (isSaveStarted.current) return;
			isSaveStarted.current = true;
			Keyboard.dismiss();
			save.mutate(values);
		}, revealErrors)();
	}

	/** The name follows the type until the user changes it. */
	function changeType(type: ServiceType): void {
		const previous = getValues();
		const options = { shouldDirty: instanceId !== undefined };
		if (previous.name === getDefaultName(previous.type, otherInstances))
			setValue("name", getDefaultName(type, otherInstances), options);
		setValue("type", type, options);
		form.clearErrors();
	}

	/** A login that was typed as part of the old address stays in the new one. */
	function replaceAddress(field: "baseUrl" | "fallbackUrl", address: string): void {
		const login = readUrlCredentials(getValues(field));
		const userInfo = login
			? `${encodeURIComponent(login.username)}:${encodeURIComponent(login.password)}@`
			: "";
		setValue(field, address.replace("://", `://${userInfo}`), { shouldDirty: true });
	}

	function applyCorrection(correction: Correction): void {
		const isFallback = test.data?.result.address === test.data?.settings.fallbackUrl;
		if ("type" in correction) changeType(correction.type);
		else replaceAddress(isFallback ? "fallbackUrl" : "baseUrl", correction.address);
		startTest();
	}

	function applyFoundService({ type, address }: FoundService): void {
		changeType(type);
		setValue("baseUrl", address, { shouldDirty: true });
	}

	return {
		form,
		save,
		testOutcome,
		isTesting: Boolean(isTestCurrent) && test.isPending,
		isAdvancedOpen,
		setIsAdvancedOpen,
		startTest,
		startSave,
		changeType,
		applyCorrection,
		applyFoundService,
	};
}

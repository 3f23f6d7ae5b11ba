import { yupResolver } from "@hookform/resolvers/yup";
import { useState } from "react";
import { type FieldErrors, useForm, useWatch } from "react-hook-form";
import { Keyboard } from "react-native";
import uuid from "react-native-uuid";
import type { AddressCorrection, TestResult } from "~/api/connection/connection-test";
import type { FoundService } from "~/api/connection/scan";
import { listCredentialFields } from "~/api/registry";
import type { ServiceType } from "~/models/instances/instance";
import type { InstanceDraft } from "~/queries/instances/instance-changes";
import { saveInstanceWrite } from "~/queries/instances/instance-writes";
import { useConnectionTest, usePastedPageSearch } from "~/queries/instances/use-connection-checks";
import { useWrite } from "~/queries/use-write";
import { useRuntime } from "~/runtime/app-runtime";
import { instancesAtom } from "~/state/instances";
import { ADVANCED_FIELDS } from "./advanced-section";
import { createFormSchema } from "./form-schema";
import {
	type FormValues,
	getDefaultAddress,
	getDefaultName,
	readUrlCredentials,
	toFormValues,
	toInstanceDraft,
} from "./form-values";
import { usePermissionRetry } from "./use-permission-retry";

/** Equal for two drafts that differ only in their name. */
function serializeConnection({ settings, secrets }: InstanceDraft): string {
	return JSON.stringify([{ ...settings, name: "" }, secrets]);
}

function isPermissionDenied(result: TestResult | undefined): boolean {
	return (
		result !== undefined && "failure" in result && result.failure.kind === "local_network_denied"
	);
}

/** The state and the actions of the form. `instanceId` is undefined for a new instance. */
export function useInstanceForm(instanceId: string | undefined, initialDraft: InstanceDraft) {
	const { store, dependencies } = useRuntime();
	// `useState` keeps the initial list, so that the form does not take its own new instance for a duplicate.
	const [otherInstances] = useState(() =>
		store.get(instancesAtom).filter(({ id }) => id !== instanceId),
	);
	const { isBrowser } = dependencies.transport;
	const form = useForm<FormValues>({
		defaultValues: toFormValues(initialDraft),
		resolver: yupResolver(createFormSchema({ otherInstances, isBrowser })),
	});
	const { control, getValues, setValue, handleSubmit } = form;
	const [savedId] = useState(() => instanceId ?? uuid.v4());
	const [isAdvancedOpen, setIsAdvancedOpen] = useState(false);
	const { baseUrl, fallbackUrl } = initialDraft.settings;
	const test = useConnectionTest(instanceId);
	const pageSearch = usePastedPageSearch(instanceId ? [baseUrl, fallbackUrl] : []);
	const save = useWrite(saveInstanceWrite);

	// The result of a Test or a search is hidden once the values differ from those that it checked.
	const connection = useWatch({
		control,
		compute: (values: FormValues) => serializeConnection(toInstanceDraft(values)),
	});
	const isCurrent = (draft?: InstanceDraft) =>
		draft !== undefined && serializeConnection(draft) === connection;
	const testOutcome =
		test.data && isCurrent(test.variables)
			? { settings: test.variables.settings, result: test.data }
			: undefined;
	const pastedPage = isCurrent(pageSearch.variables) ? pageSearch.data : null;

	function revealErrors(errors: FieldErrors<FormValues>): void {
		if (ADVANCED_FIELDS.some((field) => errors[field])) setIsAdvancedOpen(true);
	}

	function startTest(): void {
		handleSubmit((values) => {
			Keyboard.dismiss();
			save.reset();
			pageSearch.reset();
			test.mutate(toInstanceDraft(values));
		}, revealErrors)();
	}

	usePermissionRetry(isPermissionDenied(testOutcome?.result), startTest);

	/** If an address is that of a page, the first Save offers its base address instead. Tested values skip this search. */
	function startSave(): void {
		handleSubmit(async (values) => {
			Keyboard.dismiss();
			const draft = toInstanceDraft(values);
			const isChecked = Boolean(testOutcome || pastedPage);
			if (!isChecked && (await pageSearch.mutateAsync(draft))) return;
			await save.send({ ...draft, instanceId: savedId });
		}, revealErrors)();
	}

	/** The name follows the type until the user changes it. */
	function setType(type: ServiceType): void {
		const previous = getValues();
		const options = { shouldDirty: instanceId !== undefined };
		if (previous.name === getDefaultName(previous.type, otherInstances))
			setValue("name", getDefaultName(type, otherInstances), options);
		setValue("type", type, options);
		form.clearErrors();
	}

	function clearCredentials(): void {
		for (const field of listCredentialFields(getValues("type")))
			setValue(field, "", { shouldDirty: true });
	}

	function changeType(type: ServiceType): void {
		const previous = getValues();
		if (type === previous.type) return;
		if (!instanceId && previous.baseUrl === getDefaultAddress(previous.type, otherInstances))
			setValue("baseUrl", getDefaultAddress(type, otherInstances));
		clearCredentials();
		setType(type);
	}

	/** A login that was typed as part of the old address stays in the new one. */
	function replaceAddress(field: "baseUrl" | "fallbackUrl", address: string): void {
		const login = readUrlCredentials(getValues(field));
		const userInfo = login
			? `${encodeURIComponent(login.username)}:${encodeURIComponent(login.password)}@`
			: "";
		setValue(field, address.replace("://", `://${userInfo}`), { shouldDirty: true });
	}

	function applyCorrection({
		enteredAddress,
		correction: { type, address },
	}: AddressCorrection): void {
		const { settings } = toInstanceDraft(getValues());
		if (address)
			replaceAddress(enteredAddress === settings.baseUrl ? "baseUrl" : "fallbackUrl", address);
		if (type) {
			// The credentials were entered for the service at this address, so they stay if it has the same fields.
			const hasSameFields =
				listCredentialFields(type).join() === listCredentialFields(settings.type).join();
			if (!hasSameFields) clearCredentials();
			setType(type);
		}
		startTest();
	}

	function applyFoundService({ type, address }: FoundService): void {
		changeType(type);
		setValue("baseUrl", address, { shouldDirty: true });
	}

	return {
		form,
		otherInstances,
		saveOutcome: save.report?.outcome,
		testOutcome,
		pastedPage,
		isTesting: test.isPending && isCurrent(test.variables),
		isAdvancedOpen,
		setIsAdvancedOpen,
		startTest,
		startSave,
		changeType,
		applyCorrection,
		applyFoundService,
	};
}

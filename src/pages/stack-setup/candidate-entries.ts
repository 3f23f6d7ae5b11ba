import { ValidationError } from "yup";
import {
	deriveFallbackUrl,
	hasAcceptedCertificate,
	isOnKnownServer,
} from "~/api/connection/candidate-addresses";
import type { StackCandidate } from "~/api/connection/stack-discovery";
import { type CredentialField, listCredentialFields, SERVICES } from "~/api/registry";
import { EMPTY_SECRETS } from "~/models/instances/instance";
import { createUniqueName } from "~/models/instances/instance-name";
import { readAddress } from "~/models/instances/service-reference";
import type { InstanceDraft } from "~/queries/instances/instance-changes";
import type { StackDiscovery } from "~/queries/instances/stack-discovery";
import { createFormSchema } from "../instance-form/form-schema";
import { type FormValues, toFormValues, toInstanceDraft } from "../instance-form/form-values";

export type EditableField = CredentialField | "baseUrl";

/** What the user has done with one candidate. */
export type CandidateInput = Partial<Record<EditableField, string>> & { isSelected?: boolean };

/** Which settings of a connected service the other services on its server get too. */
export type SharedSettings = { sharesProxySecrets: boolean; sharesAwayHost: boolean };

export type CandidateGroup = "ready" | "needsCredentials" | "needsAddress";

export type CandidateEntry = {
	candidate: StackCandidate;
	group: CandidateGroup;
	isSelected: boolean;
	values: FormValues;
	/** The fields that the user has to fill in. */
	missingFields: EditableField[];
};

function hasSecret({ type, credentials }: StackCandidate): boolean {
	return listCredentialFields(type).some((field) => field !== "username" && credentials[field]);
}

function listMissingCredentials(candidate: StackCandidate): CredentialField[] {
	if (hasSecret(candidate)) return [];
	const fields = listCredentialFields(candidate.type);
	// qBittorrent takes a login or a key. Its key is entered in the full form.
	const loginFields = fields.filter((field) => field !== "apiKey");
	return (loginFields.length > 0 ? loginFields : fields).filter(
		(field) => !candidate.credentials[field],
	);
}

function getGroup(candidate: StackCandidate): CandidateGroup {
	if (!candidate.isFound) return "needsAddress";
	return hasSecret(candidate) ? "ready" : "needsCredentials";
}

export function createEntry(
	candidate: StackCandidate,
	{ isSelected, ...typedValues }: CandidateInput,
	{ sharesProxySecrets, sharesAwayHost }: SharedSettings,
	proxySecrets: StackDiscovery["proxySecrets"],
): CandidateEntry {
	const { type, name, credentials, source } = candidate;
	const baseUrl = readAddress(typedValues.baseUrl ?? "") ?? candidate.address;
	const isOnSourceServer = isOnKnownServer(source, type, baseUrl);
	const draft: InstanceDraft = {
		settings: {
			type,
			name: createUniqueName(name?.trim() || SERVICES[type].label, type, []),
			baseUrl,
			fallbackUrl:
				isOnSourceServer && sharesAwayHost
					? deriveFallbackUrl(source.instance, type, baseUrl)
					: null,
			allowInsecure: hasAcceptedCertificate(source, baseUrl),
		},
		secrets: {
			...EMPTY_SECRETS,
			...credentials,
			...(isOnSourceServer && sharesProxySecrets && proxySecrets[source.instance.id]),
		},
	};
	const group = getGroup(candidate);
	const addressFields: EditableField[] = candidate.isFound ? [] : ["baseUrl"];
	return {
		candidate,
		group,
		isSelected: isSelected ?? group === "ready",
		values: { ...toFormValues(draft), ...typedValues },
		missingFields: [...addressFields, ...listMissingCredentials(candidate)],
	};
}

/** Applies the rules of the instance form. `errors` holds the text of each invalid field. */
export function validateEntry(
	{ values }: CandidateEntry,
	isBrowser: boolean,
): { draft: InstanceDraft } | { errors: Record<string, string> } {
	try {
		createFormSchema({ otherInstances: [], isBrowser }).validateSync(values, { abortEarly: false });
		return { draft: toInstanceDraft(values) };
	} catch (error) {
		if (!ValidationError.isError(error)) throw error;
		return { errors: Object.fromEntries(error.inner.map(({ path, message }) => [path, message])) };
	}
}

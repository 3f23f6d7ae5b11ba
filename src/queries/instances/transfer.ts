import { deflateSync, inflateSync, strFromU8, strToU8 } from "fflate";
import { fromUint8Array, toUint8Array } from "js-base64";
import { array, boolean, type InferType, object, string } from "yup";
import { EMPTY_SECRETS, SERVICE_TYPES } from "~/models/instances/instance";
import { readAddress } from "~/models/instances/service-reference";
import { CODE_LENGTH, createTransferCode } from "~/models/instances/transfer-code";
import {
	FORMAT_VERSION,
	formatTransferText,
	MAX_TRANSFER_LENGTH,
	parseTransferText,
} from "~/models/instances/transfer-text";
import type { Cipher } from "~/platform/cipher/types";
import type { AppRuntime } from "~/runtime/app-runtime";
import { STORED_ATOMS } from "~/runtime/stored-values";
import type { Store } from "~/state/dependencies";
import { readInstanceSecrets } from "~/state/instance-secrets";
import { instancesAtom } from "~/state/instances";
import { decodeStoredValue } from "~/state/stored-value";
import { MAX_INSTANCE_COUNT } from "./instance-changes";

/** The checksum distinguishes damaged text from a wrong code, which decryption alone cannot. It is no protection against tampering. */
const CHECKSUM_BYTES = 4;
/** Bounds the memory that decompression can take. */
const MAX_CONTENT_BYTES = 8_000_000;

const createAddressSchema = () =>
	string().test((text) => typeof text !== "string" || readAddress(text) === text);

const CONTENT_SCHEMA = object({
	instances: array(
		object({
			settings: object({
				type: string().required().oneOf(SERVICE_TYPES),
				name: string().required(),
				baseUrl: createAddressSchema().required(),
				fallbackUrl: createAddressSchema().defined().nullable(),
				allowInsecure: boolean().required(),
			}),
			secrets: object({
				apiKey: string().defined(),
				username: string().defined(),
				password: string().defined(),
				basicAuth: object({
					username: string().defined(),
					password: string().defined(),
				}).nullable(),
				headers: array(object({ name: string().required(), value: string().defined() })).required(),
			}),
			enabled: boolean().required(),
		}),
	)
		.required()
		.max(MAX_INSTANCE_COUNT),
	/** The other stored values that set `isCopied`, as JSON text. */
	preferences: array(object({ key: string().required(), text: string().required() })).required(),
});

export type TransferContent = InferType<typeof CONTENT_SCHEMA>;

export type Transfer = {
	text: string;
	code: string;
	instanceCount: number;
	/** The names of the instances whose credentials this device could not read. They are copied without. */
	incompleteNames: string[];
};

export type TransferRejection = "not_a_transfer" | "damaged" | "newer_version" | "wrong_code";

function listPreferenceAtoms() {
	return STORED_ATOMS.filter(
		({ definition }) => definition.isCopied && definition.key !== instancesAtom.definition.key,
	);
}

function deriveKey(cipher: Cipher, code: string): Promise<Uint8Array> {
	return cipher.hash(strToU8(`Cuestack transfer ${FORMAT_VERSION} ${code}`));
}

async function computeChecksum(cipher: Cipher, sealedData: Uint8Array): Promise<Uint8Array> {
	return (await cipher.hash(sealedData)).subarray(0, CHECKSUM_BYTES);
}

/** Encrypts the instances, their secrets and the preferences with a new code. It stores and sends nothing. */
export async function createTransfer({
	store,
	dependencies: { cipher, secretStore },
}: AppRuntime): Promise<Transfer> {
	const incompleteNames: string[] = [];
	const instances = await Promise.all(
		store
			.get(instancesAtom)
			.map(async ({ id, type, name, baseUrl, fallbackUrl, allowInsecure, enabled }) => {
				const secrets = await readInstanceSecrets(secretStore, id).catch(() => null);
				if (!secrets) incompleteNames.push(name);
				return {
					settings: { type, name, baseUrl, fallbackUrl, allowInsecure },
					secrets: secrets ?? EMPTY_SECRETS,
					enabled,
				};
			}),
	);
	const preferences = listPreferenceAtoms().map((preferenceAtom) => ({
		key: preferenceAtom.definition.key,
		text: JSON.stringify(store.get(preferenceAtom)),
	}));
	const content: TransferContent = { instances, preferences };
	const code = createTransferCode(cipher.getRandomBytes(CODE_LENGTH));
	const sealedData = await cipher.encrypt(
		deflateSync(strToU8(JSON.stringify(content))),
		await deriveKey(cipher, code),
	);
	const body = new Uint8Array([...(await computeChecksum(cipher, sealedData)), ...sealedData]);
	const text = formatTransferText(fromUint8Array(body).replace(/=+$/, ""));
	return { text, code, instanceCount: instances.length, incompleteNames };
}

/** Checks pasted or scanned text before the user is asked for the code. */
export async function readSealedData(
	cipher: Cipher,
	input: string,
): Promise<{ sealedData: Uint8Array } | { rejection: TransferRejection }> {
	const parsed = input.length <= MAX_TRANSFER_LENGTH ? parseTransferText(input) : null;
	if (!parsed) return { rejection: "not_a_transfer" };
	if (parsed.version > FORMAT_VERSION) return { rejection: "newer_version" };
	// No sequence of bytes gives Base64 of this length, and the decoder would throw.
	if (parsed.body.length % 4 === 1) return { rejection: "damaged" };
	const body = toUint8Array(parsed.body);
	const sealedData = body.slice(CHECKSUM_BYTES);
	const checksum = await computeChecksum(cipher, sealedData);
	return checksum.every((byte, index) => byte === body[index])
		? { sealedData }
		: { rejection: "damaged" };
}

/** `code` is a result of `parseTransferCode`. It changes nothing on the device. */
export async function decryptTransfer(
	cipher: Cipher,
	sealedData: Uint8Array,
	code: string,
): Promise<{ content: TransferContent } | { rejection: TransferRejection }> {
	const compressed = await cipher
		.decrypt(sealedData, await deriveKey(cipher, code))
		.catch(() => null);
	if (!compressed) return { rejection: "wrong_code" };
	try {
		const json = strFromU8(inflateSync(compressed, { out: new Uint8Array(MAX_CONTENT_BYTES) }));
		return { content: CONTENT_SCHEMA.validateSync(JSON.parse(json), { stripUnknown: true }) };
	} catch {
		// Decryption has authenticated the content, so a parse failure means that another app version wrote it.
		return { rejection: "newer_version" };
	}
}

/** Skips a preference that this version does not know or cannot read. */
export function applyPreferences(store: Store, preferences: TransferContent["preferences"]): void {
	for (const preferenceAtom of listPreferenceAtoms()) {
		const { definition } = preferenceAtom;
		const text = preferences.find(({ key }) => key === definition.key)?.text;
		const { value, damagedText } = decodeStoredValue(definition, text);
		if (text !== undefined && damagedText === null) store.set(preferenceAtom, value);
	}
}

import { atom } from "jotai";
import { array, object, string } from "yup";
import { createStoredAtom } from "./stored-atom";

/** `fingerprint` is null for an origin whose first certificate was one that the system trusts. */
export type CertificatePin = { origin: string; fingerprint: string | null };

/** The first certificate that each origin presented while an instance ignored its certificate errors. */
export const certificatePinsAtom = createStoredAtom<CertificatePin[]>({
	key: "certificatePins",
	schema: array(
		object({ origin: string().required(), fingerprint: string().nullable().defined() }),
	),
	defaultValue: [],
	inventoryId: "certificate_pins",
	isCopied: false,
});

/** By origin, the fingerprint of an untrusted certificate that differs from its pin. */
export const refusedFingerprintsAtom = atom<Record<string, string | undefined>>({});

export const pinCertificateAtom = atom(null, (_get, set, pin: CertificatePin) => {
	set(certificatePinsAtom, (pins) => [...pins.filter(({ origin }) => origin !== pin.origin), pin]);
	set(refusedFingerprintsAtom, (fingerprints) => ({ ...fingerprints, [pin.origin]: undefined }));
});

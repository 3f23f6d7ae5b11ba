import { ServiceError } from "~/api/http/service-error";
import { tryParseUrl } from "~/models/instances/base-url";
import {
	type Transport,
	type TransportRequest,
	type TransportResponse,
	UntrustedCertificateError,
} from "~/platform/transport/types";
import {
	certificatePinsAtom,
	pinCertificateAtom,
	refusedFingerprintsAtom,
} from "~/state/certificate-pins";
import type { Store } from "~/state/dependencies";
import { instancesAtom } from "~/state/instances";

async function sendPinnedRequest(
	transport: Transport,
	store: Store,
	request: TransportRequest,
): Promise<TransportResponse> {
	const { origin } = new URL(request.url);
	const findPin = () => store.get(certificatePinsAtom).find((pin) => pin.origin === origin);
	const sentFingerprint = findPin()?.fingerprint ?? undefined;
	try {
		const response = await transport.send({ ...request, pinnedFingerprint: sentFingerprint });
		// Without this record, an impostor's certificate would later count as the first one.
		if (!findPin()) store.set(pinCertificateAtom, { origin, fingerprint: null });
		return response;
	} catch (error) {
		if (!(error instanceof UntrustedCertificateError)) throw error;
		const { fingerprint } = error;
		if (!findPin()) store.set(pinCertificateAtom, { origin, fingerprint });
		// The refused handshake sent nothing, so this repeats no write.
		if (findPin()?.fingerprint === fingerprint)
			return transport.send({ ...request, pinnedFingerprint: fingerprint });
		store.set(refusedFingerprintsAtom, (others) => ({ ...others, [origin]: fingerprint }));
		throw new ServiceError("certificate_changed");
	}
}

/** For requests with `allowInsecure`, pins each origin's first certificate and refuses other untrusted ones. */
export function addCertificatePinning(transport: Transport, store: Store): Transport {
	if (transport.isBrowser) return transport;
	return {
		...transport,
		send: (request) =>
			request.allowInsecure && request.url.startsWith("https:")
				? sendPinnedRequest(transport, store, request)
				: transport.send(request),
	};
}

function removeUnusedPins(store: Store): void {
	const usedOrigins = store
		.get(instancesAtom)
		.filter(({ allowInsecure }) => allowInsecure)
		.flatMap(({ baseUrl, fallbackUrl }) => (fallbackUrl ? [baseUrl, fallbackUrl] : [baseUrl]))
		.map((address) => tryParseUrl(address)?.origin);
	const pins = store.get(certificatePinsAtom);
	const usedPins = pins.filter(({ origin }) => usedOrigins.includes(origin));
	if (usedPins.length < pins.length) store.set(certificatePinsAtom, usedPins);
}

/** A pin ends when no saved instance ignores the certificate errors of its origin any more. */
export function startPinRemoval(store: Store): void {
	removeUnusedPins(store);
	store.sub(instancesAtom, () => removeUnusedPins(store));
}

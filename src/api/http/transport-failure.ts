import { ServiceError } from "./service-error";

const CERTIFICATE_PATTERN = /certificate|SSLHandshake|SSLPeerUnverified|trust anchor/i;

/** Maps an exception of the transport. Platforms report the cause only as message text. */
export function mapTransportError(error: unknown): ServiceError {
	const { message, cause } = error as { message?: string; cause?: { message?: string } };
	const isCertificateError = CERTIFICATE_PATTERN.test(`${message} ${cause?.message}`);
	return new ServiceError(isCertificateError ? "certificate_error" : "network_error");
}

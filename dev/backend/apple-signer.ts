import { KeyObject, webcrypto } from "node:crypto";
import {
	BasicConstraintsExtension,
	Extension,
	type X509Certificate,
	X509CertificateGenerator,
} from "@peculiar/x509";
import { type JWTPayload, SignJWT } from "jose";

const KEY_ALGORITHM = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" };
const RECEIPT_SIGNING_OID = "1.2.840.113635.100.6.11.1";
const INTERMEDIATE_AUTHORITY_OID = "1.2.840.113635.100.6.2.1";
const ASN1_NULL = new Uint8Array([5, 0]);
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

type Identity = { certificate: X509Certificate; privateKey: CryptoKey };

export type AppleSigner = {
	rootCertificatePem: string;
	signPayload(payload: JWTPayload): Promise<string>;
};

/** Signs as the App Store does, with a certificate chain that lasts as long as this process. */
export async function createAppleSigner(): Promise<AppleSigner> {
	const authority = new BasicConstraintsExtension(true, undefined, true);
	const root = await issueIdentity("CN=Fake Root CA", [authority]);
	const intermediate = await issueIdentity(
		"CN=Fake Intermediate CA",
		[authority, new Extension(INTERMEDIATE_AUTHORITY_OID, false, ASN1_NULL)],
		root,
	);
	const leaf = await issueIdentity(
		"CN=Fake Receipt Signing",
		[new Extension(RECEIPT_SIGNING_OID, false, ASN1_NULL)],
		intermediate,
	);
	const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString("base64"));
	return {
		rootCertificatePem: root.certificate.toString("pem"),
		signPayload: (payload) =>
			new SignJWT({ ...payload, signedDate: Date.now() })
				.setProtectedHeader({ alg: "ES256", x5c })
				.sign(KeyObject.from(leaf.privateKey)),
	};
}

/** Without `issuer` the certificate is self-signed. */
async function issueIdentity(
	subject: string,
	extensions: Extension[],
	issuer?: Identity,
): Promise<Identity> {
	const keys = await webcrypto.subtle.generateKey(KEY_ALGORITHM, true, ["sign", "verify"]);
	const certificate = await X509CertificateGenerator.create(
		{
			serialNumber: "01",
			subject,
			issuer: issuer?.certificate.subject ?? subject,
			notBefore: new Date(Date.now() - YEAR_MS),
			notAfter: new Date(Date.now() + YEAR_MS),
			signingAlgorithm: KEY_ALGORITHM,
			publicKey: keys.publicKey,
			signingKey: issuer?.privateKey ?? keys.privateKey,
			extensions,
		},
		webcrypto as Crypto,
	);
	return { certificate, privateKey: keys.privateKey };
}

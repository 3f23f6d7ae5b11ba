import { generateKeyPairSync, type KeyObject } from "node:crypto";

export const BUNDLE_ID = "app.cuestack";

type KeyPair = { publicKey: KeyObject; privateKey: KeyObject; privateKeyPem: string };

export function generateKeyPair(algorithm: "ES256" | "RS256"): KeyPair {
	const { publicKey, privateKey } =
		algorithm === "ES256"
			? generateKeyPairSync("ec", { namedCurve: "P-256" })
			: generateKeyPairSync("rsa", { modulusLength: 2048 });
	const privateKeyPem = privateKey.export({ type: "pkcs8", format: "pem" }).toString();
	return { publicKey, privateKey, privateKeyPem };
}

export function readBearerToken(authorization: string | undefined): string {
	return authorization?.replace(/^bearer /i, "") ?? "";
}

import { execFileSync } from "node:child_process";

/** Returns a private key and its self-signed certificate in one PEM text, which serves as either. */
export function createSelfSignedPem(): string {
	const keyArguments = ["-newkey", "ec", "-pkeyopt", "ec_paramgen_curve:P-256", "-nodes"];
	const outputArguments = ["-subj", "/CN=localhost", "-days", "1", "-keyout", "-"];
	return execFileSync("openssl", ["req", "-x509", ...keyArguments, ...outputArguments], {
		encoding: "utf8",
		stdio: ["ignore", "pipe", "ignore"],
	});
}

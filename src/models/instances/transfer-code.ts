/** Crockford's Base32, which has no I, L, O or U. */
const ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";

/** 20 characters of 5 bits each give 100 bits, so the key needs no slow derivation. */
export const CODE_LENGTH = 20;

const CODE_PATTERN = new RegExp(`^[${ALPHABET}]{${CODE_LENGTH}}$`);

/** `randomBytes` has `CODE_LENGTH` elements. The alphabet's size divides 256, so all characters are equally probable. */
export function createTransferCode(randomBytes: Uint8Array): string {
	return Array.from(randomBytes, (byte) => ALPHABET[byte % ALPHABET.length]).join("");
}

/** Groups of four characters. */
export function formatTransferCode(code: string): string {
	return code.match(/.{1,4}/g)?.join("-") ?? "";
}

/** Ignores case and separators, and reads the letters that look like digits as those. Null for anything else. */
export function parseTransferCode(input: string): string | null {
	const code = input
		.toUpperCase()
		.replace(/[^\p{L}\d]/gu, "")
		.replace(/O/g, "0")
		.replace(/[IL]/g, "1");
	return CODE_PATTERN.test(code) ? code : null;
}

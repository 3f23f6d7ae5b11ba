import { object, string } from "yup";

export const CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 320;

/** Accepts the forms in which mail apps copy an address: `mailto:sam@example.com`, `Sam <sam@example.com>`. */
function cleanEmail(text: string): string {
	const visibleText = text.replace(/\p{Cf}/gu, "").trim();
	const address = /<([^<>]+)>$/.exec(visibleText)?.[1] ?? visibleText;
	return address
		.replace(/^mailto:/i, "")
		.trim()
		.toLowerCase();
}

/** Only catches what cannot be an address. The server decides the rest. */
export const EMAIL_FORM_SCHEMA = object({
	email: string()
		.transform(cleanEmail)
		.required()
		.max(MAX_EMAIL_LENGTH)
		.matches(/^[^\s@]+@[^\s@]+$/),
});

/** Keeps the first six digits, of any script: the server converts them to ASCII. */
export function extractCode(text: string): string {
	return text.replace(/\P{Nd}/gu, "").slice(0, CODE_LENGTH);
}

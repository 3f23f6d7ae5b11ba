import type { RequestOptions } from "./http-client";

type FilePart = { fieldName: string; name: string; bytes: Uint8Array };

/** Encodes a form with one file. Transports take bytes, because `FormData` differs by platform. */
export function encodeMultipart(
	fields: Record<string, string | null>,
	file: FilePart,
): NonNullable<RequestOptions["rawBody"]> {
	const boundary = `cuestack${Math.random().toString(36).slice(2)}${Date.now()}`;
	const formatHeader = (name: string) =>
		`--${boundary}\r\nContent-Disposition: form-data; name="${name}"`;
	const textParts = Object.entries(fields)
		.filter(([, value]) => value !== null)
		.map(([name, value]) => `${formatHeader(name)}\r\n\r\n${value}\r\n`);
	const fileName = file.name.replace(/["\\;\r\n]/g, "_");
	const fileHeader = `${formatHeader(file.fieldName)}; filename="${fileName}"\r\nContent-Type: application/octet-stream\r\n\r\n`;

	const encoder = new TextEncoder();
	const prefix = encoder.encode(textParts.join("") + fileHeader);
	const suffix = encoder.encode(`\r\n--${boundary}--\r\n`);
	const bytes = new Uint8Array(prefix.length + file.bytes.length + suffix.length);
	bytes.set(prefix);
	bytes.set(file.bytes, prefix.length);
	bytes.set(suffix, prefix.length + file.bytes.length);
	return { contentType: `multipart/form-data; boundary=${boundary}`, bytes };
}

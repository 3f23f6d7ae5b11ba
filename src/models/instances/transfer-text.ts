/**
 * The text form of a transfer is `CUESTACK:<format version>:<Base64 body>`. For QR codes it is cut into
 * parts of the form `CUESTACK-PART:<transfer id>:<number>/<count>:<a slice of that text>`.
 */

export const FORMAT_VERSION = 1;

/** A QR code of this many characters still scans from a phone's screen. */
const PART_LENGTH = 500;
const ID_LENGTH = 6;

/** Far more than 100 instances with their keys need. */
export const MAX_TRANSFER_LENGTH = 500_000;

const TEXT_PATTERN = /CUESTACK:(\d+):([A-Za-z\d+/]*)/;
const PART_PATTERN = /^CUESTACK-PART:([^:]+):(\d{1,4})\/(\d{1,4}):(.+)$/;

export function formatTransferText(body: string): string {
	// The full stop ends the body, so that words after it in a message are not read as part of it.
	return `CUESTACK:${FORMAT_VERSION}:${body}.`;
}

/** Ignores line breaks, quotation marks of a mail program, and text around the transfer. */
export function parseTransferText(input: string): { version: number; body: string } | null {
	const [, version, body] =
		TEXT_PATTERN.exec(input.replace(/[\s>\u200b-\u200f\u2060\ufeff]/g, "")) ?? [];
	return version === undefined || body === undefined ? null : { version: Number(version), body };
}

export function splitIntoParts(text: string): string[] {
	const transferId = text.slice(-ID_LENGTH - 1, -1);
	const count = Math.ceil(text.length / PART_LENGTH);
	const sliceLength = Math.ceil(text.length / count);
	return Array.from({ length: count }, (_, index) => {
		const slice = text.slice(index * sliceLength, (index + 1) * sliceLength);
		return `CUESTACK-PART:${transferId}:${index + 1}/${count}:${slice}`;
	});
}

/** The parts of one transfer that a camera has read. A missing part is null. */
export type ScannedParts = { transferId: string; slices: (string | null)[] };

/** Returns `scanned` itself for a repeated part or another kind of QR code. Another transfer starts anew. */
export function addScannedPart(scanned: ScannedParts | null, content: string): ScannedParts | null {
	const [, transferId, number, count, slice] = PART_PATTERN.exec(content) ?? [];
	const index = Number(number) - 1;
	if (!transferId || !slice || index < 0 || index >= Number(count)) return scanned;
	const slices =
		scanned?.transferId === transferId ? scanned.slices : Array(Number(count)).fill(null);
	if (slices[index] !== null) return scanned;
	return {
		transferId,
		slices: slices.map((other, otherIndex) => (otherIndex === index ? slice : other)),
	};
}

/** Null while a part is missing. */
export function joinParts(scanned: ScannedParts | null): string | null {
	return scanned?.slices.every(Boolean) ? scanned.slices.join("") : null;
}

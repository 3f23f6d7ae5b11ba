type PickedFile =
	| { status: "picked"; name: string; bytes: Uint8Array<ArrayBuffer> }
	| { status: "too_large" }
	| { status: "cancelled" };

/** Opens the system's picker. A file larger than `maxBytes` is not read. */
export type PickFile = (maxBytes: number) => Promise<PickedFile>;

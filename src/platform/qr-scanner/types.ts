import type { ComponentType } from "react";

export type CameraAccess = {
	/** `blocked` can be changed only in the system's settings. `unsupported` is a platform without a scanner. */
	status: "pending" | "granted" | "undetermined" | "blocked" | "unsupported";
	request(): void;
};

/** Fills its parent, and calls `onScan` for each frame that shows a QR code. */
export type QrCameraComponent = ComponentType<{ onScan(content: string): void }>;

/** The events to which a connection can subscribe, besides health. Each application has some of them. */
type NotificationEventFlag =
	| "onGrab"
	| "onDownload"
	| "onUpgrade"
	| "onImportComplete"
	| "onReleaseImport"
	| "onManualInteractionRequired"
	| "onDownloadFailure"
	| "onImportFailure";

export type NotificationFlag =
	NotificationEventFlag | "onHealthIssue" | "onHealthRestored" | "includeHealthWarnings";

export type NotificationFieldWire = { name: string; value?: unknown };

/** A connection under Settings > Connect, or its template from `notification/schema`. */
export type NotificationWire = {
	id: number;
	name: string;
	implementation: string;
	fields: NotificationFieldWire[];
	tags?: number[];
} & Partial<Record<NotificationFlag | `supports${Capitalize<NotificationEventFlag>}`, boolean>>;

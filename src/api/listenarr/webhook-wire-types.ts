export type WebhookWire = {
	id: string;
	name: string;
	url: string;
	type?: string;
	triggers: string[];
	isEnabled: boolean;
};

/** `configuration/settings`, of which a write sends every other field back unchanged. */
export type WebhookSettingsWire = { webhooks: WebhookWire[] };

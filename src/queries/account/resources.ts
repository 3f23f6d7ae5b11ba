/** The query keys of the account domain, after the instance id. */
export type WebhookResource = ["webhookState", webhookUrl: string];

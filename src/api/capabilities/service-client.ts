import type { Disk, HealthIssue } from "~/models/instances/health";
import type { HttpClient } from "../http/http-client";
import type { UpkeepOperations } from "./upkeep";
import type { WebhookOperations } from "./webhook-operations";

/** What every service's client provides. An operation that a service lacks is an absent method. */
export interface ServiceClient {
	/** Loads the images that the instance serves. */
	images?: Pick<HttpClient, "getImageSource" | "downloadImage" | "hasProxyCredentials">;
	/** Proves the credentials and the application's identity, or throws. */
	getStatus(signal?: AbortSignal): Promise<{ version: string }>;
	listHealthIssues?(signal?: AbortSignal): Promise<HealthIssue[]>;
	listDisks?(signal?: AbortSignal): Promise<Disk[]>;
	upkeep?: UpkeepOperations;
	webhooks?: WebhookOperations;
}

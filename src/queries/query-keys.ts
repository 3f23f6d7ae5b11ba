import type { QueryKey } from "@tanstack/react-query";
import type { WebhookResource } from "./account/resources";
import type { CalendarResource } from "./calendar/resources";
import type { IndexerResource } from "./indexers/resources";
import type { InstanceResource } from "./instances/resources";
import type { LibraryResource } from "./library/resources";
import type { QueueResource } from "./queue/resources";
import type { RequestResource } from "./requests/resources";
import type { StatsResource } from "./stats/resources";
import type { StorageResource } from "./storage/resources";
import type { SubtitleResource } from "./subtitles/resources";

/** Something that an instance serves: its name, then its parameters. */
export type Resource =
	| CalendarResource
	| IndexerResource
	| InstanceResource
	| LibraryResource
	| QueueResource
	| RequestResource
	| StatsResource
	| StorageResource
	| SubtitleResource
	| WebhookResource;

type ResourceName = Resource[0];

type PrefixOf<Tuple> = Tuple extends [...infer Rest, unknown] ? Tuple | PrefixOf<Rest> : [];

/** A `Resource` without some of its last parameters. It matches every resource that starts with it. */
export type ResourcePrefix = PrefixOf<Resource> | [ResourceName];

/** Without `resource`, the key matches every query of the instance. */
export function createQueryKey(instanceId: string, ...resource: ResourcePrefix): QueryKey {
	return [instanceId, ...resource];
}

/** The inverse of `createQueryKey`. */
export function parseQueryKey(queryKey: QueryKey): {
	instanceId: string;
	resourceName: ResourceName;
} {
	const [instanceId, resourceName] = queryKey as [string, ResourceName];
	return { instanceId, resourceName };
}

import type { ServiceType } from "~/models/instances/instance";
import type { ServiceReference } from "~/models/instances/service-reference";
import { listBazarrReferences } from "../bazarr/service-references";
import type { Connection } from "../http/http-client";
import { listSeerrReferences } from "../seerr/service-references";
import { listServarrReferences } from "../servarr/service-references";

type ReferenceReader = (connection: Connection, signal: AbortSignal) => Promise<ServiceReference[]>;

/** The types whose settings name other services. */
export const REFERENCE_READERS: Partial<Record<ServiceType, ReferenceReader>> = {
	seerr: listSeerrReferences,
	bazarr: listBazarrReferences,
	sonarr: (connection, signal) => listServarrReferences("sonarr", connection, signal),
	radarr: (connection, signal) => listServarrReferences("radarr", connection, signal),
	lidarr: (connection, signal) => listServarrReferences("lidarr", connection, signal),
	prowlarr: (connection, signal) => listServarrReferences("prowlarr", connection, signal),
};

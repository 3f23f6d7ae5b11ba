import { SERVICE_TYPES, type ServiceType } from "~/models/instances/instance";
import {
	joinAddress,
	readAddress,
	type ServiceReference,
} from "~/models/instances/service-reference";
import {
	readBoolean,
	readObjects,
	readOptionalString,
	readPositiveNumber,
	readString,
	type Unverified,
} from "../http/decode";
import type { Connection } from "../http/http-client";
import { ServarrApi, type ServarrType } from "./api";

type FieldName =
	"host" | "port" | "useSsl" | "urlBase" | "username" | "password" | "apiKey" | "baseUrl";

type ProviderFieldWire = { name: FieldName; value?: string | number | boolean };

/** A download client, an indexer, or one of Prowlarr's applications. */
export type ProviderWire = {
	name: string;
	implementation: string;
	enable?: boolean;
	fields: ProviderFieldWire[];
};

type Provider = Unverified<ProviderWire>;

/** What current versions return in place of a key or a password. Older versions return the value. */
export const MASKED_VALUE = "********";

function readField(provider: Provider, name: FieldName): unknown {
	return readObjects<ProviderFieldWire>(provider.fields).find((field) => field.name === name)
		?.value;
}

function readSecretField(provider: Provider, name: FieldName): string {
	const value = readString(readField(provider, name));
	return value === MASKED_VALUE ? "" : value;
}

/** `implementation` is the product's name, such as `QBittorrent`. Undefined for an unsupported product. */
function readType({ implementation }: Provider): ServiceType | undefined {
	return SERVICE_TYPES.find((type) => type === readString(implementation).toLowerCase());
}

function mapDownloadClient(client: Provider): ServiceReference[] {
	const type = readType(client);
	const path = readString(readField(client, "urlBase"));
	const address = joinAddress({
		host: readString(readField(client, "host")),
		port: readPositiveNumber(readField(client, "port")),
		usesTls: readBoolean(readField(client, "useSsl")),
		// Transmission's default `urlBase` is its RPC prefix, which is not part of its base address.
		path: type === "transmission" ? path.replace(/\/?transmission\/?$/, "") : path,
	});
	if (!type || !address || client.enable === false) return [];
	const credentials = {
		username: readString(readField(client, "username")),
		password: readSecretField(client, "password"),
		apiKey: readSecretField(client, "apiKey"),
	};
	return [{ type, name: readOptionalString(client.name), address, credentials }];
}

/** An indexer that Prowlarr has synchronized has the address `<Prowlarr's address>/<indexer id>/`. */
function mapProwlarrIndexer(indexer: Provider): ServiceReference[] {
	const address = readAddress(readString(readField(indexer, "baseUrl")).replace(/\/\d+\/?$/, ""));
	if (!address || !readString(indexer.name).endsWith(" (Prowlarr)")) return [];
	return [
		{
			type: "prowlarr",
			name: null,
			address,
			credentials: { apiKey: readSecretField(indexer, "apiKey") },
		},
	];
}

function mapApplication(application: Provider): ServiceReference[] {
	const type = readType(application);
	const address = readAddress(readString(readField(application, "baseUrl")));
	if (!type || !address) return [];
	const credentials = { apiKey: readSecretField(application, "apiKey") };
	return [{ type, name: readOptionalString(application.name), address, credentials }];
}

/** A manager names its download clients and Prowlarr. Prowlarr names its download clients and the managers. */
export async function listServarrReferences(
	type: ServarrType,
	connection: Connection,
	signal: AbortSignal,
): Promise<ServiceReference[]> {
	const api = new ServarrApi(connection, type);
	const isProwlarr = type === "prowlarr";
	const [clients, providers] = await Promise.all([
		api.requestObjects("/downloadclient", { signal }),
		api.requestObjects(isProwlarr ? "/applications" : "/indexer", { signal }),
	]);
	return [
		...clients.flatMap(mapDownloadClient),
		...providers.flatMap(isProwlarr ? mapApplication : mapProwlarrIndexer),
	];
}

import { joinAddress, type ServiceReference } from "~/models/instances/service-reference";
import { readBoolean, readObject, readPositiveNumber, readString } from "../http/decode";
import type { Connection } from "../http/http-client";
import { BazarrApi } from "./api";

type ManagerSettingsWire = {
	ip: string;
	port: number;
	ssl: boolean;
	base_url: string;
	apikey: string;
};

type GeneralSettingsWire = { use_sonarr: boolean; use_radarr: boolean };

const MANAGER_TYPES = ["sonarr", "radarr"] as const;

/** Bazarr's settings hold one Sonarr and one Radarr with their unmasked keys. Unused ones keep defaults. */
export async function listBazarrReferences(
	connection: Connection,
	signal: AbortSignal,
): Promise<ServiceReference[]> {
	const settings = readObject(
		await new BazarrApi(connection).requestObject("/system/settings", { signal }),
	);
	const general = readObject<GeneralSettingsWire>(settings.general);
	return MANAGER_TYPES.filter((type) => readBoolean(general[`use_${type}`])).flatMap((type) => {
		const manager = readObject<ManagerSettingsWire>(settings[type]);
		const address = joinAddress({
			host: readString(manager.ip),
			port: readPositiveNumber(manager.port),
			usesTls: readBoolean(manager.ssl),
			path: readString(manager.base_url),
		});
		return address
			? { type, name: null, address, credentials: { apiKey: readString(manager.apikey) } }
			: [];
	});
}

import type { StoreBilling } from "./billing/types";
import type { CacheStore } from "./cache-store/types";
import type { Cipher } from "./cipher/types";
import type { DeviceInfo } from "./device/types";
import type { ExportFiles } from "./export-files/types";
import type { ImageStore } from "./image-store/types";
import type { NetworkService } from "./network/types";
import type { Notifier } from "./notifier/types";
import type { SecretStore } from "./secret-store/types";
import type { SettingsStore } from "./settings-store";
import type { OpenSocket } from "./socket/types";
import type { Transport } from "./transport/types";

/** Everything that the app needs from the device and the build. An entry point passes it in. */
export type AppDependencies = {
	transport: Transport;
	secretStore: SecretStore;
	cipher: Cipher;
	settingsStore: SettingsStore;
	cacheStore: CacheStore;
	imageStore: ImageStore;
	network: NetworkService;
	/** Whether the search for the rest of a stack may probe an address that the user has not entered. */
	canProbe(address: string): boolean;
	device: DeviceInfo;
	exportFiles: ExportFiles;
	notifier: Notifier;
	billing: StoreBilling;
	openSocket: OpenSocket;
	/** `url` is null in a build without an account server. */
	backend: { url: string | null };
	/** `logo` is a bundled image asset. */
	tmdb: { apiUrl: string; imageUrl: string; token: string | null; logo?: number };
};

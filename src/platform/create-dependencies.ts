import { isLinkLocalHost } from "~/models/instances/base-url";
import { createStoreBilling } from "./billing";
import { createCacheStore } from "./cache-store";
import { createCipher } from "./cipher";
import type { AppDependencies } from "./dependencies";
import { readDeviceInfo } from "./device";
import { createExportFiles } from "./export-files";
import { createImageStore } from "./image-store";
import { createNetworkService } from "./network";
import { createNotifier } from "./notifier";
import { createSecretStore } from "./secret-store";
import { createSettingsStore } from "./settings-store";
import { createSocketOpener } from "./socket";
import { createTransport } from "./transport";

/** Only TMDB's approved file may be shown. The operator saves it as `assets/tmdb-logo.svg` or `.png`. */
function findTmdbLogo(): number | undefined {
	const assets = require.context("../../assets", false, /tmdb-logo\.(svg|png)$/);
	return assets.keys().map((key) => assets(key))[0];
}

export function createDependencies(): AppDependencies {
	return {
		transport: createTransport(),
		secretStore: createSecretStore(),
		cipher: createCipher(),
		settingsStore: createSettingsStore(),
		cacheStore: createCacheStore(),
		imageStore: createImageStore(),
		network: createNetworkService(),
		canProbe: (address) => !isLinkLocalHost(new URL(address).hostname),
		device: readDeviceInfo(),
		exportFiles: createExportFiles(),
		notifier: createNotifier(),
		billing: createStoreBilling(),
		openSocket: createSocketOpener(WebSocket),
		backend: { url: process.env.EXPO_PUBLIC_BACKEND_URL || null },
		tmdb: {
			apiUrl: "https://api.themoviedb.org/3",
			imageUrl: "https://image.tmdb.org/t/p",
			token: process.env.EXPO_PUBLIC_TMDB_TOKEN || null,
			logo: findTmdbLogo(),
		},
	};
}

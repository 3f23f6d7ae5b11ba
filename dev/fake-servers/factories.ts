import type { FakeName } from "../test-logins";
import { createFakeBazarr } from "./bazarr/server";
import { createFakeDeluge } from "./deluge/server";
import type { FakeContext, FakeService } from "./fake-service";
import { createFakeLidarr } from "./lidarr/server";
import { createFakeListenarr } from "./listenarr/server";
import { createFakeNzbget } from "./nzbget/server";
import { createFakeProwlarr } from "./prowlarr/server";
import { createFakeQbittorrent } from "./qbittorrent/server";
import { createFakeRadarr } from "./radarr/server";
import { createFakeSabnzbd } from "./sabnzbd/server";
import { createFakeSeerr } from "./seerr/server";
import { createFakeSonarr } from "./sonarr/server";
import { createFakeTautulli } from "./tautulli/server";
import { createFakeTmdb } from "./tmdb/server";
import { createFakeTransmission } from "./transmission/server";

export const FAKE_FACTORIES: Record<FakeName, (context: FakeContext) => FakeService> = {
	sonarr: createFakeSonarr,
	radarr: createFakeRadarr,
	lidarr: createFakeLidarr,
	listenarr: createFakeListenarr,
	prowlarr: createFakeProwlarr,
	bazarr: createFakeBazarr,
	seerr: createFakeSeerr,
	tautulli: createFakeTautulli,
	sabnzbd: createFakeSabnzbd,
	nzbget: createFakeNzbget,
	qbittorrent: createFakeQbittorrent,
	transmission: createFakeTransmission,
	deluge: createFakeDeluge,
	radarr4k: createFakeRadarr,
	tmdb: createFakeTmdb,
};

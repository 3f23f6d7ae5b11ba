import type { CacheMigration } from "./cache-migration";
import { CALENDAR_MIGRATIONS } from "./calendar";
import { DOWNLOAD_MIGRATIONS } from "./downloads";
import { INDEXER_MIGRATIONS } from "./indexers";
import { INSTANCE_MIGRATIONS } from "./instances";
import { LIBRARY_MIGRATIONS } from "./library";
import { PAGED_LIST_MIGRATIONS } from "./paged-lists";
import { QUEUE_MIGRATIONS } from "./queue";
import { REQUEST_MIGRATIONS } from "./requests";
import { STATS_MIGRATIONS } from "./stats";
import { SUBTITLE_MIGRATIONS } from "./subtitles";
import { TITLE_MIGRATIONS } from "./titles";

export const CACHE_MIGRATIONS: CacheMigration[] = [
	...CALENDAR_MIGRATIONS,
	...DOWNLOAD_MIGRATIONS,
	...INDEXER_MIGRATIONS,
	...INSTANCE_MIGRATIONS,
	...PAGED_LIST_MIGRATIONS,
	...LIBRARY_MIGRATIONS,
	...QUEUE_MIGRATIONS,
	...REQUEST_MIGRATIONS,
	...STATS_MIGRATIONS,
	...SUBTITLE_MIGRATIONS,
	...TITLE_MIGRATIONS,
];

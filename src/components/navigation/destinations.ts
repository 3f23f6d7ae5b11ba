import type { IconGlyph } from "~/primitives/icon";
import {
	AccountIcon,
	ActivityIcon,
	AppearanceIcon,
	CalendarIcon,
	ChartIcon,
	DashboardIcon,
	DiscoverIcon,
	DownloadIcon,
	IndexerIcon,
	InfoIcon,
	InstancesIcon,
	LibraryIcon,
	MoreIcon,
	NotificationIcon,
	PrivacyIcon,
	RequestIcon,
	SearchIcon,
	StorageIcon,
	SubtitleIcon,
	WantedIcon,
} from "~/primitives/icons";

/** Each key is also the destination's translation key under `navigation`. */
export const DESTINATIONS = {
	dashboard: { path: "/", icon: DashboardIcon },
	library: { path: "/library", icon: LibraryIcon },
	calendar: { path: "/calendar", icon: CalendarIcon },
	queue: { path: "/queue", icon: DownloadIcon },
	more: { path: "/more", icon: MoreIcon },
	search: { path: "/search", icon: SearchIcon },
	discover: { path: "/discover", icon: DiscoverIcon },
	wanted: { path: "/wanted", icon: WantedIcon },
	requests: { path: "/requests", icon: RequestIcon },
	activity: { path: "/activity", icon: ActivityIcon },
	storage: { path: "/storage", icon: StorageIcon },
	stats: { path: "/stats", icon: ChartIcon },
	indexers: { path: "/indexers", icon: IndexerIcon },
	missingSubtitles: { path: "/missing-subtitles", icon: SubtitleIcon },
	instances: { path: "/instances", icon: InstancesIcon },
	notifications: { path: "/notifications", icon: NotificationIcon },
	account: { path: "/account", icon: AccountIcon },
	privacy: { path: "/privacy", icon: PrivacyIcon },
	appearance: { path: "/appearance", icon: AppearanceIcon },
	about: { path: "/about", icon: InfoIcon },
} as const satisfies Record<string, { path: string; icon: IconGlyph }>;

export type Destination = keyof typeof DESTINATIONS;

/**
 * The route group of each tab. A link that names no group opens in the first one alphabetically,
 * which is why the calendar's group is "(schedule)".
 */
export const TABS = [
	{ group: "(dashboard)", destination: "dashboard" },
	{ group: "(library)", destination: "library" },
	{ group: "(schedule)", destination: "calendar" },
	{ group: "(queue)", destination: "queue" },
	{ group: "(more)", destination: "more" },
] as const;

export const STACK_DESTINATIONS = [
	"search",
	"discover",
	"wanted",
	"requests",
	"activity",
	"storage",
	"stats",
	"indexers",
	"missingSubtitles",
] as const;

export const SETTINGS_DESTINATIONS = [
	"instances",
	"notifications",
	"account",
	"privacy",
	"appearance",
	"about",
] as const;

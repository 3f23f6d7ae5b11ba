import { HOUR_MS } from "~/models/duration";
import type { FakeClientName, FakeDownload } from "./download-store";
import type { FakeContext } from "./fake-service";

const GIGABYTE = 1e9;
const GENERATED_ACTIVE_COUNT = 10;

type Seed = [name: string, gigabytes: number, progress: number, fields?: Partial<FakeDownload>];

const COMPLETED = { state: "completed" } as const;

const DAY_SECONDS = 86_400;

/** The fields of a completed torrent on a private tracker. */
function createPrivateSeed(
	trackerHost: string,
	ratio: number,
	seedDays: number,
	fields: Partial<FakeDownload> = {},
): Partial<FakeDownload> {
	const seedTimeSeconds = Math.round(seedDays * DAY_SECONDS);
	const completedAt = Date.now() - seedTimeSeconds * 1000;
	const times = { seedTimeSeconds, completedAt, addedAt: completedAt - HOUR_MS };
	return {
		...COMPLETED,
		...times,
		isPrivate: true,
		category: "movies",
		trackerHost,
		ratio,
		...fields,
	};
}

const CROSS_SEEDED_NAME = "Perihelion.2023.Bluray.2160p";

/** Further torrents of the files of `CROSS_SEEDED_NAME`. The second has not reached its time limit. */
const CROSS_SEEDS = [
	createPrivateSeed("driftwood.example", 0.9, 120, { tags: ["cross-seed"], uploadSpeedBps: 0 }),
	createPrivateSeed("tidepool.example", 0.2, 5, {
		tags: ["cross-seed"],
		uploadSpeedBps: 0,
		seedTimeLimitSeconds: 7 * DAY_SECONDS,
	}),
];

const SEEDS: Record<FakeClientName, Seed[]> = {
	qbittorrent: [
		["debian-13.1.0-amd64-DVD-1", 4.0, 0.18, { speedBps: 1_400_000, uploadSpeedBps: 90_000 }],
		["ubuntu-26.04-desktop-amd64", 6.3, 1, { ...COMPLETED, uploadSpeedBps: 420_000 }],
		["archlinux-2026.12.01-x86_64", 1.4, 1, COMPLETED],
		[
			"Meridian.2025.Bluray.2160p-LUMEN",
			58.4,
			1,
			createPrivateSeed("openreel.example", 0.41, 1.17, { seedTimeLimitSeconds: 3 * DAY_SECONDS }),
		],
		[
			"Harbour.Lights.2021.WEBDL.1080p",
			7.6,
			1,
			createPrivateSeed("openreel.example", 0.62, 9, { ratioLimit: 1 }),
		],
		[
			"Paper.Moons.2022.Bluray.1080p-LUMEN",
			9.2,
			1,
			createPrivateSeed("driftwood.example", 1.02, 88, { trackerStatus: "unregistered" }),
		],
		[
			CROSS_SEEDED_NAME,
			57.1,
			1,
			createPrivateSeed("openreel.example", 6.3, 214, {
				uploadSpeedBps: 1_200_000,
				tags: ["keep"],
			}),
		],
		[
			"Northbound.S01.WEBDL.1080p",
			22,
			1,
			createPrivateSeed("tidepool.example", 3.87, 301, {
				category: "tv",
				ratioLimit: 2,
				isSeeding: false,
			}),
		],
	],
	transmission: [
		["Fedora-Workstation-Live-44-x86_64", 2.7, 0.31, { speedBps: 800_000, uploadSpeedBps: 40_000 }],
		["FreeBSD-15.0-RELEASE-amd64-dvd1", 4.4, 0.56, { state: "paused" }],
		["linuxmint-22.2-cinnamon-64bit", 3.0, 1, { ...COMPLETED, uploadSpeedBps: 150_000 }],
		[
			"Evergreen.2020.Bluray.1080p",
			11.4,
			1,
			createPrivateSeed("tidepool.example", 2.09, 402, { tags: ["keep"] }),
		],
		[
			"Quiet.Orchard.2019.Bluray.1080p",
			8.1,
			1,
			createPrivateSeed("saltmarsh.example", 0.77, 35, { trackerStatus: "failing" }),
		],
	],
	deluge: [
		["openSUSE-Leap-16.0-DVD-x86_64", 4.6, 0.42, { speedBps: 1_100_000, uploadSpeedBps: 60_000 }],
		["raspios-trixie-arm64-full", 3.2, 1, { ...COMPLETED, uploadSpeedBps: 75_000 }],
		[
			"Copper.Valley.2018.WEBDL.1080p",
			5.3,
			1,
			createPrivateSeed("saltmarsh.example", 1.4, 61, { trackerStatus: "failing" }),
		],
	],
	sabnzbd: [
		["Rocky-10.1-x86_64-dvd1", 9.2, 0, { speedBps: 3_600_000 }],
		["alpine-extended-3.23.0-x86_64", 1.1, 1, COMPLETED],
	],
	nzbget: [
		["AlmaLinux-10.1-x86_64-dvd", 8.8, 0.27, { speedBps: 2_800_000 }],
		["slackware64-15.0-install-dvd", 3.8, 0, { speedBps: 2_800_000 }],
		["nixos-graphical-26.05-x86_64", 3.6, 1, COMPLETED],
		["gentoo-livegui-amd64-20261206", 4.1, 1, COMPLETED],
		["NetBSD-11.0-amd64-dvd", 2.4, 0.61, { state: "failed", problem: "missing_articles" }],
	],
};

function generateSeeds(count: number): Seed[] {
	return Array.from({ length: count }, (_, index): Seed => {
		const name = `archive-volume-${String(index + 1).padStart(5, "0")}`;
		const gigabytes = 5 + (index % 17);
		return index < GENERATED_ACTIVE_COUNT
			? [name, gigabytes, 0.1, { speedBps: 900_000 }]
			: [name, gigabytes, 1, COMPLETED];
	});
}

/** Adds the downloads that no manager grabbed: Linux images and torrents in each seeding state, or `itemCount` generated ones. */
export function seedDownloads(client: FakeClientName, context: FakeContext): void {
	const seeds = context.itemCount === undefined ? SEEDS[client] : generateSeeds(context.itemCount);
	for (const [index, [name, gigabytes, progress, fields]] of seeds.entries()) {
		const addedAt = Date.now() - (index * 9 + 1) * HOUR_MS;
		const hasEnded = fields?.state === "completed" || fields?.state === "failed";
		const download = context.downloads.add({
			client,
			name,
			category: "linux",
			sizeBytes: Math.round(gigabytes * GIGABYTE),
			downloadedBytes: Math.round(gigabytes * GIGABYTE * progress),
			addedAt,
			completedAt: hasEnded ? addedAt + HOUR_MS / 2 : null,
			...fields,
		});
		if (name !== CROSS_SEEDED_NAME) continue;
		for (const crossSeed of CROSS_SEEDS) context.downloads.addCrossSeed(download, crossSeed);
	}
}

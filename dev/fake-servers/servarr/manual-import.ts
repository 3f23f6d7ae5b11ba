import { Hono } from "hono";
import type { NamedWire, QualityWire } from "~/api/servarr/wire/common";
import type {
	ImportCandidateWire,
	QualityDefinitionWire,
	RejectionWire,
} from "~/api/servarr/wire/imports";
import { formatDownloadId, type TrackedDownload } from "../manager/activity";
import type { ManagerState } from "../manager/fake-manager";
import type { FakeItem } from "../manager/library";
import { createNotFoundError } from "./errors";
import type { Resource, ServarrDefinition } from "./manager-definition";
import { LANGUAGES, serializeQuality } from "./resources";

/** A media file of a download. `item` is null when its name matches nothing. */
type DownloadedFile = { path: string; sizeBytes: number; item: FakeItem | null };

const ALL_LANGUAGES: NamedWire[] = [
	"Unknown",
	"English",
	"French",
	"Spanish",
	"German",
	"Japanese",
].map((name, id) => ({ id, name }));

export class FakeManualImport {
	private readonly filesByDownload = new Map<TrackedDownload, DownloadedFile[]>();

	constructor(
		private readonly state: ManagerState,
		private readonly definition: ServarrDefinition,
	) {}

	createRoutes(): Hono {
		const routes = new Hono();
		routes.get("/manualimport", ({ req, json }) => {
			const tracked = this.findDownload(req.query("downloadId"));
			return json(
				tracked
					? this.listFiles(tracked).map((file) => this.serializeCandidate(tracked, file))
					: [],
			);
		});
		routes.post("/manualimport", async ({ req, json }) =>
			json(
				(await req.json<Resource[]>()).map((entry) => ({
					...entry,
					rejections: this.definition
						.selectItems(entry)
						.flatMap(({ items }) => items)
						.flatMap((item) =>
							this.listRejections(item, (entry.quality as QualityWire).quality.name),
						),
				})),
			),
		);
		routes.get("/language", ({ json }) => json(ALL_LANGUAGES));
		routes.get("/qualitydefinition", ({ json }) =>
			json(
				this.state.library.definition.qualities.map(
					(name, index): QualityDefinitionWire => ({
						quality: serializeQuality(name).quality,
						weight: 10 - index,
					}),
				),
			),
		);
		return routes;
	}

	/** The `ManualImport` command. It ignores rejections, and deletes an existing file before the transfer. */
	importFiles(entries: Resource[]): void {
		const { activity, files } = this.state;
		const tracked = this.findDownload(entries[0]?.downloadId);
		const imports = entries.flatMap((entry) =>
			this.definition
				.selectItems(entry)
				.flatMap(({ title, items }) => items.map((item) => ({ entry, title, item }))),
		);
		const [firstImport] = imports;
		if (!tracked || !firstImport) throw createNotFoundError();
		for (const { title, item } of imports) files.deleteItemFiles(title, item);
		if (files.failsTransfers) return;

		const { store, download } = tracked;
		const items = [...new Set(imports.map(({ item }) => item))];
		const quality = (firstImport.entry.quality as QualityWire).quality.name;
		const release = { ...tracked.release, title: firstImport.title, items, quality };
		for (const { entry, item } of imports) {
			item.importedFrom = String(entry.path);
			if (release.protocol === "usenet") store.disk.deletePath(item.importedFrom);
		}
		if (this.definition.resource === "series" && items.length < tracked.release.items.length) {
			for (const item of items) files.importItem(release.title, item, quality);
			void activity.recordEvent("imported", release, formatDownloadId(download));
			return;
		}
		activity.importDownload(tracked, release);
		if (!store.list().includes(download)) store.disk.deletePath(store.getContentPath(download));
	}

	private findDownload(downloadId: unknown): TrackedDownload | undefined {
		return this.state.activity
			.listTracked()
			.find(({ download }) => formatDownloadId(download) === downloadId);
	}

	/** One file per item and one that matches nothing. The first call writes them to the disk. */
	private listFiles(tracked: TrackedDownload): DownloadedFile[] {
		const { download, release, store } = tracked;
		const knownFiles = this.filesByDownload.get(tracked);
		if (knownFiles) return knownFiles.filter(({ path }) => store.disk.hasFile(path));

		const extension = this.definition.resource === "artist" ? "flac" : "mkv";
		const createFile = (name: string, share: number, item: FakeItem | null): DownloadedFile => ({
			path: `${store.getContentPath(download)}/${name}.${extension}`,
			sizeBytes: Math.round(download.sizeBytes * share),
			item,
		});
		const itemCount = release.items.length;
		const files = [
			...release.items.map((item, index) =>
				createFile(
					itemCount > 1 ? `${download.name}.${index + 1}` : download.name,
					0.94 / itemCount,
					item,
				),
			),
			createFile("a7f3c91e", 0.06, null),
		];
		for (const { path, sizeBytes } of files) store.disk.writeFile(path, sizeBytes);
		this.filesByDownload.set(tracked, files);
		return files;
	}

	private listRejections(item: FakeItem, quality: string): RejectionWire[] {
		const { qualities } = this.state.library.definition;
		if (!item.hasFile || qualities.indexOf(quality) <= qualities.indexOf(item.quality)) return [];
		const reason = `Not an upgrade for existing file. Existing quality: ${item.quality}. New Quality ${quality}.`;
		return [{ reason, type: "permanent" }];
	}

	private serializeCandidate(
		{ download, release }: TrackedDownload,
		{ path, sizeBytes, item }: DownloadedFile,
	): ImportCandidateWire {
		const { resource, serializeImportMatch } = this.definition;
		return {
			...(item && serializeImportMatch(release.title, item)),
			path,
			folderName: resource === "artist" ? undefined : download.name,
			size: sizeBytes,
			quality: serializeQuality(release.quality),
			languages: resource === "artist" ? undefined : LANGUAGES,
			releaseGroup: "LUMEN",
			rejections: item
				? this.listRejections(item, release.quality)
				: [{ reason: `Unknown ${resource}`, type: "permanent" }],
		};
	}
}

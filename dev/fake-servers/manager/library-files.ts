import type { FakeDisk } from "../disk";
import type { FakeItem, FakeLibrary, FakeTitle } from "./library";

/** `relativePath` follows the title's directory. */
export type FakeFile = { id: number; relativePath: string; sizeBytes: number };

type StoredFile = { title: FakeTitle; item: FakeItem; file: FakeFile };

const RECYCLE_BIN_PATH = "/data/recycle";

export function getTitlePath({ rootFolderPath, catalog }: FakeTitle): string {
	return `${rootFolderPath}/${catalog.title}`;
}

/** The files that the manager records for `item`. */
export function listRecordedFiles(title: FakeTitle, item: FakeItem): FakeFile[] {
	return item.hasFile ? (item.files ?? title.definition.formatFiles(title, item)) : [];
}

/** Keeps the file records of one library consistent with the shared disk. */
export class FakeLibraryFiles {
	/** The defaults of a manager's media management settings. */
	readonly settings = { hasRecycleBin: false, recycleBinCleanupDays: 7, unmonitorsDeleted: false };
	/** Makes every import, move and rename fail with an I/O error that its command only logs. */
	failsTransfers = false;

	constructor(
		private readonly library: FakeLibrary,
		private readonly disk: FakeDisk,
	) {}

	get recycleBinPath(): string {
		return this.settings.hasRecycleBin ? RECYCLE_BIN_PATH : "";
	}

	listFiles(title: FakeTitle, items = title.items): StoredFile[] {
		return items.flatMap((item) =>
			listRecordedFiles(title, item).map((file) => ({ title, item, file })),
		);
	}

	findFile(fileId: number): StoredFile | undefined {
		return this.library.titles
			.flatMap((title) => this.listFiles(title))
			.find(({ file }) => file.id === fileId);
	}

	writeFiles(title: FakeTitle, items = title.items): void {
		for (const stored of this.listFiles(title, items))
			this.disk.writeFile(this.getPath(stored), stored.file.sizeBytes);
	}

	/** Deletes one file as a user does. Deleting an item's last file makes the item missing. */
	deleteFile(stored: StoredFile): void {
		const { title, item, file } = stored;
		this.discardPath(this.getPath(stored));
		const otherFiles = this.listFiles(title, [item]).map((other) => other.file);
		this.setFiles(
			item,
			otherFiles.filter(({ id }) => id !== file.id),
		);
		if (item.hasFile || !this.settings.unmonitorsDeleted) return;
		if (this.library.definition.kind === "series") item.monitored = false;
		if (this.library.definition.kind === "movie") title.monitored = false;
	}

	/** The first step of an import over existing files. */
	deleteItemFiles(title: FakeTitle, item: FakeItem): void {
		for (const stored of this.listFiles(title, [item])) this.discardPath(this.getPath(stored));
		this.setFiles(item, []);
	}

	importItem(title: FakeTitle, item: FakeItem, quality: string): void {
		this.deleteItemFiles(title, item);
		Object.assign(item, { hasFile: true, quality });
		this.writeFiles(title, [item]);
	}

	/** Also deletes the files that the manager does not track. */
	deleteDirectory(title: FakeTitle): void {
		this.discardPath(getTitlePath(title));
	}

	moveTitle(title: FakeTitle, rootFolderPath: string, moveFiles: boolean): void {
		if (moveFiles && this.failsTransfers) return;
		const sourcePath = getTitlePath(title);
		title.rootFolderPath = rootFolderPath;
		if (moveFiles) this.disk.movePath(sourcePath, getTitlePath(title));
	}

	/** Drops the records of the files that are not on the disk. */
	rescanTitle(title: FakeTitle): void {
		for (const item of title.items) {
			const presentFiles = this.listFiles(title, [item]).filter((stored) =>
				this.disk.hasFile(this.getPath(stored)),
			);
			this.setFiles(
				item,
				presentFiles.map(({ file }) => file),
			);
		}
	}

	/** The files whose paths differ from the naming format. */
	listRenames(title: FakeTitle): (StoredFile & { newPath: string })[] {
		return this.listFiles(title).flatMap((stored) => {
			const formattedFiles = this.library.definition.formatFiles(title, stored.item);
			const newPath = formattedFiles.find(({ id }) => id === stored.file.id)?.relativePath;
			return newPath && newPath !== stored.file.relativePath ? [{ ...stored, newPath }] : [];
		});
	}

	renameFiles(title: FakeTitle, fileIds: number[]): void {
		if (this.failsTransfers) return;
		for (const rename of this.listRenames(title)) {
			if (!fileIds.includes(rename.file.id)) continue;
			const sourcePath = this.getPath(rename);
			rename.file.relativePath = rename.newPath;
			this.disk.movePath(sourcePath, this.getPath(rename));
		}
	}

	private getPath({ title, file }: StoredFile): string {
		return `${getTitlePath(title)}/${file.relativePath}`;
	}

	private setFiles(item: FakeItem, files: FakeFile[]): void {
		item.hasFile = files.length > 0;
		item.files = item.hasFile ? files : undefined;
	}

	private discardPath(path: string): void {
		if (this.settings.hasRecycleBin) this.disk.movePath(path, RECYCLE_BIN_PATH + path);
		else this.disk.deletePath(path);
	}
}

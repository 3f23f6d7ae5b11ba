function isWithin(filePath: string, path: string): boolean {
	return filePath === path || filePath.startsWith(`${path}/`);
}

/** The files of the fake download clients and managers. Each `path` is absolute, without a final slash. */
export class FakeDisk {
	/** The size of all deleted files, by which the managers' free space has grown. */
	deletedBytes = 0;
	private readonly sizesByPath = new Map<string, number>();

	writeFile(path: string, sizeBytes: number): void {
		this.sizesByPath.set(path, sizeBytes);
	}

	hasFile(path: string): boolean {
		return this.sizesByPath.has(path);
	}

	/** The file at `path`, or every file below that directory. The default lists the whole disk. */
	listFiles(path = ""): string[] {
		if (this.hasFile(path)) return [path];
		return [...this.sizesByPath.keys()].filter((filePath) => isWithin(filePath, path));
	}

	getUsedBytes(path = ""): number {
		return this.listFiles(path).reduce(
			(sum, filePath) => sum + (this.sizesByPath.get(filePath) ?? 0),
			0,
		);
	}

	/** Deletes a file, or a directory with all its files. */
	deletePath(path: string): void {
		this.deletedBytes += this.getUsedBytes(path);
		for (const filePath of this.listFiles(path)) this.sizesByPath.delete(filePath);
	}

	movePath(sourcePath: string, targetPath: string): void {
		for (const filePath of this.listFiles(sourcePath)) {
			const sizeBytes = this.sizesByPath.get(filePath) ?? 0;
			this.sizesByPath.delete(filePath);
			this.sizesByPath.set(targetPath + filePath.slice(sourcePath.length), sizeBytes);
		}
	}
}

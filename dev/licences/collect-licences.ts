import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const LICENCE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;
const COPYRIGHT_PATTERN = /^\W*copyright\b.*(\(c\)|©|\d{4}).*$/gim;

type LockEntry = { license?: string; dev?: true; devOptional?: true; optional?: true; link?: true };

type PackageLicence = { name: string; licence: string; copyright: string; text: string };

type Licences = {
	packages: (Omit<PackageLicence, "text"> & { textIndex: number })[];
	/** Without their copyright lines most texts are equal, so each is stored once. */
	texts: string[];
};

/** Optional packages are build tools for one operating system, so they differ between machines. */
function listProductionEntries(): [string, LockEntry][] {
	const lock = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, "package-lock.json"), "utf8"));
	return Object.entries<LockEntry>(lock.packages).filter(
		([location, { dev, devOptional, optional, link }]) =>
			location.includes("node_modules/") && !(dev || devOptional || optional || link),
	);
}

function readLicenceFiles(directory: string): string {
	return readdirSync(directory, { withFileTypes: true })
		.filter((entry) => entry.isFile() && LICENCE_FILE_PATTERN.test(entry.name))
		.map(({ name }) => name)
		.sort()
		.map((name) => readFileSync(path.join(directory, name), "utf8"))
		.join("\n\n");
}

/** Joins hard-wrapped lines, so that the text fits any screen width. */
function unwrapParagraphs(text: string): string {
	return text
		.split(/\n\s*\n/)
		.map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
		.filter(Boolean)
		.join("\n\n");
}

function readPackageLicence([location, { license = "" }]: [string, LockEntry]): PackageLicence {
	const text = readLicenceFiles(path.join(ROOT_DIRECTORY, location));
	const copyrightLines = (text.match(COPYRIGHT_PATTERN) ?? []).map((line) => line.trim());
	return {
		name: location.replace(/^.*node_modules\//, ""),
		licence: license.replace(/^\((.*)\)$/, "$1"),
		copyright: [...new Set(copyrightLines)].join("\n"),
		text: unwrapParagraphs(text.replace(COPYRIGHT_PATTERN, "")),
	};
}

/** Reads the licence of every production dependency in the lock file, direct or not. */
export function collectLicences(): Licences {
	const licencesByName = new Map(
		listProductionEntries()
			.map(readPackageLicence)
			.map((entry) => [entry.name, entry]),
	);
	const entries = [...licencesByName.values()].sort((first, second) =>
		first.name.localeCompare(second.name, "en"),
	);
	const texts = [...new Set(entries.map(({ text }) => text))];
	const packages = entries.map(({ text, ...entry }) => ({
		...entry,
		textIndex: texts.indexOf(text),
	}));
	return { packages, texts };
}

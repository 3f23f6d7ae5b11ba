import { randomUUID } from "node:crypto";
import { runPython } from "./python";

/** The server's own default: the local socket, as the operating system's user. */
const DEFAULT_DATABASE_URL = "postgresql:///cuestack";

export function getDatabaseUrl(): string {
	return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Returns the address of a uniquely named database on the PostgreSQL server of DATABASE_URL. */
export function createTemporaryDatabaseUrl(): string {
	const url = new URL(getDatabaseUrl());
	url.pathname = `/cuestack_test_${randomUUID().replaceAll("-", "")}`;
	return url.href;
}

/** Creates the database if it is absent, and migrates it. */
export async function prepareDatabase(python: string, databaseUrl: string): Promise<void> {
	await runPython(python, ["-m", "cuestack", "migrate", "--create"], { DATABASE_URL: databaseUrl });
}

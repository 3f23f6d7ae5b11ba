import { runWrite } from "~/queries/create-write";
import { readOwnToken } from "~/queries/discovery/tmdb-client";
import { removeTokenWrite, saveTokenWrite } from "~/queries/discovery/token-writes";
import { TEST_TMDB_TOKEN } from "../../test-logins";
import type { DeviceWriteCase } from "../write-case";

export const DEVICE_WRITE_CASES: DeviceWriteCase[] = [
	{
		write: saveTokenWrite,
		fakes: [],
		prepare: async ({ runtime }) => ({
			send: () => runWrite(runtime, saveTokenWrite, TEST_TMDB_TOKEN),
			readValue: readOwnToken,
			before: null,
			after: TEST_TMDB_TOKEN,
		}),
	},
	{
		write: removeTokenWrite,
		fakes: [],
		async prepare({ runtime }) {
			await runWrite(runtime, saveTokenWrite, TEST_TMDB_TOKEN);
			return {
				send: () => runWrite(runtime, removeTokenWrite, undefined),
				readValue: readOwnToken,
				before: TEST_TMDB_TOKEN,
				after: null,
			};
		},
	},
];

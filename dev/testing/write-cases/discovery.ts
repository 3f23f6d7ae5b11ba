import { resolveAddChoices } from "~/models/library/add-choices";
import { runWrite } from "~/queries/create-write";
import { addMoviesWrite } from "~/queries/discovery/collection-writes";
import { readOwnToken } from "~/queries/discovery/tmdb-client";
import { removeTokenWrite, saveTokenWrite } from "~/queries/discovery/token-writes";
import { getAddOptionsQuery } from "~/queries/library/add-title";
import { getTitlesQuery } from "~/queries/library/titles";
import { getCuratedTitle } from "../../fake-servers/catalog/catalog";
import { TEST_TMDB_TOKEN } from "../../test-logins";
import { type DeviceWriteCase, observeValue, type WriteCase } from "../write-case";

export const WRITE_CASES: WriteCase[] = [
	{
		write: addMoviesWrite,
		fakes: ["radarr"],
		requestPattern: /^POST .*\/movie /,
		async prepare({ runtime, instanceIds: { radarr } }) {
			const movie = getCuratedTitle("movie", "Ocean's Edge");
			const options = await runtime.queryClient.fetchQuery(getAddOptionsQuery(runtime, radarr));
			const choices = resolveAddChoices(options, {});
			if (!choices) throw new Error("The fake Radarr has no root folder or quality profile");
			const input = { instance: { id: radarr, name: "Radarr" }, movies: [movie], choices };
			const send = () => runWrite(runtime, addMoviesWrite, input);
			return {
				send,
				observed: observeValue(
					(device) => getTitlesQuery(device, radarr),
					(titles) => titles.filter(({ tmdbId }) => tmdbId === movie.tmdbId).length,
				),
				before: 0,
				after: 1,
				hasOverlay: false,
				secondTap: { send, after: 1 },
			};
		},
	},
];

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

import type { MediaRequest } from "./media-request";
import { findSelectedServer, type RequestServer, selectServer } from "./request-edit";

function createServer(serverId: number, fields: Partial<RequestServer>): RequestServer {
	const defaults = { defaultProfileId: 10 + serverId, defaultRootFolder: `/${serverId}` };
	return {
		serverId,
		name: "",
		is4k: false,
		isDefault: false,
		defaultTagIds: [],
		...defaults,
		...fields,
	};
}

const OTHER = createServer(0, {});
const DEFAULT = createServer(1, { isDefault: true });
const DEFAULT_4K = createServer(2, { isDefault: true, is4k: true });
const SERVERS = [DEFAULT_4K, OTHER, DEFAULT];

function createRequest(is4k: boolean, serverId: number | null): MediaRequest {
	return { is4k, destination: { serverId } } as MediaRequest;
}

test.each([
	["without a server goes to the default of its resolution", createRequest(false, null), DEFAULT],
	["in 4K goes to the 4K default", createRequest(true, null), DEFAULT_4K],
	["with server id 0 goes to that server", createRequest(false, 0), OTHER],
	["whose server has another resolution goes to the default", createRequest(false, 2), DEFAULT],
])("a request %s", (_name, request, expected) => {
	expect(findSelectedServer(SERVERS, request, {})).toBe(expected);
});

test("another server replaces the profile, the root folder and the tags, but not the seasons", () => {
	const edit = { profileId: 3, rootFolder: "/old", tagIds: [5], seasonNumbers: [1] };
	expect(selectServer(edit, OTHER)).toEqual({
		serverId: 0,
		profileId: 10,
		rootFolder: "/0",
		tagIds: [],
		seasonNumbers: [1],
	});
});

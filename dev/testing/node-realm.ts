/** The modules that need Node's own `fetch`, streams or sockets, by their path from this directory. */
type NodeRealmModules = {
	"../backend/backend.ts": typeof import("../backend/backend");
	"../backend/test-account.ts": typeof import("../backend/test-account");
	"./node-socket.ts": typeof import("./node-socket");
};

/** jest-environment.js sets `requireInNode`. */
export const { requireInNode } = globalThis as unknown as {
	requireInNode<Path extends keyof NodeRealmModules>(modulePath: Path): NodeRealmModules[Path];
};

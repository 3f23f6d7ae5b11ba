import type { Page } from "@playwright/test";

const APP_FILE_PATTERN = /^\/(_expo\/|assets\/|favicon\.ico$|icon-\d+\.png$|manifest\.json$)/;

export type RecordedRequest = {
	url: string;
	/** The address, headers and body, with Basic credentials decoded. */
	text: string;
};

function decodeBasicCredentials(text: string): string {
	return text.replace(/Basic ([\w+/=]+)/g, (_match, encoded) => atob(encoded));
}

/** Collects the page's requests and WebSocket messages to any host, except for the app's own files. */
export function recordTraffic(page: Page, appOrigin: string): RecordedRequest[] {
	const requests: RecordedRequest[] = [];
	page.on("request", (request) => {
		const { href, origin, pathname, protocol } = new URL(request.url());
		const isAppFile =
			origin === appOrigin && (request.isNavigationRequest() || APP_FILE_PATTERN.test(pathname));
		if (isAppFile || protocol === "blob:" || protocol === "data:") return;
		const text = [href, JSON.stringify(request.headers()), request.postData()].join("\n");
		requests.push({ url: href, text: decodeBasicCredentials(text) });
	});
	page.on("websocket", (socket) => {
		const url = socket.url().replace(/^ws/, "http");
		requests.push({ url, text: url });
		socket.on("framesent", ({ payload }) => requests.push({ url, text: String(payload) }));
	});
	return requests;
}

/** Everything that the browser stores for the page, as text. Binary values are read as Latin-1. */
export function readBrowserStorage(page: Page): Promise<string> {
	return page.evaluate(async () => {
		const getResult = <Result>(request: IDBRequest<Result>) =>
			new Promise<Result>((resolve, reject) => {
				request.onsuccess = () => resolve(request.result);
				request.onerror = () => reject(request.error);
			});
		const contents: unknown[] = [{ ...localStorage }, { ...sessionStorage }, document.cookie];
		for (const { name = "" } of await indexedDB.databases()) {
			const database = await getResult(indexedDB.open(name));
			for (const storeName of database.objectStoreNames) {
				const store = database.transaction(storeName).objectStore(storeName);
				contents.push(
					await Promise.all([getResult(store.getAllKeys()), getResult(store.getAll())]),
				);
			}
			database.close();
		}
		return JSON.stringify(contents, (_key, value) =>
			value instanceof ArrayBuffer || ArrayBuffer.isView(value)
				? new TextDecoder("latin1").decode(value)
				: value,
		);
	});
}

// Passes the data of a clicked notification to the app. It intercepts no request and caches nothing.

async function openApp(data) {
	const [openClient] = await self.clients.matchAll({ type: "window", includeUncontrolled: true });
	const client = await (openClient ? openClient.focus() : self.clients.openWindow("/"));
	client?.postMessage(data);
}

self.addEventListener("notificationclick", (event) => {
	event.notification.close();
	event.waitUntil(openApp(event.notification.data));
});

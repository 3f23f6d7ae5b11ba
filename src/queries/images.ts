import { type QueryClient, useQuery } from "@tanstack/react-query";
import type { ImageSource } from "expo-image";
import pLimit from "p-limit";
import type { ImageLocation } from "~/models/library/title";
import type { ImageStore } from "~/platform/image-store/types";
import { type AppRuntime, useRuntime } from "~/runtime/app-runtime";
import { findInstance } from "~/state/instances";
import { createQueryKey, parseQueryKey } from "./query-keys";

const UNUSED_IMAGE_LIFETIME_MS = 60_000;

/**
 * Browsers open at most six connections per origin, so this limit leaves two for status checks and
 * polls.
 */
const limitDownloads = pLimit(4);

export async function loadImageSource(
	runtime: AppRuntime,
	instanceId: string,
	path: string,
	signal: AbortSignal,
): Promise<ImageSource | null> {
	const { imageStore, transport } = runtime.dependencies;
	const storedUri = await imageStore.findImage(instanceId, path);
	if (storedUri) return { uri: storedUri };

	const { images } = await runtime.clients.getClient(instanceId);
	if (!images) return null;
	// The app downloads the image itself where an image view would fail or leak: the view accepts no
	// pinned certificate, cannot switch to `fallbackUrl`, and repeats headers after a redirect.
	const { allowInsecure, fallbackUrl } = findInstance(runtime.store, instanceId) ?? {};
	const needsDownload =
		transport.isBrowser || allowInsecure || fallbackUrl || images.hasProxyCredentials;
	if (!needsDownload) return { ...images.getImageSource(path), cacheKey: instanceId + path };
	const image = await limitDownloads(() => images.downloadImage(path, signal));
	return { uri: await imageStore.saveImage(instanceId, path, image) };
}

/** The source for an image view: undefined while it loads, null when there is no image. */
export function useImageSource(
	instanceId: string | undefined,
	location: ImageLocation | null | undefined,
): ImageSource | null | undefined {
	const runtime = useRuntime();
	const isOnInstance = location?.startsWith("/") ?? false;
	const { data, isError } = useQuery({
		queryKey: createQueryKey(instanceId ?? "", "image", location ?? ""),
		queryFn: ({ signal }) => loadImageSource(runtime, instanceId ?? "", location ?? "", signal),
		enabled: isOnInstance,
		staleTime: Number.POSITIVE_INFINITY,
		gcTime: UNUSED_IMAGE_LIFETIME_MS,
	});
	if (!isOnInstance) return location ? { uri: location } : null;
	return isError ? null : data;
}

/** Discards the sources that hold the instance's address and credentials, which an edit changes. */
export function resetImageSources(queryClient: QueryClient, instanceId: string): void {
	queryClient.resetQueries({
		queryKey: createQueryKey(instanceId, "image"),
		predicate: ({ state }) => Boolean((state.data as ImageSource | null | undefined)?.headers),
	});
}

export function releaseUnusedImages(queryClient: QueryClient, imageStore: ImageStore): void {
	queryClient.getQueryCache().subscribe(({ type, query }) => {
		if (type !== "removed" || parseQueryKey(query.queryKey).resourceName !== "image") return;
		const uri = (query.state.data as ImageSource | null | undefined)?.uri;
		if (uri) imageStore.releaseUri(uri);
	});
}

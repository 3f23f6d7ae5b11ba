import { useQuery } from "@tanstack/react-query";
import type { ImageLocation } from "~/models/library/title";
import { useIsVisible } from "~/queries/use-is-visible";
import { useRuntime } from "~/runtime/app-runtime";
import { getTitleDetailQuery } from "./title-detail";
import type { TitleId } from "./title-keys";

/** A title's wide image: undefined while it loads, null without one. A saved detail of any age serves. */
export function useBackdrop(titleId: TitleId): ImageLocation | null | undefined {
	const { data, isPending } = useQuery({
		...getTitleDetailQuery(useRuntime(), titleId),
		select: (detail) => detail.backdrop,
		staleTime: Number.POSITIVE_INFINITY,
		subscribed: useIsVisible(),
	});
	return isPending ? undefined : (data ?? null);
}

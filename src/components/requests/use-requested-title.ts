import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import type { TmdbReference } from "~/models/discovery/discovery";
import { useTmdbImageUrl } from "~/queries/discovery/discovery";
import { getRequestedTitleQuery } from "~/queries/requests/requests";
import { useIsVisible } from "~/queries/use-is-visible";
import { useRuntime } from "~/runtime/app-runtime";

export type ShownTitle = {
	/** The TMDB id stands in while the title is loading, and when its read has failed. */
	title: string;
	year: number | null;
	posterUrl: string | null;
	isPending: boolean;
};

/** The title of a request or an issue, which Seerr lists without one. */
export function useRequestedTitle(reference: TmdbReference & { instanceId: string }): ShownTitle {
	const { t } = useTranslation();
	const { data, isPending } = useQuery({
		...getRequestedTitleQuery(useRuntime(), reference),
		subscribed: useIsVisible(),
	});
	return {
		title: data?.title || t("requests.unknownTitle", { tmdbId: reference.tmdbId }),
		year: data?.year ?? null,
		posterUrl: useTmdbImageUrl("w185", data?.posterPath),
		isPending,
	};
}

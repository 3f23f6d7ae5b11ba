import type { QueryKey } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Badge } from "~/primitives/badge";
import { useIsUnconfirmed } from "~/queries/use-write";

type UnconfirmedBadgeProps = {
	/** The key, or a key prefix, of the query from which the item is shown. */
	queryKey: QueryKey;
	/** One of the `itemKeys` of a write step. */
	itemKey: string;
};

/** "Not confirmed", from a write with an unknown outcome until the next successful read. */
export function UnconfirmedBadge({ queryKey, itemKey }: UnconfirmedBadgeProps) {
	const { t } = useTranslation();
	if (!useIsUnconfirmed(queryKey, itemKey)) return null;
	return <Badge label={t("writes.unconfirmed.title")} tone="warning" />;
}

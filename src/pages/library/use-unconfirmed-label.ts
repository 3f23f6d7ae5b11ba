import { t } from "~/i18n";
import type { Title } from "~/models/library/title";
import { getTitleItemKey } from "~/queries/library/title-keys";
import { createQueryKey } from "~/queries/query-keys";
import { useIsAnyUnconfirmed } from "~/queries/use-write";

/** "Not confirmed" while a write to any of `copies` has an unknown outcome, and otherwise null. */
export function useUnconfirmedLabel(copies: Title[]): string | null {
	const isUnconfirmed = useIsAnyUnconfirmed(
		copies.map((title) => ({
			queryKey: createQueryKey(title.instanceId, "titles"),
			itemKey: getTitleItemKey(title),
		})),
	);
	return isUnconfirmed ? t("writes.unconfirmed.title") : null;
}

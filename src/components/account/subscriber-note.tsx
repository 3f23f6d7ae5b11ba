import { openURL } from "expo-linking";
import { useTranslation } from "react-i18next";
import { Button } from "~/primitives/button";
import { Notice } from "~/primitives/notice";
import type { Account } from "~/state/account";
import { STORE_LINKS } from "./store-links";

/** Also shown while a store retries a failed payment, when the account is not Pro. */
export function SubscriberNote({ account: { isPro, subscription } }: { account: Account }) {
	const { t } = useTranslation();
	if (!subscription || !(isPro || subscription.willRenew)) return null;
	return (
		<Notice
			tone="warning"
			title={t("pro.deletion.title")}
			message={t("pro.deletion.message", { store: t(`pro.store.${subscription.store}`) })}
		>
			<Button
				label={t("pro.manage")}
				variant="secondary"
				isCompact
				onPress={() => openURL(STORE_LINKS[subscription.store].subscriptionsUrl)}
			/>
		</Notice>
	);
}

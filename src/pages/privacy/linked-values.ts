import { t } from "~/i18n";
import { formatCount, joinLabels } from "~/i18n/format";
import { formatLongDate } from "~/i18n/format-date";
import { NOTIFICATION_EVENTS } from "~/models/account/notification";
import type { AccountExport } from "~/queries/account/account";
import type { Account } from "~/state/account";

function describeCount(records: unknown[]): string {
	return records.length > 0 ? formatCount(records.length) : t("privacy.value.none");
}

function describeSubscription({ isPro, proExpiresAt }: Account): string {
	if (proExpiresAt === null) return t("privacy.value.none");
	const date = formatLongDate(proExpiresAt);
	return t(isPro ? "privacy.value.pro" : "privacy.value.lapsed", { date });
}

function describePreferences({ relay }: AccountExport): string {
	const events = NOTIFICATION_EVENTS.filter((event) => relay.preferences[event]);
	const labels = events.map((event) => t(`privacy.value.event.${event}`));
	return joinLabels(...labels) || t("privacy.value.allEventsOff");
}

function describeSessions({ sessions }: AccountExport): string {
	return joinLabels(
		...sessions.map(
			({ deviceName, platform }) => deviceName || t(`account.devices.platform.${platform}`),
		),
	);
}

/** The user's value of each linked datum, by id. Those that need `data` take `placeholder` without it. */
export function describeLinkedValues(
	account: Account,
	data: AccountExport | undefined,
	placeholder: string | null,
): Record<string, string | null> {
	return {
		email: account.email,
		account_id: account.uid,
		subscription: describeSubscription(data?.account ?? account),
		sign_in_codes: t("privacy.value.hashed"),
		rate_limits: t("privacy.value.hashed"),
		sessions: data ? describeSessions(data) : placeholder,
		push_tokens: data ? describeCount(data.pushTokens) : placeholder,
		relay_settings: data ? describePreferences(data) : placeholder,
		pending_notifications: data ? describeCount(data.pendingNotifications) : placeholder,
		deduplication_keys: data ? describeCount(data.deduplicationKeys) : placeholder,
		delivery_receipts: data ? describeCount(data.deliveryReceipts) : placeholder,
		webhook_arrivals: data ? describeCount(data.relay.arrivals) : placeholder,
	};
}

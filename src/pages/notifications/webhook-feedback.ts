import { setStringAsync } from "expo-clipboard";
import { t } from "~/i18n";
import { describeWriteFailure } from "~/i18n/describe-failure";
import { showToast } from "~/primitives/toast";
import type { WebhookFailure } from "~/queries/account/webhooks";

export async function copyWebhookUrl(url: string): Promise<void> {
	const isCopied = await setStringAsync(url).catch(() => false);
	if (isCopied) showToast({ title: t("notifications.webhook.copied") });
	else showToast({ tone: "error", title: t("notifications.webhook.copyFailed") });
}

/** Names every instance that failed, with the reason of the first. */
export function showSetupResult(failures: WebhookFailure[], successTitle: string): void {
	const [first] = failures;
	if (!first) {
		showToast({ title: successTitle });
		return;
	}
	const names = failures.map(({ instance }) => instance.name).join(", ");
	showToast({
		tone: "error",
		title: t("notifications.webhook.failed", { names }),
		message: describeWriteFailure(first.failure, first.instance.name).message,
	});
}

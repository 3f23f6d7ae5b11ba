import { setStringAsync } from "expo-clipboard";
import { t } from "~/i18n";
import { showToast } from "~/primitives/toast";

export async function copyWebhookUrl(url: string): Promise<void> {
	const isCopied = await setStringAsync(url).catch(() => false);
	if (isCopied) showToast({ title: t("notifications.webhook.copied") });
	else showToast({ tone: "error", title: t("notifications.webhook.copyFailed") });
}

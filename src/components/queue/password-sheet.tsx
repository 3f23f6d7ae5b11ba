import { useTranslation } from "react-i18next";
import { formatReleaseName } from "~/i18n/format";
import { type Download, isHistoryEntry } from "~/models/queue/download";
import { changeDownloadsWrite } from "~/queries/queue/download-writes";
import { retryDownloadWrite } from "~/queries/queue/queue-writes";
import { useWrite } from "~/queries/use-write";
import { TextEntrySheet } from "./text-entry-sheet";

type PasswordSheetProps = {
	download: Download;
	/** Runs when the client has confirmed the password of a queued job. */
	onSaved?(): void;
};

/** Sets the archive password of a queued Usenet job, or retries a failed one with it. */
export function PasswordSheet({ download, onSaved }: PasswordSheetProps) {
	const { t } = useTranslation();
	const change = useWrite(changeDownloadsWrite);
	const retry = useWrite(retryDownloadWrite);
	const hasEnded = isHistoryEntry(download);

	async function savePassword(password: string): Promise<void> {
		const report = await change.send({
			downloads: [download],
			change: { type: "password", password },
		});
		if (report.outcome === "confirmed") onSaved?.();
	}

	return (
		<TextEntrySheet
			title={t("clients.password.title")}
			subtitle={formatReleaseName(download.name)}
			label={t("clients.password.label")}
			submitLabel={t(hasEnded ? "clients.password.retry" : "clients.password.save")}
			validate={(text) => (text.trim() === "" ? t("clients.password.empty") : null)}
			onSubmit={(text) =>
				hasEnded ? retry.send({ download, password: text.trim() }) : savePassword(text.trim())
			}
		/>
	);
}

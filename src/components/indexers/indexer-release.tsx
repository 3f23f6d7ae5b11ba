import { useMutationState } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { ReleaseRow } from "~/components/library/release-row";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { formatReleaseName } from "~/i18n/format";
import type { Release } from "~/models/library/release";
import { ConfirmSheet } from "~/primitives/sheet/confirm-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { sendIndexerReleaseWrite } from "~/queries/library/indexer-release-writes";
import { useWrite } from "~/queries/use-write";
import type { WriteReport } from "~/queries/write-report";

/** It comes from the mutation cache, because a list recycles its rows for other releases. */
function useSendStatus(release: Release): "idle" | "pending" | "success" | "error" {
	const lastSend = useMutationState({ filters: { mutationKey: [sendIndexerReleaseWrite.name] } })
		.filter(({ variables }) => (variables as { release: Release }).release === release)
		.at(-1);
	if (!lastSend) return "idle";
	if (lastSend.status === "pending") return "pending";
	return (lastSend.data as WriteReport | undefined)?.outcome === "confirmed" ? "success" : "error";
}

type IndexerReleaseProps = { release: Release; instanceName: string };

/** A result of a Prowlarr search, which can be sent to Prowlarr's download client. */
export function IndexerRelease({ release, instanceName: name }: IndexerReleaseProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const disabledReason = useWriteDisabledReason(release.instanceId);
	const { send } = useWrite(sendIndexerReleaseWrite);
	const confirmation = (
		<ConfirmSheet
			title={t("search.indexers.send")}
			subtitle={formatReleaseName(release.title)}
			message={t("search.indexers.sendMessage", { name })}
			confirmLabel={t("search.indexers.send")}
			isDestructive={false}
			onConfirm={() => send({ release, instanceName: name })}
		/>
	);
	return (
		<ReleaseRow
			release={release}
			actionLabel={t("search.indexers.send")}
			status={useSendStatus(release)}
			disabled={disabledReason !== null}
			onSend={() => openSheet(confirmation)}
		/>
	);
}

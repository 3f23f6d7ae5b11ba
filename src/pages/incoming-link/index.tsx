import { Redirect, router, useIsFocused, useLocalSearchParams } from "expo-router";
import { useSetAtom } from "jotai";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { SERVICES } from "~/api/registry";
import { ConnectPrompt } from "~/components/instances/connect-prompt";
import { AddDownloadSheet } from "~/components/queue/add-download-sheet";
import { Screen } from "~/components/screen/screen";
import { goBack } from "~/components/screen/screen-header";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { readLinkParameter } from "~/models/incoming-link";
import { Button } from "~/primitives/button";
import { LinkIcon } from "~/primitives/icons";
import { MessagePanel } from "~/primitives/message-panel";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Skeleton } from "~/primitives/skeleton";
import {
	type DownloadLink,
	type IncomingDownload,
	useIncomingDownload,
} from "~/queries/queue/incoming-download";
import { useEnabledInstances } from "~/state/instances";
import { linkDraftAtom } from "~/state/queue";

type Rejection = Extract<IncomingDownload, { ok: false }>["reason"] | "unsupported";

function RejectionPanel({ reason }: { reason: Rejection }) {
	const { t } = useTranslation();
	return (
		<ScreenScroll>
			<MessagePanel
				icon={LinkIcon}
				title={t("setup.link.rejected")}
				message={t(`setup.link.rejection.${reason}`)}
			>
				<Button label={t("common.close")} onPress={goBack} />
			</MessagePanel>
		</ScreenScroll>
	);
}

/** Opens the add sheet above the Queue, as soon as a client for the download's protocol is connected. */
function DownloadConfirmation({ protocol, source }: Extract<IncomingDownload, { ok: true }>) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const setLinkDraft = useSetAtom(linkDraftAtom);
	const [firstClient, ...otherClients] = useEnabledInstances("downloads").filter(
		({ type }) => SERVICES[type].protocol === protocol,
	);
	const isReady = useIsFocused() && firstClient !== undefined;
	const openAddSheet = useEffectEvent(() => {
		if (!firstClient) return;
		if (source.type === "link")
			setLinkDraft((draft) =>
				draft.includes(source.url) ? draft : `${draft}\n${source.url}`.trim(),
			);
		goBack();
		router.navigate("/queue");
		const initialFile = source.type === "file" ? { protocol, source } : undefined;
		openSheet(
			<AddDownloadSheet clients={[firstClient, ...otherClients]} initialFile={initialFile} />,
		);
	});
	useEffect(() => {
		if (isReady) openAddSheet();
	}, [isReady]);
	if (firstClient) return null;
	return (
		<ConnectPrompt
			type={protocol === "torrent" ? "qbittorrent" : "sabnzbd"}
			isTypeRequired
			title={t(`setup.link.noClient.${protocol}.title`)}
			message={t(`setup.link.noClient.${protocol}.message`)}
		/>
	);
}

function DownloadLinkBody({ link }: { link: DownloadLink }) {
	const { data: download } = useIncomingDownload(link);
	if (!download)
		return (
			<ScreenScroll>
				<Skeleton height={96} radius={16} />
			</ScreenScroll>
		);
	return download.ok ? (
		<DownloadConfirmation {...download} />
	) : (
		<RejectionPanel reason={download.reason} />
	);
}

/** Leads a link or a file from another app to the screen on which the user confirms it. It changes nothing itself. */
export function IncomingLinkPage() {
	const { t } = useTranslation();
	const link = readLinkParameter(String(useLocalSearchParams().link ?? ""));
	if (link?.type === "title")
		return <Redirect href={{ pathname: "/search", params: { term: link.url } }} />;
	return (
		<Screen title={t("setup.link.title")}>
			{link ? <DownloadLinkBody link={link} /> : <RejectionPanel reason="unsupported" />}
		</Screen>
	);
}

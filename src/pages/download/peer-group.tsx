import { useTranslation } from "react-i18next";
import { EmptyState } from "~/components/empty-state";
import { formatPercent, formatSpeed, joinLabels } from "~/i18n/format";
import type { Instance } from "~/models/instances/instance";
import { PeersIcon } from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { Skeleton } from "~/primitives/skeleton";
import { getPeersQuery } from "~/queries/queue/download-detail";
import { QUEUE_POLL_INTERVAL_MS } from "~/queries/queue/queue";
import { useInstanceQueries } from "~/queries/use-instance-queries";

/** The group is not virtualized. */
const MAX_SHOWN_PEER_COUNT = 50;

/** The connected peers, the fastest first. */
export function PeerGroup({ instance, downloadId }: { instance: Instance; downloadId: string }) {
	const { t } = useTranslation();
	const { data, states, isLoading } = useInstanceQueries(
		[instance],
		(runtime, instanceId) => getPeersQuery(runtime, instanceId, downloadId),
		{ refetchInterval: QUEUE_POLL_INTERVAL_MS },
	);
	const peers = [...(data[0] ?? [])].sort(
		(first, second) =>
			second.speedBps + second.uploadSpeedBps - first.speedBps - first.uploadSpeedBps,
	);
	if (isLoading) return <Skeleton height={160} radius={16} />;
	if (peers.length === 0)
		return (
			<EmptyState
				states={states}
				icon={PeersIcon}
				title={t("clients.detail.noPeers.title")}
				message={t("clients.detail.noPeers.message")}
			/>
		);
	const shownPeers = peers.slice(0, MAX_SHOWN_PEER_COUNT);
	return (
		<RowGroup
			title={t(
				shownPeers.length < peers.length
					? "clients.detail.fastestPeers"
					: "clients.detail.peerCount",
				{
					count: peers.length,
					shownCount: shownPeers.length,
				},
			)}
			footnote={t("clients.detail.peerFootnote")}
		>
			{shownPeers.map(({ address, clientName, progress, speedBps, uploadSpeedBps }) => (
				<Row
					key={address}
					title={address}
					subtitle={joinLabels(
						clientName,
						speedBps > 0 && t("seeding.downloadSpeed", { speed: formatSpeed(speedBps) }),
						uploadSpeedBps > 0 && t("seeding.uploadSpeed", { speed: formatSpeed(uploadSpeedBps) }),
					)}
					value={formatPercent(progress)}
				/>
			))}
		</RowGroup>
	);
}

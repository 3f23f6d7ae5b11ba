import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDownloadChange } from "~/components/queue/change-sheets";
import {
	DirectionControl,
	type LimitDirection,
	SpeedPresets,
} from "~/components/queue/speed-presets";
import type { Download } from "~/models/queue/download";
import type { SpeedLimits } from "~/models/queue/download-detail";
import { Sheet } from "~/primitives/sheet/sheet";

export function TorrentSpeedSheet({
	download,
	limits,
}: {
	download: Download;
	limits: SpeedLimits;
}) {
	const { t } = useTranslation();
	const { subtitle, sendChange } = useDownloadChange({ downloads: [download] });
	const [direction, setDirection] = useState<LimitDirection>(
		download.state === "completed" ? "upload" : "download",
	);
	const field = `${direction}Bps` as const;
	return (
		<Sheet title={t("clients.limit.menu")} subtitle={subtitle}>
			<DirectionControl direction={direction} onChange={setDirection} />
			<SpeedPresets
				direction={direction}
				limitBps={limits[field]}
				onSelect={(limitBps) => sendChange({ type: "speed_limits", limits: { [field]: limitBps } })}
			/>
		</Sheet>
	);
}

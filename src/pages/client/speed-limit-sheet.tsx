import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
	DirectionControl,
	formatSpeedLimit,
	type LimitDirection,
	SpeedPresets,
} from "~/components/queue/speed-presets";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import type { Instance } from "~/models/instances/instance";
import { Notice } from "~/primitives/notice";
import { RowGroup } from "~/primitives/row-group";
import { Sheet } from "~/primitives/sheet/sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { SwitchRow } from "~/primitives/switch";
import { useClientFeatures } from "~/queries/queue/client-features";
import { changeTransferWrite } from "~/queries/queue/client-writes";
import { getDownloadsQuery } from "~/queries/queue/queue";
import { useInstanceQuery } from "~/queries/use-instance-queries";
import { useWrite } from "~/queries/use-write";
import { useRuntime } from "~/runtime/app-runtime";

export function SpeedLimitSheet({ instance: { id: instanceId, name } }: { instance: Instance }) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const { send } = useWrite(changeTransferWrite);
	const disabledReason = useWriteDisabledReason(instanceId);
	const { canLimitUpload } = useClientFeatures(instanceId);
	const [direction, setDirection] = useState<LimitDirection>("download");
	// The screen beneath the sheet polls this query.
	const { data } = useInstanceQuery({
		...getDownloadsQuery(useRuntime(), instanceId),
		enabled: false,
	});
	const {
		speedLimitBps = null,
		uploadLimitBps = null,
		isAlternativeSpeedOn = null,
	} = data?.transfer ?? {};
	const currentBps = direction === "download" ? speedLimitBps : uploadLimitBps;

	function selectLimit(limitBps: number | null): void {
		closeSheet();
		send({ instanceId, change: { type: `${direction}_limit`, limitBps } });
	}

	return (
		<Sheet
			title={t(isAlternativeSpeedOn ? "clients.limit.alternativeTitle" : "clients.limit.title")}
			subtitle={t("clients.limit.subtitle", { name, limit: formatSpeedLimit(currentBps) })}
		>
			{disabledReason && <Notice tone="warning" message={disabledReason} />}
			{canLimitUpload && <DirectionControl direction={direction} onChange={setDirection} />}
			<SpeedPresets
				direction={direction}
				limitBps={currentBps}
				disabled={disabledReason !== null}
				onSelect={selectLimit}
			/>
			{isAlternativeSpeedOn !== null && (
				<RowGroup>
					<SwitchRow
						title={t("clients.limit.alternative")}
						subtitle={t("clients.limit.alternativeHint")}
						isOn={isAlternativeSpeedOn}
						disabled={disabledReason !== null}
						onChange={(isOn) => send({ instanceId, change: { type: "alternative_speed", isOn } })}
					/>
				</RowGroup>
			)}
		</Sheet>
	);
}

import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatReleaseName } from "~/i18n/format";
import type { Instance } from "~/models/instances/instance";
import { getReleaseKey, listSentNames, type Release } from "~/models/library/release";
import type { TitleScope } from "~/models/library/title";
import { playConfirmHaptic } from "~/primitives/haptics";
import { Notice } from "~/primitives/notice";
import { ConfirmSheet } from "~/primitives/sheet/confirm-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { getShownData } from "~/queries/data-updates";
import { getGrabItemKey, grabReleaseWrite } from "~/queries/library/search-writes";
import { getTitleHistoryQuery } from "~/queries/library/title-detail";
import { getTitlesQuery } from "~/queries/library/titles";
import { usePendingInputs, useWrite } from "~/queries/use-write";
import { useRuntime } from "~/runtime/app-runtime";

type ReleaseGrabs = {
	getStatus(release: Release): "idle" | "pending" | "success";
	/** Asks first when the manager has rejected the release or has mapped it to another title. */
	requestGrab(release: Release): void;
};

/** The "Sent" mark comes from the title's history, so it persists after the screen closes and resolves an unknown outcome. */
export function useReleaseGrabs(
	{ id: instanceId, name }: Instance,
	scope: TitleScope,
): ReleaseGrabs {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { openSheet } = useSheet();
	const { send } = useWrite(grabReleaseWrite);
	const pendingKeys = usePendingInputs(grabReleaseWrite).map(({ release }) =>
		getGrabItemKey(release),
	);
	// The grabs that the history can lack, until it has been read again.
	const [confirmedKeys, setConfirmedKeys] = useState<string[]>([]);
	const history = useQuery(getTitleHistoryQuery(runtime, { instanceId, remoteId: scope.titleId }));
	const sentNames = listSentNames(history.data ?? []);

	async function startGrab(release: Release): Promise<void> {
		const { outcome } = await send({ release, scope, name });
		if (outcome === "confirmed") setConfirmedKeys((keys) => [...keys, getReleaseKey(release)]);
	}

	function findTitleName(titleId: number | null): string | undefined {
		const titles = getShownData(runtime, getTitlesQuery(runtime, instanceId));
		return titles?.find(({ remoteId }) => remoteId === titleId)?.title;
	}

	function requestGrab(release: Release): void {
		const { mappedTitleId, rejections } = release;
		const isOtherTitle = mappedTitleId !== null && mappedTitleId !== scope.titleId;
		if (rejections.length === 0 && !isOtherTitle) {
			playConfirmHaptic();
			startGrab(release);
			return;
		}
		const names = {
			name,
			title: findTitleName(scope.titleId) ?? t("title.releases.otherTitle.thisTitle"),
			otherTitle: findTitleName(mappedTitleId) ?? t("title.releases.otherTitle.unnamed"),
		};
		openSheet(
			<ConfirmSheet
				title={t(
					isOtherTitle ? "title.releases.otherTitle.question" : "title.releases.rejectedQuestion",
				)}
				subtitle={formatReleaseName(release.title)}
				confirmLabel={
					isOtherTitle
						? t("title.releases.otherTitle.confirm", names)
						: t("title.releases.grabAnyway")
				}
				isDestructive={false}
				onConfirm={() => startGrab(release)}
			>
				{isOtherTitle && (
					<Notice
						tone="warning"
						title={t("title.releases.otherTitle.title", names)}
						message={t("title.releases.otherTitle.message", names)}
					/>
				)}
				{rejections.length > 0 && (
					<Notice
						tone="warning"
						title={t("title.releases.rejectedBy", { name })}
						message={[...new Set(rejections)].join("\n")}
					/>
				)}
			</ConfirmSheet>,
		);
	}

	return {
		requestGrab,
		getStatus(release) {
			if (pendingKeys.includes(getGrabItemKey(release))) return "pending";
			const isSent = confirmedKeys.includes(getReleaseKey(release)) || sentNames.has(release.title);
			return isSent ? "success" : "idle";
		},
	};
}

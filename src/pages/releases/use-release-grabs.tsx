import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatReleaseName } from "~/i18n/format";
import type { Instance } from "~/models/instances/instance";
import { getReleaseKey, type Release } from "~/models/library/release";
import type { TitleScope } from "~/models/library/title";
import { playConfirmHaptic } from "~/primitives/haptics";
import { Notice } from "~/primitives/notice";
import { ConfirmSheet } from "~/primitives/sheet/confirm-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { showToast } from "~/primitives/toast";
import { grabRelease } from "~/queries/library/title-writes";
import { useRuntime } from "~/runtime/app-runtime";

type GrabStatus = "idle" | "pending" | "success" | "error";

type ReleaseGrabs = {
	getStatus(release: Release): GrabStatus;
	/** Asks first when the manager has rejected the release. */
	requestGrab(release: Release): void;
};

/** The statuses are held for the whole list, because its rows are recycled. */
export function useReleaseGrabs({ name }: Instance, scope: TitleScope): ReleaseGrabs {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { openSheet } = useSheet();
	const [statuses, setStatuses] = useState<Record<string, GrabStatus>>({});

	function setStatus(release: Release, status: GrabStatus): void {
		const key = getReleaseKey(release);
		setStatuses((current) => ({ ...current, [key]: status }));
	}

	const { mutate } = useMutation({
		mutationFn: (release: Release) => grabRelease(runtime, release, scope),
		onError: (_error, release) => setStatus(release, "error"),
		onSuccess(_result, release) {
			setStatus(release, "success");
			showToast({ title: t("title.releases.grabbed", { name }), message: release.title });
		},
	});

	function startGrab(release: Release): void {
		setStatus(release, "pending");
		mutate(release);
	}

	return {
		getStatus: (release) => statuses[getReleaseKey(release)] ?? "idle",
		requestGrab(release) {
			if (release.rejections.length === 0) {
				playConfirmHaptic();
				startGrab(release);
				return;
			}
			openSheet(
				<ConfirmSheet
					title={t("title.releases.rejectedQuestion")}
					subtitle={formatReleaseName(release.title)}
					confirmLabel={t("title.releases.grabAnyway")}
					isDestructive={false}
					onConfirm={() => startGrab(release)}
				>
					<Notice
						tone="warning"
						title={t("title.releases.rejectedBy", { name })}
						message={[...new Set(release.rejections)].join("\n")}
					/>
				</ConfirmSheet>,
			);
		},
	};
}

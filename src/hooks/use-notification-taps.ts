import { useEffect, useEffectEvent } from "react";
import { readNotificationTarget } from "~/models/account/notification";
import { resolveNotificationPath } from "~/notifications/notification-path";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { useRuntime } from "~/runtime/app-runtime";
import { hasInstancesAtom } from "~/state/instances";
import { useOpenInTabs } from "./use-open-in-tabs";

/** Opens the screen of a tapped notification, including the one that launched the app. */
export function useNotificationTaps(): void {
	const runtime = useRuntime();
	const { dependencies, store } = runtime;
	const { closeSheet } = useSheet();
	const openInTabs = useOpenInTabs();
	const openTarget = useEffectEvent(async (data: unknown) => {
		const target = readNotificationTarget(data);
		if (!target || !store.get(hasInstancesAtom)) return;
		closeSheet();
		openInTabs(await resolveNotificationPath(runtime, target));
	});
	useEffect(() => dependencies.notifier.watchTaps((data) => openTarget(data)), [dependencies]);
}

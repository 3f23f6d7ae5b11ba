import { useEffect } from "react";
import { t } from "~/i18n";
import { showToast } from "~/primitives/toast";
import { useRuntime } from "~/runtime/app-runtime";
import { activeModeAtom, lapsedAtAtom } from "~/state/notifications";

/** Shows a toast when the subscription's expiry switches notifications from cloud mode to local mode. */
export function useLapseToast(): void {
	const { store } = useRuntime();
	useEffect(
		() =>
			store.sub(activeModeAtom, () => {
				if (store.get(lapsedAtAtom) === null) return;
				showToast({
					tone: "warning",
					title: t("pro.lapse.toastTitle"),
					message: t("pro.lapse.toastMessage"),
				});
			}),
		[store],
	);
}

import { useEffect } from "react";
import { t } from "~/i18n";
import { showToast } from "~/primitives/toast";
import { useRuntime } from "~/runtime/app-runtime";
import { activeModeAtom, lapsedAtAtom } from "~/state/notifications";

/** Tells the user, on whichever screen, when a lapse ends cloud mode. */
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

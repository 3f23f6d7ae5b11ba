import { useEffect, useEffectEvent } from "react";
import { useSheet } from "~/primitives/sheet/sheet-state";

/**
 * Closes the calling component's sheet once `isDone` is true. Closing it after an `await` instead could
 * close another sheet, which the user has opened in the meantime.
 */
export function useCloseSheetWhen(isDone: boolean): void {
	const closeSheet = useEffectEvent(useSheet().closeSheet);
	useEffect(() => {
		if (isDone) closeSheet();
	}, [isDone]);
}

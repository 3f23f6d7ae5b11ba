import { useIsFocused } from "expo-router";
import { useDeferredValue, useState } from "react";
import { CanLoadImagesContext } from "~/queries/images";
import { LibraryPage } from "./index";

/** The dashboard preloads this tab. Until the user opens it, it has no posters and only the visible rows. */
export function LibraryTab() {
	const isFocused = useIsFocused();
	const [wasOpened, setWasOpened] = useState(isFocused);
	if (isFocused && !wasOpened) setWasOpened(true);
	const isPreloaded = !useDeferredValue(wasOpened);
	return (
		<CanLoadImagesContext value={!isPreloaded}>
			<LibraryPage isPreloaded={isPreloaded} />
		</CanLoadImagesContext>
	);
}

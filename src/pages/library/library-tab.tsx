import { useIsFocused } from "expo-router";
import { useDeferredValue, useState } from "react";
import { CanLoadImagesContext } from "~/queries/images";
import { LibraryPage } from "./index";

/** The dashboard preloads this tab. It downloads no poster until the user has opened it. */
export function LibraryTab() {
	const isFocused = useIsFocused();
	const [wasOpened, setWasOpened] = useState(isFocused);
	if (isFocused && !wasOpened) setWasOpened(true);
	return (
		<CanLoadImagesContext value={useDeferredValue(wasOpened)}>
			<LibraryPage />
		</CanLoadImagesContext>
	);
}

import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { goBack } from "~/components/screen/screen-header";

/** Goes back when the user returns to the screen of an instance that was deleted from a screen above it. */
export function useCloseAfterDeletion(instanceExists: boolean): { isClosing: boolean } {
	const [existedOnOpening] = useState(instanceExists);
	const isClosing = existedOnOpening && !instanceExists;
	const isFocused = useIsFocused();
	useEffect(() => {
		if (isClosing && isFocused) goBack();
	}, [isClosing, isFocused]);
	return { isClosing };
}

import { useEffect, useRef } from "react";

/**
 * Returns a function that tells whether the component is still mounted. A sheet checks it after an
 * `await`, because `closeSheet` would otherwise close a sheet that the user has opened since.
 */
export function useIsMounted(): () => boolean {
	const isMountedRef = useRef(true);
	useEffect(() => {
		isMountedRef.current = true;
		return () => {
			isMountedRef.current = false;
		};
	}, []);
	return () => isMountedRef.current;
}

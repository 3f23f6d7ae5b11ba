import { type Ref, useLayoutEffect, useRef } from "react";
import type { View, ViewProps } from "react-native";
import { PlainView } from "~/primitives/plain-view";

type ListCellProps = ViewProps & { ref?: Ref<View>; index?: number };

/**
 * A layout event can arrive after its cell was removed or recycled, and FlashList 2.0 throws when the
 * event's index is past the end of the list. This cell passes events only to its current handler.
 */
export function ListCell({ onLayout, index: _index, ...props }: ListCellProps) {
	const handlerRef = useRef(onLayout);
	useLayoutEffect(() => {
		handlerRef.current = onLayout;
		return () => {
			handlerRef.current = undefined;
		};
	}, [onLayout]);
	return <PlainView {...props} onLayout={(event) => handlerRef.current?.(event)} />;
}

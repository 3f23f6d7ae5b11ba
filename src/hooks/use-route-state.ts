import { useRoute } from "expo-router";
import { type Dispatch, type SetStateAction, useEffect, useState } from "react";

/** The values of the mounted hooks. The navigator replaces a route object when its parameters change. */
const valuesByRoute = new WeakMap<object, Map<string, unknown>>();

/**
 * `useState` for a list that can stand beside its detail. Such a list is mounted again when it moves
 * between the stack and its pane, and the new instance starts with the value of the one it replaces.
 * `name` must be unique within the route.
 */
export function useRouteState<Value>(
	name: string,
	initialValue: Value,
): [Value, Dispatch<SetStateAction<Value>>] {
	const route = useRoute();
	const [value, setValue] = useState(() => {
		const values = valuesByRoute.get(route);
		return values?.has(name) ? (values.get(name) as Value) : initialValue;
	});
	useEffect(() => {
		const values = valuesByRoute.get(route) ?? new Map<string, unknown>();
		valuesByRoute.set(route, values.set(name, value));
		return () => {
			values.delete(name);
		};
	}, [route, name, value]);
	return [value, setValue];
}

import { useRoute } from "expo-router";
import { type Dispatch, type SetStateAction, useCallback, useEffect, useState } from "react";

type MountedState<Value> = { value: Value; setValue: Dispatch<SetStateAction<Value>> };

/** The states of the mounted hooks. The navigator replaces a route object when its parameters change. */
const statesByRoute = new WeakMap<object, Map<string, unknown>>();

function findMountedState<Value>(route: object, name: string): MountedState<Value> | undefined {
	return statesByRoute.get(route)?.get(name) as MountedState<Value> | undefined;
}

/**
 * `useState` for a list that can stand beside its detail. Such a list is mounted again when it moves
 * between the stack and its pane, and the new instance starts with the value of the one it replaces.
 * The setter of the replaced instance, which an open sheet can still hold, updates the new one.
 * `name` must be unique within the route.
 */
export function useRouteState<Value>(
	name: string,
	initialValue: Value,
): [Value, Dispatch<SetStateAction<Value>>] {
	const route = useRoute();
	const [value, setValue] = useState(() => {
		const state = findMountedState<Value>(route, name);
		return state ? state.value : initialValue;
	});
	useEffect(() => {
		const states = statesByRoute.get(route) ?? new Map<string, unknown>();
		statesByRoute.set(route, states.set(name, { value, setValue }));
		return () => {
			states.delete(name);
		};
	}, [route, name, value]);
	const setMountedValue = useCallback(
		(action: SetStateAction<Value>) => {
			const state = findMountedState<Value>(route, name);
			if (state) state.setValue(action);
			else setValue(action);
		},
		[route, name],
	);
	return [value, setMountedValue];
}

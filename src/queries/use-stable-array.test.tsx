import { renderHook } from "@testing-library/react-native";
import { useStableArray } from "./use-stable-array";

test("keeps the array while its elements keep their identity", () => {
	const initialProps = [{ id: 1 }];
	const { result, rerender } = renderHook(useStableArray<object>, { initialProps });
	rerender([...initialProps]);
	expect(result.current).toBe(initialProps);
});

test("returns the new array when an element is replaced by an equal one", () => {
	const { result, rerender } = renderHook(useStableArray<object>, { initialProps: [{ id: 1 }] });
	const replacement = [{ id: 1 }];
	rerender(replacement);
	expect(result.current).toBe(replacement);
});

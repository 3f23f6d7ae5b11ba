import { replaceEqualDeep } from "@tanstack/react-query";
import { type FunctionComponent, memo, type NamedExoticComponent } from "react";

/** For a component whose small props are built again by every poll: it renders only when their values differ. */
export function memoizeByValue<Props extends object>(
	component: FunctionComponent<Props>,
): NamedExoticComponent<Props> {
	return memo(component, (previous, next) => replaceEqualDeep(previous, next) === previous);
}

import { isHiddenFromAccessibility, screen, waitFor } from "@testing-library/react-native";

type ContainerRole = "dialog" | "status" | "toolbar";

/** The only visible view with `role`. `getByRole` skips it, because a container is not `accessible`. */
export function getContainer(role: ContainerRole) {
	const containers = screen
		.UNSAFE_queryAllByProps({ role })
		.filter((element) => typeof element.type === "string" && !isHiddenFromAccessibility(element));
	const [container] = containers;
	if (!container || containers.length > 1) {
		throw new Error(`Expected one visible view with role=${role}, found ${containers.length}`);
	}
	return container;
}

export function waitForSheetText(text: RegExp): Promise<void> {
	return waitFor(() => expect(getContainer("dialog")).toHaveTextContent(text));
}

import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ScreenScroll } from "~/components/screen/screen-scroll";

const GAP = 8;

type DeferredScrollProps = {
	children: ReactNode;
	/** Follows `children`. While they fill the window, it is not mounted, and reads nothing, until the first scroll. */
	deferredContent: ReactNode;
};

export function DeferredScroll({ children, deferredContent }: DeferredScrollProps) {
	const windowHeight = useWindowDimensions().height;
	const [childrenHeight, setChildrenHeight] = useState(Number.POSITIVE_INFINITY);
	const [hasScrolled, setHasScrolled] = useState(false);
	return (
		<ScreenScroll gap={GAP} onScroll={() => setHasScrolled(true)}>
			<View
				onLayout={({ nativeEvent }) => setChildrenHeight(nativeEvent.layout.height)}
				style={styles.children}
			>
				{children}
			</View>
			{(hasScrolled || childrenHeight < windowHeight) && deferredContent}
		</ScreenScroll>
	);
}

const styles = StyleSheet.create({ children: { gap: GAP } });

import { useEffect } from "react";
import { ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { StyleSheet } from "react-native-unistyles";
import { useDismissKey } from "~/primitives/use-dismiss-key";
import type { FrameProps } from "./frame-props";
import { Scrim } from "./scrim";

export function DialogFrame({ isClosing, onClosed, children }: FrameProps) {
	useDismissKey(onClosed);
	useEffect(() => {
		if (isClosing) onClosed();
	}, [isClosing, onClosed]);
	return (
		<View style={styles.overlay}>
			<KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
				<View style={styles.center}>
					<Scrim onPress={onClosed} />
					<View style={styles.dialog}>
						<ScrollView keyboardShouldPersistTaps="handled" style={styles.scroller}>
							<View style={styles.content}>{children}</View>
						</ScrollView>
					</View>
				</View>
			</KeyboardAvoidingView>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	overlay: { position: "absolute", inset: 0 },
	center: { flex: 1, alignItems: "center", justifyContent: "center" },
	dialog: {
		width: 480,
		maxWidth: "92%",
		maxHeight: "86%",
		overflow: "hidden",
		borderRadius: 24,
		backgroundColor: theme.colors.elevated,
	},
	// On a phone or a tablet, a scroll view otherwise grows to the dialog's `maxHeight`.
	scroller: { flexGrow: 0 },
	content: { padding: 24 },
}));

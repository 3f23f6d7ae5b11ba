import { useAtom } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useIsWide } from "~/hooks/use-is-wide";
import { BottomSheetFrame } from "./bottom-sheet-frame";
import { DialogFrame } from "./dialog-frame";
import { openSheetAtom } from "./sheet-state";

/** Shows the open sheet above `children`: from the bottom on a phone, as a dialog on a wide screen. */
export function SheetHost({ children }: { children: ReactNode }) {
	const [sheet, setSheet] = useAtom(openSheetAtom);
	const Frame = useIsWide() ? DialogFrame : BottomSheetFrame;
	return (
		<>
			{/* A collapsable view exists natively only while it is hidden, so each sheet would reattach every screen. */}
			<View
				collapsable={false}
				aria-hidden={sheet !== null && !sheet.isClosing}
				style={styles.content}
			>
				{children}
			</View>
			{sheet && (
				<Frame
					key={sheet.id}
					isClosing={sheet.isClosing}
					onClosed={() => setSheet((current) => (current?.id === sheet.id ? null : current))}
				>
					{sheet.content}
				</Frame>
			)}
		</>
	);
}

const styles = StyleSheet.create({ content: { flex: 1 } });

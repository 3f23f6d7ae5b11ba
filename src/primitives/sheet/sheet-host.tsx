import { useAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useIsWide } from "~/primitives/use-is-wide";
import { BottomSheetFrame } from "./bottom-sheet-frame";
import { DialogFrame } from "./dialog-frame";
import type { FrameProps } from "./frame-props";
import { openSheetAtom } from "./sheet-state";

/** Keeps the frame that suits the width at mount, because replacing it would discard the content's state. */
function SheetFrame(props: FrameProps) {
	const [isDialog] = useState(useIsWide());
	return isDialog ? <DialogFrame {...props} /> : <BottomSheetFrame {...props} />;
}

/** Shows the open sheet above `children`: from the bottom on a phone, as a dialog on a wide screen. */
export function SheetHost({ children }: { children: ReactNode }) {
	const [sheet, setSheet] = useAtom(openSheetAtom);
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
				<SheetFrame
					key={sheet.id}
					isClosing={sheet.isClosing}
					onClosed={() => setSheet((current) => (current?.id === sheet.id ? null : current))}
				>
					{sheet.content}
				</SheetFrame>
			)}
		</>
	);
}

const styles = StyleSheet.create({ content: { flex: 1 } });

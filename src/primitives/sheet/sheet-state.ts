import { atom, useSetAtom } from "jotai";
import { createContext, type ReactElement } from "react";
import { Keyboard } from "react-native";

type OpenSheet = { id: number; content: ReactElement; isClosing: boolean };

export const openSheetAtom = atom<OpenSheet | null>(null);

export const IsInBottomSheetContext = createContext(false);

type SheetControls = {
	/** Shows `content` in place of any open sheet. It is rendered outside the screen that opened it. */
	openSheet(content: ReactElement): void;
	closeSheet(): void;
};

export function useSheet(): SheetControls {
	const setSheet = useSetAtom(openSheetAtom);
	return {
		openSheet: (content) => {
			Keyboard.dismiss();
			setSheet((previous) => ({ id: (previous?.id ?? 0) + 1, content, isClosing: false }));
		},
		closeSheet: () => setSheet((sheet) => sheet && { ...sheet, isClosing: true }),
	};
}

import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Provider } from "jotai";
import { useState } from "react";
import { BackHandler, Dimensions } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { pressButton } from "../../../dev/testing/user-actions";
import { Button } from "../button";
import { TextField } from "../text-field";
import { Sheet } from "./sheet";
import { SheetHost } from "./sheet-host";
import { useSheet } from "./sheet-state";

const PHONE_WIDTH = 390;
const TABLET_WIDTH = 1180;
const SAFE_AREA_METRICS = {
	frame: { x: 0, y: 0, width: PHONE_WIDTH, height: 844 },
	insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

function NameSheet() {
	const [name, setName] = useState("");
	return (
		<Sheet title="Rename">
			<TextField label="Name" value={name} onChangeText={setName} />
		</Sheet>
	);
}

function OpenButton() {
	const { openSheet } = useSheet();
	return <Button label="Open" onPress={() => openSheet(<NameSheet />)} />;
}

function setWindowWidth(width: number): void {
	act(() => Dimensions.set({ window: { ...Dimensions.get("window"), width } }));
}

async function openSheetAtWidth(width: number): Promise<void> {
	setWindowWidth(width);
	render(
		<Provider>
			<SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
				<SheetHost>
					<OpenButton />
				</SheetHost>
			</SafeAreaProvider>
		</Provider>,
	);
	await pressButton("Open");
}

afterEach(() => jest.restoreAllMocks());

test.each([
	[PHONE_WIDTH, TABLET_WIDTH],
	[TABLET_WIDTH, PHONE_WIDTH],
])("keeps typed text when the window's width changes from %d to %d", async (width, nextWidth) => {
	await openSheetAtWidth(width);
	fireEvent.changeText(screen.getByLabelText("Name"), "Cabin");
	setWindowWidth(nextWidth);
	expect(screen.getByLabelText("Name")).toHaveDisplayValue("Cabin");
});

test.each([PHONE_WIDTH, TABLET_WIDTH])(
	"closes on Android's back button at a width of %d",
	async (width) => {
		const addEventListener = jest.spyOn(BackHandler, "addEventListener");
		await openSheetAtWidth(width);
		const handleBack = addEventListener.mock.lastCall?.[1] as () => void;
		act(() => void handleBack());
		expect(screen.queryByLabelText("Name")).not.toBeOnTheScreen();
	},
);

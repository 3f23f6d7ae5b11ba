import { act, fireEvent, screen } from "@testing-library/react-native";
import { CameraView, useCameraPermissions } from "expo-camera";
import { splitIntoParts } from "~/models/instances/transfer-text";
import { createTransfer } from "~/queries/instances/transfer";
import { prepareDevice, renderApp } from "../../../dev/testing/render-app";
import { pressButton } from "../../../dev/testing/user-actions";

jest.mock("expo-camera", () => ({
	CameraView: jest.fn(() => null),
	useCameraPermissions: jest.fn(),
}));

const requestPermission = jest.fn();

function setPermission(permission: { granted: boolean; canAskAgain?: boolean }): void {
	jest
		.mocked(useCameraPermissions)
		.mockReturnValue([permission as never, requestPermission, jest.fn()]);
}

test("copies the services whose QR codes the camera reads", async () => {
	const sender = await prepareDevice({
		fakes: ["sonarr", "radarr", "seerr", "qbittorrent", "bazarr"],
	});
	const { text, code } = await createTransfer(sender.runtime);
	setPermission({ granted: true });
	await renderApp("/");
	await pressButton("Copy from another device");
	await screen.findByText("Scan the other device");

	const [camera] = jest.mocked(CameraView).mock.lastCall ?? [];
	for (const data of splitIntoParts(text)) act(() => camera?.onBarcodeScanned?.({ data } as never));
	fireEvent.changeText(await screen.findByLabelText("One-time code"), code);
	await pressButton("Continue");
	await pressButton("Copy 5 services");

	expect(await screen.findByRole("button", { name: /^qBittorrent, Online/ })).toBeOnTheScreen();
});

test("asks for the camera only after a tap", async () => {
	setPermission({ granted: false, canAskAgain: true });
	await renderApp("/receive-setup");
	await pressButton("Use the camera");
	expect(requestPermission).toHaveBeenCalledTimes(1);
});

test("offers Settings and the text field when the camera is blocked", async () => {
	setPermission({ granted: false, canAskAgain: false });
	await renderApp("/receive-setup");
	expect(await screen.findByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
	expect(screen.getByLabelText("Encrypted text")).toBeOnTheScreen();
});

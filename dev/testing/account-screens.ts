import { randomUUID } from "node:crypto";
import { screen, waitFor } from "@testing-library/react-native";
import type { Backend } from "../backend/backend";
import { requireInNode } from "./node-realm";
import { stack } from "./render-app";
import { fillField, pressButton, pressControl } from "./user-actions";

const BACKEND_START_TIMEOUT_MS = 120_000;

/** Starts the real server for the current screen test file. Its database is shared by the file's tests. */
export function setUpBackend(): { readonly backend: Backend } {
	let backend: Backend;
	beforeAll(async () => {
		const { startBackend } = requireInNode("../backend/backend.ts");
		backend = await startBackend({ publicUrl: `${stack.url}/backend`, proxy: stack.proxy });
	}, BACKEND_START_TIMEOUT_MS);
	beforeEach(() => {
		backend.mail.reset();
		backend.push.reset();
		backend.store.reset();
	});
	afterAll(() => backend.stop());
	return {
		get backend() {
			return backend;
		},
	};
}

/** Signs in on the open Account screen and returns the address. The default address is a new one. */
export async function signInByMail(
	backend: Backend,
	email = `${randomUUID().slice(0, 8)}@example.com`,
): Promise<string> {
	await fillField("Email address", email);
	await pressButton("Email me a code");
	await fillField("Sign-in code", await backend.mail.waitForCode(email));
	await screen.findByText("Signed-in devices");
	return email;
}

export async function selectCloudPush(): Promise<void> {
	await pressControl("radio", "Cloud push (Pro)");
	await waitFor(() => expect(screen.getByLabelText("Cloud push (Pro)")).toBeChecked());
}

/** Starts on the Account screen and ends on the Notifications screen. */
export async function subscribeToCloudPush(): Promise<void> {
	await pressButton("Subscribe");
	await screen.findByText(/^Renews on/);
	await pressButton("Cloud push");
	await selectCloudPush();
}

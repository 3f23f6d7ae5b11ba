import { fireEvent, screen } from "@testing-library/react-native";
import { createFetchTransport } from "~/platform/transport/fetch-transport";
import { accountAtom } from "~/state/account";
import { FakeBilling } from "../../../dev/fakeBilling";
import { renderApp } from "../../../dev/testing/render-app";
import { pressButton } from "../../../dev/testing/user-actions";

const ACCOUNT = {
	uid: "3f2b8c1e-5a47-4d09-9c11-7e6a0b2d4f58",
	email: "sam@example.com",
	isPro: false,
	proExpiresAt: null,
	createdAt: "2027-01-05T12:00:00Z",
	subscription: null,
};

/** Answers each "METHOD /path" with its JSON, and fails any other request as a network error. */
function createStubTransport(responses: Record<string, [status: number, body: unknown]> = {}) {
	const send = jest.fn(async (url, { method = "GET" } = {}) => {
		const response = responses[`${method} ${String(url).replace(/^.*\/backend/, "")}`];
		if (!response) throw new TypeError("Network request failed");
		return new Response(JSON.stringify(response[1]), { status: response[0] });
	});
	return { send, transport: createFetchTransport(send as typeof fetch, false) };
}

afterEach(() => jest.restoreAllMocks());

async function requestCode() {
	fireEvent.changeText(await screen.findByLabelText("Email address"), " Sam@Example.com ");
	await pressButton("Email me a code");
}

test("says so in a build without an account server", async () => {
	await renderApp("/account", { overrides: { backend: { url: null } } });

	expect(await screen.findByText("No accounts in this version")).toBeOnTheScreen();
});

test("keeps the typed address when the server is unreachable", async () => {
	await renderApp("/account", { overrides: { transport: createStubTransport().transport } });

	await requestCode();

	expect(await screen.findByText("Account unavailable")).toBeOnTheScreen();
	expect(screen.getByLabelText("Email address")).toHaveDisplayValue(" Sam@Example.com ");
});

test("signs in as soon as a code is pasted", async () => {
	const { send, transport } = createStubTransport({
		"POST /auth/code": [202, {}],
		"POST /auth/verify": [200, { token: "token", account: ACCOUNT }],
		"GET /account/sessions": [200, []],
	});
	const { runtime } = await renderApp("/account", { overrides: { transport } });
	await requestCode();

	fireEvent.changeText(await screen.findByLabelText("Sign-in code"), "123 456");

	await screen.findByText("Signed-in devices");
	expect(runtime.store.get(accountAtom)).toEqual(ACCOUNT);
	expect(JSON.parse(send.mock.calls[1]?.[1].body)).toMatchObject({
		email: "sam@example.com",
		code: "123456",
	});
});

test("offers a new code only after the countdown", async () => {
	const { transport } = createStubTransport({ "POST /auth/code": [202, {}] });
	await renderApp("/account", { overrides: { transport } });
	await requestCode();
	await screen.findByText(/You can ask for a new code in/);
	expect(screen.queryByRole("button", { name: "Send a new code" })).toBeNull();

	jest.spyOn(Date, "now").mockReturnValue(Date.now() + 30_000);

	expect(await screen.findByRole("button", { name: "Send a new code" })).toBeEnabled();
});

test("offers no second purchase after a payment that is not confirmed", async () => {
	const { transport } = createStubTransport({
		"POST /auth/code": [202, {}],
		"POST /auth/verify": [200, { token: "token", account: ACCOUNT }],
		"GET /account": [200, ACCOUNT],
		"GET /account/sessions": [200, []],
	});
	const { send: sendToStore } = createStubTransport({
		"GET /product": [200, { displayPrice: "$1.99", period: "P1M" }],
		"POST /purchase": [200, { store: "apple", receipt: "receipt" }],
	});
	const billing = new FakeBilling("", sendToStore as typeof fetch);
	await renderApp("/account", { overrides: { transport, billing } });
	await requestCode();
	fireEvent.changeText(await screen.findByLabelText("Sign-in code"), "123456");
	await screen.findByText("$1.99");

	await pressButton("Subscribe");

	expect(await screen.findByRole("button", { name: "Confirm now" })).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: "Subscribe" })).toBeNull();
});

import { buildReport } from "~/privacy/diagnostics/report";
import { getSessionsQuery, requestSignInCode } from "~/queries/account/account";
import {
	deleteAccountWrite,
	requestCodeWrite,
	revokeSessionWrite,
	sendReportWrite,
	signInWrite,
	signOutLocallyWrite,
	signOutWrite,
	subscribeWrite,
} from "~/queries/account/account-writes";
import { runWrite } from "~/queries/create-write";
import type { WriteReport } from "~/queries/write-report";
import { accountAtom } from "~/state/account";
import { runPython } from "../../backend/python";
import { signInTestAccount } from "../../backend/test-account";
import {
	type DeviceWriteCase,
	observeValue,
	type PreparedWrite,
	type WriteCase,
	type WriteCaseContext,
} from "../write-case";

/** For a write whose second tap sends the same request. */
function prepareRepeatable(
	send: () => Promise<WriteReport>,
	states: Pick<PreparedWrite, "observed" | "readService" | "before" | "after">,
): PreparedWrite {
	return { ...states, send, secondTap: { send, after: states.after } };
}

/** Signs another device in, and returns a reader of how many sessions the account has besides it. */
async function watchSessionCount({ getBackend, email }: WriteCaseContext) {
	const { client } = await signInTestAccount(await getBackend(), email);
	return async () => {
		const { data } = await client.GET("/account/sessions");
		return data ? data.length - 1 : "no account";
	};
}

export const WRITE_CASES: WriteCase[] = [
	{
		write: requestCodeWrite,
		fakes: [],
		requestPattern: /^POST .*\/auth\/code/,
		prepare: async ({ runtime, getBackend, email }) => {
			const backend = await getBackend();
			return prepareRepeatable(() => runWrite(runtime, requestCodeWrite, { email }), {
				readService: () => backend.mail.mails.some(({ to }) => to === email),
				before: false,
				after: true,
			});
		},
	},
	{
		write: signInWrite,
		fakes: [],
		requestPattern: /^POST .*\/auth\/verify/,
		async prepare(context) {
			const { runtime, getBackend, email } = context;
			const backend = await getBackend();
			const readService = await watchSessionCount(context);
			await requestSignInCode(runtime, email);
			const code = await backend.mail.waitForCode(email);
			const send = () => runWrite(runtime, signInWrite, { email, code });
			return prepareRepeatable(send, { readService, before: 0, after: 1 });
		},
	},
	{
		write: signOutWrite,
		fakes: [],
		isSignedIn: true,
		requestPattern: /^POST .*\/auth\/sign-out/,
		prepare: async (context) =>
			prepareRepeatable(() => runWrite(context.runtime, signOutWrite, undefined), {
				readService: await watchSessionCount(context),
				before: 1,
				after: 0,
			}),
	},
	{
		write: deleteAccountWrite,
		fakes: [],
		isSignedIn: true,
		requestPattern: /^DELETE .*\/account /,
		prepare: async (context) =>
			prepareRepeatable(
				() => runWrite(context.runtime, deleteAccountWrite, { webhookInstanceIds: [] }),
				{
					readService: await watchSessionCount(context),
					before: 1,
					after: "no account",
				},
			),
	},
	{
		write: revokeSessionWrite,
		fakes: [],
		isSignedIn: true,
		requestPattern: /^DELETE .*\/account\/sessions/,
		async prepare({ runtime, getBackend, email }) {
			const backend = await getBackend();
			await signInTestAccount(backend, email);
			const sessions = await runtime.queryClient.fetchQuery(getSessionsQuery(runtime));
			const input = { sessionId: sessions[1]?.id ?? "", name: "Test device" };
			return prepareRepeatable(() => runWrite(runtime, revokeSessionWrite, input), {
				observed: observeValue(getSessionsQuery, (list) => list.length),
				before: 2,
				after: 1,
			});
		},
	},
	{
		write: subscribeWrite,
		fakes: [],
		isSignedIn: true,
		requestPattern: /^POST .*\/billing\/receipts/,
		async prepare({ runtime, dependencies, getBackend, email }) {
			const backend = await getBackend();
			const { uid, client } = await signInTestAccount(backend, email);
			await dependencies.billing.purchaseProduct(uid);
			return prepareRepeatable(() => runWrite(runtime, subscribeWrite, "restore"), {
				readService: async () => (await client.GET("/account")).data?.isPro,
				before: false,
				after: true,
			});
		},
	},
	{
		write: sendReportWrite,
		fakes: [],
		requestPattern: /^POST .*\/diagnostics/,
		async prepare({ runtime, dependencies, getBackend, email }) {
			const backend = await getBackend();
			const errorName = `Error${email.slice(0, 8)}`;
			const crashes = [{ errorName, screen: "unknown", frames: [] }];
			const report = buildReport({ crashes, errors: [], timings: [] }, dependencies.device);
			const command = ["-m", "cuestack", "summarize-diagnostics"];
			return prepareRepeatable(() => runWrite(runtime, sendReportWrite, report), {
				readService: async () =>
					(await runPython(backend.python, command, backend.environment)).includes(errorName),
				before: false,
				after: true,
			});
		},
	},
];

export const DEVICE_WRITE_CASES: DeviceWriteCase[] = [
	{
		write: signOutLocallyWrite,
		fakes: [],
		isSignedIn: true,
		prepare: async ({ runtime }) => ({
			send: () => runWrite(runtime, signOutLocallyWrite, undefined),
			readValue: ({ store }) => store.get(accountAtom) !== null,
			before: true,
			after: false,
			// `accountAtom` is cleared before the token, so a locked secure store still signs the device out.
			afterRefusal: false,
		}),
	},
];

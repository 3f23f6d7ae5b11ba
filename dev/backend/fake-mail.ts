import { EventEmitter, once } from "node:events";
import { Hono } from "hono";
import { html } from "hono/html";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { LOOPBACK_ADDRESS } from "../fake-servers/listen";
import { type LoopbackServer, listenOnLoopback, serveOnLoopback } from "./loopback-server";

const MAIL_TIMEOUT_MS = 15_000;
const INBOX_PAGE_SIZE = 10;

type ReceivedMail = {
	to: string;
	subject: string;
	text: string;
	html: string;
	/** The sign-in code in the subject. */
	code: string;
	receivedAt: Date;
};

/** An SMTP server that keeps mail in memory, and a web inbox at `url`. Emits "mail". */
export class FakeMail extends EventEmitter<{ mail: [ReceivedMail] }> {
	url = "";
	readonly mails: ReceivedMail[] = [];
	/** While true, the server refuses connections with a temporary error. */
	isUnavailable = false;
	/** The environment variables that point the server here. */
	serverSettings: Record<string, string> = {};
	private readonly readMails = new WeakSet<ReceivedMail>();
	private servers: LoopbackServer[] = [];

	static async start(): Promise<FakeMail> {
		const mail = new FakeMail();
		const smtp = await listenOnLoopback(mail.createSmtpServer().server);
		const inbox = await serveOnLoopback(mail.createInboxApp());
		mail.servers = [smtp, inbox];
		mail.url = inbox.url;
		mail.serverSettings = {
			SMTP__HOST: LOOPBACK_ADDRESS,
			SMTP__PORT: String(smtp.port),
			SMTP__SECURITY: "none",
			SMTP__SENDER: "Cuestack <no-reply@cuestack.example>",
		};
		return mail;
	}

	/**
	 * Resolves with the code of the newest mail to `address`, waiting for another mail if an earlier
	 * call returned that one. The code is valid once the server has answered the request for it.
	 */
	async waitForCode(address: string): Promise<string> {
		const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
		const recipient = address.trim().toLowerCase();
		for (;;) {
			const mail = this.mails.findLast(({ to }) => to === recipient);
			if (mail && !this.readMails.has(mail)) {
				this.readMails.add(mail);
				return mail.code;
			}
			await once(this, "mail", { signal }).catch(() => {
				throw new Error(`No mail to ${recipient} arrived within ${MAIL_TIMEOUT_MS} ms`);
			});
		}
	}

	reset(): void {
		this.mails.length = 0;
		this.isUnavailable = false;
	}

	async stop(): Promise<void> {
		await Promise.all(this.servers.map((server) => server.stop()));
	}

	private createSmtpServer(): SMTPServer {
		const server = new SMTPServer({
			disabledCommands: ["AUTH", "STARTTLS"],
			disableReverseLookup: true,
			onConnect: (_session, callback) =>
				callback(
					this.isUnavailable
						? Object.assign(new Error("Service not available"), { responseCode: 421 })
						: null,
				),
			onData: (stream, session, callback) => {
				simpleParser(stream).then(({ subject = "", text = "", html }) => {
					const to = session.envelope.rcptTo[0]?.address ?? "";
					const code = /\d{6}/.exec(subject)?.[0] ?? "";
					const mail = { to, subject, text, html: html || "", code, receivedAt: new Date() };
					this.mails.push(mail);
					callback();
					this.emit("mail", mail);
				}, callback);
			},
		});
		return server.on("error", (error) => console.warn(`Fake mail server: ${error.message}`));
	}

	private createInboxApp(): Hono {
		return new Hono().get("/", (context) =>
			context.html(renderInbox(this.mails.slice(-INBOX_PAGE_SIZE).reverse())),
		);
	}
}

function renderInbox(mails: ReceivedMail[]): ReturnType<typeof html> {
	const articles = mails.map(
		(mail) => html`<article>
			<h2>${mail.subject}</h2>
			<p>To ${mail.to} at ${mail.receivedAt.toLocaleTimeString()}</p>
			<iframe title="Mail" sandbox srcdoc="${mail.html}"></iframe>
		</article>`,
	);
	return html`<!doctype html>
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<meta name="color-scheme" content="light dark" />
		<title>Development inbox</title>
		<style>
			body { max-width: 36rem; margin: 2rem auto; padding: 0 1rem; font-family: system-ui; }
			h2 { margin: 2rem 0 0; font-size: 1.1rem; }
			iframe { width: 100%; height: 30rem; border: 1px solid #8884; border-radius: 16px; }
		</style>
		<h1>Development inbox</h1>
		${mails.length > 0 ? articles : html`<p>No mail yet. Request a code in the app, then reload.</p>`}`;
}

import asyncio
import re
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP


class MailServer:
    """An SMTP server on loopback that records what it receives."""

    def __init__(self):
        self.port = 0
        self.reset()

    def reset(self):
        self.messages = []
        self.recipient_reply = "250 OK"

    async def start(self):
        self.server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost", enable_SMTPUTF8=True), "127.0.0.1", self.port
        )
        self.port = self.server.sockets[0].getsockname()[1]

    def stop(self):
        self.server.close()

    def get_last_code(self):
        return re.search(r"\d{6}", self.messages[-1]["Subject"]).group()

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

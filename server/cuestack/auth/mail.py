import asyncio
import logging
from datetime import UTC, datetime, timedelta
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid, parseaddr

import aiosmtplib
from aiosmtplib import SMTPRecipientRefused, SMTPRecipientsRefused, SMTPResponseException
from email_validator import validate_email

from cuestack.config import Settings
from cuestack.errors import ApiError, ErrorCode
from cuestack.templating import render_template

logger = logging.getLogger(__name__)

# Below the app's 10 s timeout, so that the app receives the specific error.
SMTP_TIMEOUT_SECONDS = 8
# Syntax error, no such mailbox, user not local, mailbox name not allowed.
REJECTED_ADDRESS_REPLY_CODES = {501, 550, 551, 553}


def build_code_mail(settings: Settings, email: str, code: str, lifetime: timedelta) -> EmailMessage:
    recipient = validate_email(email, check_deliverability=False)
    sender_domain = parseaddr(settings.smtp.sender)[1].rpartition("@")[2]
    context = {"code": code, "minutes": lifetime // timedelta(minutes=1), "settings": settings}

    message = EmailMessage()
    message["From"] = settings.smtp.sender
    # The ASCII (IDNA) form of an international domain is accepted by servers without SMTPUTF8.
    message["To"] = recipient.ascii_email or email
    message["Subject"] = f"{code} is your Cuestack code"
    message["Date"] = format_datetime(datetime.now(UTC))
    message["Message-ID"] = make_msgid(domain=sender_domain)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(render_template("code-mail.txt", **context))
    message.add_alternative(render_template("code-mail.html", **context), subtype="html")
    return message


async def send_code_mail(settings: Settings, email: str, code: str, lifetime: timedelta) -> None:
    smtp = settings.smtp
    try:
        async with asyncio.timeout(SMTP_TIMEOUT_SECONDS):
            await aiosmtplib.send(
                build_code_mail(settings, email, code, lifetime),
                hostname=smtp.host,
                port=smtp.port,
                username=smtp.username,
                password=smtp.password.get_secret_value() if smtp.password else None,
                use_tls=smtp.security == "tls",
                start_tls=smtp.security == "starttls",
            )
    except (aiosmtplib.SMTPException, OSError) as error:
        cause = error.recipients[0] if isinstance(error, SMTPRecipientsRefused) else error
        # The reply's text can quote the recipient, so only its code is logged.
        reply_code = cause.code if isinstance(cause, SMTPResponseException) else "none"
        logger.error("Sending mail failed: %s, reply code %s", type(cause).__name__, reply_code)
        if is_address_rejected(cause):
            raise ApiError(
                ErrorCode.INVALID_EMAIL, "The mail server rejected this address."
            ) from error
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE, "The mail server is unavailable.") from error


def is_address_rejected(error: Exception) -> bool:
    """Status 5.7.x (relaying denied, authentication required) concerns the operator's settings."""
    return (
        isinstance(error, SMTPRecipientRefused)
        and error.code in REJECTED_ADDRESS_REPLY_CODES
        and not error.message.startswith("5.7.")
    )

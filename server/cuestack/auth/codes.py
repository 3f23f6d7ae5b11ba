import hmac
import secrets
import unicodedata
from datetime import UTC, datetime, timedelta

from email_validator import EmailNotValidError, validate_email
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cuestack.auth.mail import send_code_mail
from cuestack.auth.models import SignInCode
from cuestack.config import Settings
from cuestack.database import Database
from cuestack.errors import ApiError, ErrorCode
from cuestack.hashing import compute_hmac
from cuestack.rate_limits.service import RateLimit, enforce_rate_limit, refund_request

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
EMAIL_LIMITS = (RateLimit.CODES_PER_EMAIL_PER_HOUR, RateLimit.CODES_PER_EMAIL_PER_DAY)


def normalize_email(email: str) -> str:
    # Text copied from a page or a contact card can include invisible formatting characters.
    visible = "".join(char for char in email if unicodedata.category(char) != "Cf")
    try:
        validated = validate_email(visible.strip(), check_deliverability=False)
    except EmailNotValidError as error:
        raise ApiError(ErrorCode.INVALID_EMAIL, str(error)) from error
    return validated.normalized.lower()


def normalize_code(code: str) -> str:
    """Keep the digits of `code`, converting those of any script to ASCII."""
    digits = "".join(str(int(char)) for char in code if char.isdecimal())
    if len(digits) != CODE_LENGTH:
        raise ApiError(ErrorCode.INVALID_CODE, f"code must have {CODE_LENGTH} digits.")
    return digits


async def send_code(
    database: Database, settings: Settings, email: str, client_network: str
) -> None:
    """Mail a new code that replaces the previous one. Never reads the accounts table.

    The code is stored only once its mail is accepted, so a failure leaves the previous code valid.
    """
    async with database.begin() as db:
        await enforce_rate_limit(db, settings, RateLimit.CODES_PER_IP_PER_HOUR, client_network)
        for limit in EMAIL_LIMITS:
            await enforce_rate_limit(db, settings, limit, email)

    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    try:
        await send_code_mail(settings, email, code, CODE_LIFETIME)
    except ApiError:
        # Requests during an SMTP outage do not count towards the limits of `email`.
        async with database.begin() as db:
            for limit in EMAIL_LIMITS:
                await refund_request(db, settings, limit, email)
        raise
    async with database.begin() as db:
        await save_code(db, settings, email, code)


async def save_code(db: AsyncSession, settings: Settings, email: str, code: str) -> None:
    values = {
        "code_hmac": compute_hmac(settings, "code", email, code),
        "attempt_count": 0,
        "expires_at": datetime.now(UTC) + CODE_LIFETIME,
    }
    await db.execute(
        insert(SignInCode)
        .values(email_hmac=compute_hmac(settings, "email", email), **values)
        .on_conflict_do_update(index_elements=[SignInCode.email_hmac], set_=values)
    )


async def consume_code(
    db: AsyncSession, settings: Settings, email: str, code: str, client_network: str
) -> ApiError | None:
    """Delete the code of `email` if `code` matches it, or else return the reason of the refusal.

    The refusal is not raised, because the transaction must commit for the attempt to count. The
    row lock serializes concurrent attempts until then.
    """
    code_hmac = compute_hmac(settings, "code", email, normalize_code(code))
    await enforce_rate_limit(db, settings, RateLimit.VERIFICATIONS_PER_IP_PER_HOUR, client_network)
    stored = await db.get(SignInCode, compute_hmac(settings, "email", email), with_for_update=True)
    if stored is None or stored.expires_at <= datetime.now(UTC):
        return ApiError(ErrorCode.CODE_EXPIRED, "The code has expired or was already used.")
    if stored.attempt_count >= MAX_ATTEMPT_COUNT:
        return ApiError(ErrorCode.TOO_MANY_ATTEMPTS, f"A code allows {MAX_ATTEMPT_COUNT} attempts.")
    if not hmac.compare_digest(stored.code_hmac, code_hmac):
        stored.attempt_count += 1
        return ApiError(ErrorCode.INVALID_CODE, "The code is incorrect.")
    await db.delete(stored)
    return None


async def delete_code(db: AsyncSession, settings: Settings, email: str) -> None:
    email_hmac = compute_hmac(settings, "email", email)
    await db.execute(delete(SignInCode).where(SignInCode.email_hmac == email_hmac))

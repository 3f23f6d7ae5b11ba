from fastapi import APIRouter

from cuestack.accounts.service import describe_account, get_or_create_account
from cuestack.auth.codes import CODE_LIFETIME, consume_code, normalize_email, send_code
from cuestack.auth.schemas import CodeRequest, CodeResponse, VerifyRequest, VerifyResponse
from cuestack.auth.sessions import CurrentSession, create_session, revoke_session
from cuestack.config import SettingsDep
from cuestack.database import Database
from cuestack.rate_limits.service import ClientNetwork

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=202)
async def request_code(
    body: CodeRequest, db: Database, settings: SettingsDep, client_network: ClientNetwork
) -> CodeResponse:
    """Mails a six-digit code. The response is the same whether or not the account exists."""
    await send_code(db, settings, normalize_email(body.email), client_network)
    await db.commit()
    return CodeResponse(expires_in_seconds=int(CODE_LIFETIME.total_seconds()))


@router.post("/verify")
async def verify_code(
    body: VerifyRequest, db: Database, settings: SettingsDep, client_network: ClientNetwork
) -> VerifyResponse:
    """Exchanges a code for a session token. The first sign-in creates the account."""
    email = normalize_email(body.email)
    await consume_code(db, settings, email, body.code, client_network)
    account = await get_or_create_account(db, email)
    token = await create_session(db, settings, account.uid, body.device_name, body.platform)
    response = VerifyResponse(token=token, account=await describe_account(db, account.uid))
    await db.commit()
    return response


@router.post("/sign-out", status_code=204)
async def sign_out(db: Database, session: CurrentSession) -> None:
    await revoke_session(db, session.account_uid, session.id)
    await db.commit()

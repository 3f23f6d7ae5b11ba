from fastapi import APIRouter

from cuestack.accounts.service import build_account_response, get_or_create_account
from cuestack.auth.codes import CODE_LIFETIME, consume_code, normalize_email, send_code
from cuestack.auth.schemas import CodeRequest, CodeResponse, VerifyRequest, VerifyResponse
from cuestack.auth.sessions import CurrentSession, create_session, revoke_session
from cuestack.config import SettingsDep
from cuestack.database import DatabaseDep, Transaction
from cuestack.rate_limits.service import ClientNetwork

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=202)
async def request_code(
    body: CodeRequest, database: DatabaseDep, settings: SettingsDep, client_network: ClientNetwork
) -> CodeResponse:
    """Mails a six-digit code. The response is the same whether or not the account exists."""
    await send_code(database, settings, normalize_email(body.email), client_network)
    return CodeResponse(expires_in_seconds=int(CODE_LIFETIME.total_seconds()))


@router.post("/verify")
async def verify_code(
    body: VerifyRequest, database: DatabaseDep, settings: SettingsDep, client_network: ClientNetwork
) -> VerifyResponse:
    """Exchanges a code for a session token. The first sign-in creates the account."""
    email = normalize_email(body.email)
    async with database.begin() as db:
        refusal = await consume_code(db, settings, email, body.code, client_network)
        if refusal is None:
            account = await get_or_create_account(db, email)
            token = await create_session(db, settings, account.uid, body.device_name, body.platform)
            return VerifyResponse(
                token=token, account=await build_account_response(db, account.uid)
            )
    raise refusal


@router.post("/sign-out", status_code=204)
async def sign_out(db: Transaction, session: CurrentSession) -> None:
    await revoke_session(db, session.account_uid, session.id)

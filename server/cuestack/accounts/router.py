from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from cuestack.accounts.export import build_export
from cuestack.accounts.schemas import AccountExport, AccountResponse, SessionRecord, SessionResponse
from cuestack.accounts.service import build_account_response, erase_account, get_account
from cuestack.auth.sessions import CurrentSession, list_sessions, revoke_session
from cuestack.billing.refresh import confirm_entitlement
from cuestack.billing.stores import StoresDep
from cuestack.config import SettingsDep
from cuestack.database import DatabaseDep, Transaction

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
async def read_account(
    database: DatabaseDep, stores: StoresDep, session: CurrentSession
) -> AccountResponse:
    async with database.begin() as db:
        account = await get_account(db, session.account_uid)
    await confirm_entitlement(database, stores, account.uid, account.is_pro, account.pro_expires_at)
    async with database.begin() as db:
        return await build_account_response(db, session.account_uid)


@router.delete("", status_code=204)
async def delete_account(db: Transaction, settings: SettingsDep, session: CurrentSession) -> None:
    """Deletes every row linked to the account. A store subscription continues."""
    await erase_account(db, settings, await get_account(db, session.account_uid))


@router.get("/export")
async def export_account(
    db: Transaction, settings: SettingsDep, session: CurrentSession
) -> AccountExport:
    return await build_export(db, settings, session.account_uid)


@router.get("/sessions")
async def read_sessions(db: Transaction, session: CurrentSession) -> list[SessionResponse]:
    return [
        SessionResponse(**dict(SessionRecord.model_validate(row)), is_current=row.id == session.id)
        for row in await list_sessions(db, session.account_uid)
    ]


@router.delete("/sessions/{sessionId}", status_code=204)
async def delete_session(
    session_id: Annotated[UUID, Path(alias="sessionId")], db: Transaction, session: CurrentSession
) -> None:
    await revoke_session(db, session.account_uid, session_id)

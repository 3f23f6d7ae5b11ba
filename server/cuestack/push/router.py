from fastapi import APIRouter

from cuestack.auth.sessions import CurrentSession, lock_session
from cuestack.database import Transaction
from cuestack.push.gateway import GatewayDep
from cuestack.push.schemas import TokenRegistration

router = APIRouter(prefix="/push", tags=["push"])


@router.put("/token", status_code=204)
async def register_push_token(
    body: TokenRegistration, db: Transaction, gateway: GatewayDep, session: CurrentSession
) -> None:
    """Sets this device's token. A token belongs to one account at a time."""
    await lock_session(db, session)
    await gateway.register(db, session, body)


@router.delete("/token", status_code=204)
async def unregister_push_token(
    db: Transaction, gateway: GatewayDep, session: CurrentSession
) -> None:
    await gateway.unregister(db, session.id)

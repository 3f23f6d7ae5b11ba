from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from cuestack.database import Database
from cuestack.schemas import CamelModel

router = APIRouter(tags=["health"])


class HealthResponse(CamelModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(db: Database) -> HealthResponse:
    """Answers 503 when the database is unavailable."""
    await db.execute(select(1))
    return HealthResponse()

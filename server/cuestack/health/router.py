from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from cuestack.database import DatabaseDep
from cuestack.schemas import CamelModel

router = APIRouter(tags=["health"])


class HealthResponse(CamelModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(database: DatabaseDep) -> HealthResponse:
    """Answers 503 when the database is unavailable."""
    await database.commit_statement(select(1))
    return HealthResponse()

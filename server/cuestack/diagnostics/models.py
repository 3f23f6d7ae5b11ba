from datetime import date
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from cuestack.database import Base


class StoredReport(Base):
    """Has a random id and a date without a time, so that neither matches it to a request."""

    __tablename__ = "diagnostic_reports"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    received_on: Mapped[date] = mapped_column(index=True)
    content: Mapped[dict[str, Any]] = mapped_column(JSONB)

from datetime import date
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from cuestack.database import Base


class StoredReport(Base):
    """`id` is random and `received_on` has no time, so a report cannot be matched to a log line."""

    __tablename__ = "diagnostic_reports"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    received_on: Mapped[date] = mapped_column(index=True)
    content: Mapped[dict[str, Any]] = mapped_column(JSONB)

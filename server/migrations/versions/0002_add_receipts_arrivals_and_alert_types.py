"""Add delivery receipts, webhook arrivals, two alert types and muted instances"""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

revision = "0002"
down_revision = "0001"

# Table name, column name, type and default.
NEW_COLUMNS: list[tuple[str, str, sa.types.TypeEngine[Any], str]] = [
    ("cloud_endpoints", "attention_enabled", sa.Boolean(), "true"),
    ("cloud_endpoints", "requests_enabled", sa.Boolean(), "true"),
    ("cloud_endpoints", "preference_change_times", JSONB(), "{}"),
    ("outbox_entries", "event_hmacs", ARRAY(sa.LargeBinary()), "{}"),
    ("push_tokens", "muted_instance_ids", ARRAY(sa.Text()), "{}"),
]


def upgrade() -> None:
    for table_name, name, column_type, default in NEW_COLUMNS:
        column = sa.Column(name, column_type, server_default=default, nullable=False)
        op.add_column(table_name, column)
    migrate_preferences()

    op.create_table(
        "delivery_receipts",
        sa.Column(
            "session_id",
            sa.Uuid(),
            sa.ForeignKey("sessions.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("event_hmac", sa.LargeBinary(), primary_key=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.func.now(),
            primary_key=True,
            index=True,
        ),
        sa.Column("is_pushed", sa.Boolean(), nullable=False),
    )
    op.create_table(
        "webhook_arrivals",
        sa.Column(
            "account_uid",
            sa.Uuid(),
            sa.ForeignKey("accounts.uid", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("instance_id", sa.Text(), primary_key=True),
        sa.Column("arrived_at", sa.DateTime(timezone=True), nullable=False),
    )


def migrate_preferences() -> None:
    """Keep each account's alerts. `health_enabled` used to cover the `attention` alerts."""
    column_names = ["account_uid", "health_enabled"]
    column_names += [name for table, name, *_ in NEW_COLUMNS if table == "cloud_endpoints"]
    endpoints = sa.table("cloud_endpoints", *map(sa.column, column_names))
    accounts = sa.table("accounts", sa.column("uid"), sa.column("pro_expires_at"))
    op.execute(
        endpoints.update().values(
            attention_enabled=endpoints.c.health_enabled, requests_enabled=False
        )
    )
    # Only a subscriber can have set preferences. A change time makes further devices adopt them.
    subscriber_uids = sa.select(accounts.c.uid).where(accounts.c.pro_expires_at.is_not(None))
    now = sa.func.now()
    change_times = sa.func.jsonb_build_object("grab", now, "download", now, "health", now)
    op.execute(
        endpoints.update()
        .where(endpoints.c.account_uid.in_(subscriber_uids))
        .values(preference_change_times=change_times)
    )


def downgrade() -> None:
    op.drop_table("webhook_arrivals")
    op.drop_table("delivery_receipts")
    for table_name, name, *_ in NEW_COLUMNS:
        op.drop_column(table_name, name)

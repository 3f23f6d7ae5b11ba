"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("uid", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("is_pro", sa.Boolean(), nullable=False),
        sa.Column("pro_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("uid", name=op.f("pk_accounts")),
        sa.UniqueConstraint("email", name=op.f("uq_accounts_email")),
    )
    op.create_table(
        "diagnostic_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("received_on", sa.Date(), nullable=False),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_diagnostic_reports")),
    )
    op.create_index(
        op.f("ix_diagnostic_reports_received_on"),
        "diagnostic_reports",
        ["received_on"],
        unique=False,
    )
    op.create_table(
        "rate_limits",
        sa.Column("key_hmac", sa.LargeBinary(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hmac", name=op.f("pk_rate_limits")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email_hmac", sa.LargeBinary(), nullable=False),
        sa.Column("code_hmac", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_hmac", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "cloud_endpoints",
        sa.Column("account_uid", sa.Uuid(), nullable=False),
        sa.Column("webhook_secret", sa.Text(), nullable=False),
        sa.Column("grab_enabled", sa.Boolean(), nullable=False),
        sa.Column("download_enabled", sa.Boolean(), nullable=False),
        sa.Column("health_enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_uid"],
            ["accounts.uid"],
            name=op.f("fk_cloud_endpoints_account_uid"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_uid", name=op.f("pk_cloud_endpoints")),
        sa.UniqueConstraint("webhook_secret", name=op.f("uq_cloud_endpoints_webhook_secret")),
    )
    op.create_table(
        "deduplication_keys",
        sa.Column("account_uid", sa.Uuid(), nullable=False),
        sa.Column("key_hmac", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_uid"],
            ["accounts.uid"],
            name=op.f("fk_deduplication_keys_account_uid"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_uid", "key_hmac", name=op.f("pk_deduplication_keys")),
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_uid", sa.Uuid(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=False),
        sa.Column("platform", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "last_used_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_uid"],
            ["accounts.uid"],
            name=op.f("fk_sessions_account_uid"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_account_uid"), "sessions", ["account_uid"], unique=False)
    op.create_table(
        "subscriptions",
        sa.Column("store", sa.Text(), nullable=False),
        sa.Column("purchase_id", sa.Text(), nullable=False),
        sa.Column("account_uid", sa.Uuid(), nullable=False),
        sa.Column("is_entitled", sa.Boolean(), nullable=False),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_uid"],
            ["accounts.uid"],
            name=op.f("fk_subscriptions_account_uid"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("store", "purchase_id", name=op.f("pk_subscriptions")),
    )
    op.create_index(
        op.f("ix_subscriptions_account_uid"), "subscriptions", ["account_uid"], unique=False
    )
    op.create_index(
        op.f("ix_subscriptions_next_check_at"), "subscriptions", ["next_check_at"], unique=False
    )
    op.create_table(
        "push_tokens",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("account_uid", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("transport", sa.Text(), nullable=False),
        sa.Column("environment", sa.Text(), nullable=False),
        sa.Column(
            "registered_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_uid"],
            ["accounts.uid"],
            name=op.f("fk_push_tokens_account_uid"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["sessions.id"],
            name=op.f("fk_push_tokens_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_push_tokens")),
        sa.UniqueConstraint("token", name=op.f("uq_push_tokens_token")),
    )
    op.create_index(
        op.f("ix_push_tokens_account_uid"), "push_tokens", ["account_uid"], unique=False
    )
    op.create_table(
        "outbox_entries",
        sa.Column("notification_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("notification", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("failure_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["push_tokens.session_id"],
            name=op.f("fk_outbox_entries_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("notification_id", "session_id", name=op.f("pk_outbox_entries")),
    )
    op.create_index(
        op.f("ix_outbox_entries_next_attempt_at"),
        "outbox_entries",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_outbox_entries_session_id"), "outbox_entries", ["session_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_outbox_entries_session_id"), table_name="outbox_entries")
    op.drop_index(op.f("ix_outbox_entries_next_attempt_at"), table_name="outbox_entries")
    op.drop_table("outbox_entries")
    op.drop_index(op.f("ix_push_tokens_account_uid"), table_name="push_tokens")
    op.drop_table("push_tokens")
    op.drop_index(op.f("ix_subscriptions_next_check_at"), table_name="subscriptions")
    op.drop_index(op.f("ix_subscriptions_account_uid"), table_name="subscriptions")
    op.drop_table("subscriptions")
    op.drop_index(op.f("ix_sessions_account_uid"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_table("deduplication_keys")
    op.drop_table("cloud_endpoints")
    op.drop_table("sign_in_codes")
    op.drop_table("rate_limits")
    op.drop_index(op.f("ix_diagnostic_reports_received_on"), table_name="diagnostic_reports")
    op.drop_table("diagnostic_reports")
    op.drop_table("accounts")

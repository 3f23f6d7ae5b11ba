"""Stores a webhook with one SQL statement, which is its transaction.

Each step below is a common table expression that selects from the previous step, so a step that
produces no row stops the later ones. The statements are built once, at import.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Boolean,
    Integer,
    Interval,
    LargeBinary,
    Row,
    Text,
    Uuid,
    all_,
    bindparam,
    case,
    exists,
    func,
    lambda_stmt,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, insert

from cuestack.accounts.models import Account
from cuestack.config import Settings
from cuestack.database import Database
from cuestack.errors import ApiError, ErrorCode
from cuestack.hashing import compute_hmac
from cuestack.live.events import CHANNEL, LiveEvent, NotificationMessage
from cuestack.push.models import PushToken
from cuestack.rate_limits.service import (
    NEW_COUNTER,
    RateLimit,
    build_counter_upsert,
    check_counter,
    get_counter_parameters,
    get_max_count,
)
from cuestack.relay.events import RelayEvent, hash_event_id
from cuestack.relay.models import DeduplicationKey, DeliveryReceipt, OutboxEntry, WebhookArrival
from cuestack.relay.outbox import LEASE, LeasedEntry, read_leased_entry

LIMIT = RateLimit.WEBHOOKS_PER_ACCOUNT_PER_HOUR
# How long the first event of an `EventGroup` waits for further ones.
GROUP_DELAY = timedelta(seconds=15)

SENDER_ID = bindparam("sender_id", type_=Text)
IDENTITY_WINDOW = bindparam("identity_window", type_=Interval)

# The lock makes a concurrent account deletion wait for the new rows, and then delete them too.
account = (
    select(Account.uid)
    .where(Account.uid == bindparam("owner_uid"))
    .with_for_update(read=True, key_share=True)
    .cte("account")
)

counter = build_counter_upsert(NEW_COUNTER.select_from(account)).cte("counter")

admitted = (
    select(account.c.uid)
    .join(counter, counter.c.request_count <= bindparam("max_count", type_=Integer))
    .cte("admitted")
)

arrival = (
    insert(WebhookArrival)
    .from_select(
        ["account_uid", "instance_id", "arrived_at"],
        select(admitted.c.uid, SENDER_ID, func.now()).where(SENDER_ID != ""),
    )
    .on_conflict_do_update(
        index_elements=["account_uid", "instance_id"], set_={"arrived_at": func.now()}
    )
    .cte("arrival")
)

# Has a row only if the identity is new or has expired.
new_event = (
    insert(DeduplicationKey)
    .from_select(
        ["account_uid", "key_hmac", "expires_at"],
        select(
            admitted.c.uid,
            bindparam("identity_hmac", type_=LargeBinary),
            func.now() + IDENTITY_WINDOW,
        ),
    )
    .on_conflict_do_update(
        index_elements=["account_uid", "key_hmac"],
        set_={"expires_at": func.now() + IDENTITY_WINDOW},
        where=DeduplicationKey.expires_at <= func.now(),
    )
    .returning(DeduplicationKey.account_uid)
    .cte("new_event")
)

live_message = (
    select(func.pg_notify(CHANNEL, bindparam("live_event", type_=Text)))
    .select_from(new_event)
    .cte("live_message")
)

is_claimed_by_device = exists().where(
    DeliveryReceipt.session_id == PushToken.session_id,
    DeliveryReceipt.event_hmac == bindparam("notification_hmac"),
    DeliveryReceipt.created_at > func.now() - IDENTITY_WINDOW,
    ~DeliveryReceipt.is_pushed,
)

devices = (
    select(PushToken.session_id, PushToken.token, PushToken.transport, PushToken.environment)
    .join(new_event, new_event.c.account_uid == PushToken.account_uid)
    .where(all_(PushToken.muted_instance_ids) != SENDER_ID, ~is_claimed_by_device)
    .with_for_update(of=PushToken, read=True, key_share=True)
    .cte("devices")
)

has_backlog = exists().where(
    OutboxEntry.session_id.in_(select(devices.c.session_id)), OutboxEntry.failure_count > 0
)

# Leased entries are for the request's own attempt. The outbox job delivers the others.
lease = select((bindparam("can_attempt", type_=Boolean) & ~has_backlog).label("is_leased")).cte(
    "lease"
)

EVENT_HMACS = bindparam("hmacs", type_=ARRAY(LargeBinary))

entries = (
    insert(OutboxEntry)
    .from_select(
        ["notification_id", "session_id", "notification", "event_hmacs", "next_attempt_at"],
        select(
            bindparam("entry_id", type_=Uuid),
            devices.c.session_id,
            bindparam("content", type_=JSONB),
            EVENT_HMACS,
            func.now() + case((lease.c.is_leased, LEASE), else_=bindparam("delay", type_=Interval)),
        ).join_from(devices, lease, true()),
    )
    .on_conflict_do_update(
        index_elements=["notification_id", "session_id"],
        set_={
            "notification": OutboxEntry.notification.concat(bindparam("patch", type_=JSONB)),
            "event_hmacs": OutboxEntry.event_hmacs.concat(EVENT_HMACS),
        },
    )
    .returning(OutboxEntry.notification_id, OutboxEntry.session_id, OutboxEntry.event_hmacs)
    .cte("entries")
)

COUNT_WEBHOOK = select(counter).add_cte(arrival)

stored_event = (
    COUNT_WEBHOOK.add_columns(
        (select(func.count()).select_from(live_message).scalar_subquery() > 0).label("is_new"),
        lease.c.is_leased,
        entries.c.notification_id,
        entries.c.event_hmacs,
        devices,
    )
    .join_from(counter, lease, true())
    .outerjoin(entries.join(devices, devices.c.session_id == entries.c.session_id), true())
)

# The cache key of a lambda is its code object. That of `stored_event` is its whole expression tree,
# which SQLAlchemy would hash for each webhook.
STORE_EVENT = lambda_stmt(lambda: stored_event, enable_tracking=False)


@dataclass(frozen=True)
class StoredEvent:
    is_new: bool
    # The number of devices that have an outbox entry for the event.
    device_count: int
    leased_entries: list[LeasedEntry]


async def count_webhook(
    database: Database, settings: Settings, account_uid: UUID, instance_id: str | None
) -> None:
    """Record the arrival of a webhook that notifies no device. Raises past the rate limit."""
    parameters = get_common_parameters(settings, account_uid, instance_id)
    check_admission(settings, await database.commit_statement(COUNT_WEBHOOK, parameters))


async def store_event(
    database: Database, settings: Settings, account_uid: UUID, event: RelayEvent, can_attempt: bool
) -> StoredEvent:
    """Record the arrival, and add the event to the outbox and send it to open apps if it is new."""
    notification, group = event.notification, event.group
    content = notification.model_dump(mode="json")
    live_notification = notification
    if group:
        # A browser shows each message at once, and replaces those with the same id silently.
        live_notification = notification.model_copy(update={"id": group.id})
    message = NotificationMessage(notification=live_notification, event_ids=event.event_ids)
    parameters = {
        **get_common_parameters(settings, account_uid, notification.instance_id),
        "identity_hmac": compute_hmac(settings, "event", str(account_uid), *event.identity.values),
        "identity_window": event.identity.window,
        "live_event": LiveEvent(account_uid=account_uid, message=message).model_dump_json(),
        "notification_hmac": hash_event_id(settings, notification.id),
        "can_attempt": can_attempt and group is None,
        "entry_id": group.id if group else notification.id,
        "content": content,
        "patch": {"body": group.body, "episode_id": None} if group else content,
        "hmacs": [hash_event_id(settings, event_id) for event_id in event.event_ids],
        "delay": GROUP_DELAY if group else timedelta(0),
    }
    rows = await database.commit_statement(STORE_EVENT, parameters)
    check_admission(settings, rows)
    device_rows = [row for row in rows if row.session_id is not None]
    return StoredEvent(
        is_new=rows[0].is_new,
        device_count=len(device_rows),
        leased_entries=[
            read_leased_entry(notification, row) for row in device_rows if row.is_leased
        ],
    )


def get_common_parameters(
    settings: Settings, account_uid: UUID, instance_id: str | None
) -> dict[str, object]:
    return {
        **get_counter_parameters(settings, LIMIT, str(account_uid)),
        "max_count": get_max_count(settings, LIMIT),
        "owner_uid": account_uid,
        "sender_id": instance_id or "",
    }


def check_admission(settings: Settings, rows: Sequence[Row[*tuple[Any, ...]]]) -> None:
    if not rows:
        raise ApiError(ErrorCode.NOT_FOUND, "The account was deleted.")
    check_counter(settings, LIMIT, rows[0].request_count, rows[0].expires_at)

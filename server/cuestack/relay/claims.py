"""Decides whether a push or the app's own check notifies a device of an event."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from cuestack.config import Settings
from cuestack.relay.events import hash_event_id
from cuestack.relay.models import DeliveryReceipt, OutboxEntry
from cuestack.relay.schemas import ClaimRequest, ClaimResponse, PushReceipt


async def claim_events(
    db: AsyncSession, settings: Settings, session_id: UUID, request: ClaimRequest, is_pro: bool
) -> ClaimResponse:
    """Return the pushes that the device has had, and cancel the pushes of the other events."""
    ids_by_hmac = {hash_event_id(settings, event_id): event_id for event_id in request.event_ids}
    cancelled_hmacs = await db.scalars(
        delete(OutboxEntry)
        .where(
            OutboxEntry.session_id == session_id,
            OutboxEntry.event_hmacs.overlap(list(ids_by_hmac)),
            OutboxEntry.event_hmacs.contained_by(list(ids_by_hmac)),
        )
        .returning(OutboxEntry.event_hmacs)
    )
    cancelled_ids = [ids_by_hmac[digest] for digests in cancelled_hmacs for digest in digests]
    pushes = await db.scalars(
        select(DeliveryReceipt).where(
            DeliveryReceipt.session_id == session_id,
            DeliveryReceipt.event_hmac.in_(ids_by_hmac),
            DeliveryReceipt.created_at >= func.now() - timedelta(seconds=request.max_age_seconds),
            DeliveryReceipt.is_pushed,
        )
    )
    receipts = [
        PushReceipt(event_id=ids_by_hmac[push.event_hmac], pushed_at=push.created_at)
        for push in pushes
    ]
    # The relay sends nothing to an account without Pro, so there is no later push to prevent.
    if is_pro:
        pushed_ids = {receipt.event_id for receipt in receipts}
        db.add_all(
            DeliveryReceipt(session_id=session_id, event_hmac=event_hmac, is_pushed=False)
            for event_hmac, event_id in ids_by_hmac.items()
            if event_id not in pushed_ids
        )
    return ClaimResponse(receipts=receipts, cancelled_event_ids=cancelled_ids)

import pytest


@pytest.fixture
def run_outbox(app):
    return app.state.outbox.deliver_due_entries


@pytest.fixture
def retry_entries(run_sql, run_outbox):
    """Run the outbox job as if every delay had passed."""

    async def retry_all_entries():
        await run_sql("UPDATE outbox_entries SET next_attempt_at = now()")
        await run_outbox()

    return retry_all_entries

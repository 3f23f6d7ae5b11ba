from collections import Counter, defaultdict
from datetime import UTC, datetime, timedelta
from statistics import median

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from cuestack.diagnostics.models import StoredReport
from cuestack.diagnostics.schemas import DiagnosticReport, TimingRecord

MAX_ROW_COUNT = 20


async def summarize_reports(db: AsyncSession, day_count: int) -> str:
    """Describe the most frequent crashes and errors and the slowest operations."""
    versions: Counter[str] = Counter()
    crashes: Counter[str] = Counter()
    errors: Counter[str] = Counter()
    timings: defaultdict[str, list[TimingRecord]] = defaultdict(list)

    cutoff_date = datetime.now(UTC).date() - timedelta(days=day_count)
    query = select(StoredReport.content).where(StoredReport.received_on > cutoff_date)
    async for content in await db.stream_scalars(query):
        report = DiagnosticReport.model_validate(content)
        version = join_labels(report.platform, report.app_version)
        versions[version] += 1
        for crash in report.crashes:
            crashes[join_labels(version, crash.screen, crash.error_name, *crash.frames[:1])] += 1
        for error in report.errors:
            errors[join_labels(error.service_type, error.kind)] += error.count
        for timing in report.timings:
            timings[join_labels(timing.service_type, timing.operation)].append(timing)

    durations = Counter(
        {label: round(median(row.median_ms for row in rows)) for label, rows in timings.items()}
    )
    return "\n\n".join(
        [
            format_section(f"Reports: {versions.total()} in {day_count} days", versions),
            format_section("Crashes", crashes),
            format_section("Errors", errors),
            format_section("Median duration (ms)", durations),
        ]
    )


def join_labels(*labels: str | None) -> str:
    return " ".join(label for label in labels if label)


def format_section(heading: str, values: Counter[str]) -> str:
    rows = [f"{value:>8}  {label}" for label, value in values.most_common(MAX_ROW_COUNT)]
    return "\n".join([heading, *rows])

from datetime import UTC, datetime

from fastapi import APIRouter, UploadFile
from pydantic import ValidationError

from cuestack.config import SettingsDep
from cuestack.database import DatabaseDep
from cuestack.diagnostics.models import StoredReport
from cuestack.diagnostics.schemas import DiagnosticReport
from cuestack.errors import ApiError, ErrorCode, create_validation_error
from cuestack.rate_limits.service import ClientNetwork, RateLimit, enforce_rate_limit

MAX_REPORT_BYTES = 256 * 1024
MULTIPART_OVERHEAD_BYTES = 4 * 1024

router = APIRouter(tags=["diagnostics"])


@router.post(
    "/diagnostics", status_code=201, max_body_size=MAX_REPORT_BYTES + MULTIPART_OVERHEAD_BYTES
)
async def upload_report(
    report: UploadFile, database: DatabaseDep, settings: SettingsDep, client_network: ClientNetwork
) -> DiagnosticReport:
    """Stores `report`, a JSON file of at most 256 KB, and returns what was stored."""
    # PostgreSQL stores a transaction's id in its rows. With one transaction, that id would link the
    # report to the counter of the client's address.
    async with database.begin() as db:
        await enforce_rate_limit(db, settings, RateLimit.REPORTS_PER_IP_PER_HOUR, client_network)

    content = await report.read()
    if len(content) > MAX_REPORT_BYTES:
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, f"report exceeds {MAX_REPORT_BYTES} bytes.")
    try:
        parsed_report = DiagnosticReport.model_validate_json(content)
    except ValidationError as error:
        raise create_validation_error(error.errors()) from error

    async with database.begin() as db:
        db.add(
            StoredReport(received_on=datetime.now(UTC).date(), content=parsed_report.model_dump())
        )
    return parsed_report

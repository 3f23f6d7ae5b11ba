"""The allowlist of a report. No pattern admits a URL, an email address, a path or a sentence."""

from typing import Annotated

from pydantic import ConfigDict, Field

from cuestack.schemas import CamelModel, Platform

Identifier = Annotated[str, Field(pattern=r"^[A-Za-z][A-Za-z0-9_-]*$", max_length=64)]
FunctionName = Annotated[str, Field(pattern=r"^[A-Za-z0-9_$<>.?#]+$", max_length=128)]
Version = Annotated[str, Field(pattern=r"^[A-Za-z0-9.+-]*$", max_length=32)]
Count = Annotated[int, Field(ge=1, le=1_000_000_000)]
Milliseconds = Annotated[float, Field(ge=0, le=1_000_000_000)]


class ClosedModel(CamelModel):
    model_config = ConfigDict(extra="forbid")


class CrashRecord(ClosedModel):
    error_name: Identifier
    screen: Identifier | None = None
    frames: list[FunctionName] = Field(max_length=100)


class ErrorRecord(ClosedModel):
    kind: Identifier
    service_type: Identifier | None = None
    count: Count


class TimingRecord(ClosedModel):
    operation: Identifier
    service_type: Identifier | None = None
    count: Count
    median_ms: Milliseconds
    max_ms: Milliseconds


class DiagnosticReport(ClosedModel):
    app_version: Version
    platform: Platform
    os_version: Version
    crashes: list[CrashRecord]
    errors: list[ErrorRecord]
    timings: list[TimingRecord]

import asyncio
import json
import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from cuestack.export_openapi import OPENAPI_PATH, build_document

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", "20"))
SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


def test_the_committed_document_is_current():
    assert json.loads(OPENAPI_PATH.read_text()) == build_document(), "Run `npm run generate:api`"


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_generated_requests_cause_no_server_error(operation, server_url, subscriber):
    @hypothesis_settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(
        operation.as_strategy(GenerationMode.POSITIVE)
        | operation.as_strategy(GenerationMode.NEGATIVE)
    )
    def send_requests(case):
        if "webhookSecret" in case.path_parameters:
            case.path_parameters["webhookSecret"] = subscriber.hook_path.removeprefix("/hook/")
        case.call_and_validate(
            server_url,
            headers=subscriber.headers,
            checks=[not_a_server_error, response_schema_conformance],
        )

    # The server runs in this event loop, and Schemathesis blocks.
    await asyncio.to_thread(send_requests)

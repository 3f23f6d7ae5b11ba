import json
from pathlib import Path
from typing import Any

from pydantic.json_schema import models_json_schema

from cuestack.live.events import AccountChangedMessage, NotificationMessage, ReadyMessage
from cuestack.main import create_api
from cuestack.relay.payloads import WebhookPayload

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def build_document() -> dict[str, Any]:
    """Add the models that no route signature names: the webhook body and WebSocket messages."""
    _references, schema = models_json_schema(
        [
            (WebhookPayload, "validation"),
            (ReadyMessage, "serialization"),
            (AccountChangedMessage, "serialization"),
            (NotificationMessage, "serialization"),
        ],
        ref_template="#/components/schemas/{model}",
    )
    document = create_api().openapi()
    document["components"]["schemas"].update(schema["$defs"])
    return document


if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(build_document(), indent=2) + "\n")

"""`npm run generate:api` copies data-inventory.json from the app's src/privacy/."""

from pathlib import Path
from typing import Literal

from pydantic import TypeAdapter

from cuestack.schemas import CamelModel


class InventoryEntry(CamelModel):
    label: str
    purpose: str
    retention: str
    storage: Literal["server", "device", "third_party"]
    linked: bool


INVENTORY = TypeAdapter(list[InventoryEntry]).validate_json(
    Path(__file__).with_name("data-inventory.json").read_bytes()
)

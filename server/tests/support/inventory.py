import json
from pathlib import Path

INVENTORY_PATH = Path(__file__).parents[3] / "src" / "privacy" / "data-inventory.json"


def load_inventory():
    """Return the app's data inventory, of which the server holds a generated copy."""
    return json.loads(INVENTORY_PATH.read_text(encoding="utf-8"))

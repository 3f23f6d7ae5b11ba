import re

# PostgreSQL stores neither NUL nor unpaired surrogates.
SEPARATORS = re.compile(r"[\s\x00-\x1f\x7f-\x9f\ud800-\udfff]+")


def clean_text(value: str, max_length: int) -> str:
    """Return `value` as one storable line of at most `max_length` characters."""
    line = SEPARATORS.sub(" ", value).strip()
    return line if len(line) <= max_length else f"{line[: max_length - 1].rstrip()}…"

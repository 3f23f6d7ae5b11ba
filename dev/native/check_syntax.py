"""Parses the Swift and Kotlin files of modules/, and exits with status 1 on a syntax error."""

import sys
from collections.abc import Iterator
from pathlib import Path

import tree_sitter_kotlin
import tree_sitter_swift
from tree_sitter import Language, Node, Parser

MODULE_DIRECTORY = Path(__file__).resolve().parents[2] / "modules"
PARSERS = {
    ".kt": Parser(Language(tree_sitter_kotlin.language())),
    ".swift": Parser(Language(tree_sitter_swift.language())),
}


def list_error_lines(node: Node) -> Iterator[int]:
    """Yields the line number of each innermost node that has an error."""
    faulty_children = [child for child in node.children if child.has_error]
    if node.has_error and not faulty_children:
        yield node.start_point.row + 1
    for child in faulty_children:
        yield from list_error_lines(child)


def check_syntax() -> int:
    paths = sorted(path for path in MODULE_DIRECTORY.rglob("*") if path.suffix in PARSERS)
    errors = [
        f"{path}:{line}: syntax error"
        for path in paths
        for line in list_error_lines(PARSERS[path.suffix].parse(path.read_bytes()).root_node)
    ]
    print("\n".join(errors) or f"Parsed {len(paths)} Swift and Kotlin files.")
    return 1 if errors else 0


if __name__ == "__main__":
    sys.exit(check_syntax())

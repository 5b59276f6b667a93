from collections.abc import Sequence
from typing import TypeVar

T = TypeVar("T")

OFFSET_BY_DIRECTION = {"earlier": -1, "later": 1}


def move_item(items: Sequence[T], item: T, direction: str) -> list[T]:
    """Return `items` with `item` moved by one position. At either end, the order is unchanged."""
    index = max(items.index(item) + OFFSET_BY_DIRECTION[direction], 0)
    moved_items = [other for other in items if other is not item]
    moved_items.insert(index, item)
    return moved_items

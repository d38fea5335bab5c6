from collections.abc import Sequence
from typing import TypeVar

ItemT = TypeVar("ItemT")


def move_item(items: Sequence[ItemT], item: ItemT, offset: int) -> list[ItemT]:
    """Returns items with item moved by offset positions, or as far as it can go."""
    reordered_items = [other_item for other_item in items if other_item != item]
    reordered_items.insert(max(items.index(item) + offset, 0), item)
    return reordered_items

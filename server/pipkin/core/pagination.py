"""Keyset pagination. A cursor is the sort key of the previous page's last item."""

from collections.abc import Callable, Sequence
from typing import Annotated, Generic, TypeVar

from fastapi import Query
from pydantic import ConfigDict

from pipkin.core.schemas import Schema

PAGE_SIZE = 20
# Queries read one extra row, which tells `build_page` that another page exists.
PAGE_QUERY_LIMIT = PAGE_SIZE + 1

Item = TypeVar("Item")

IntegerCursor = Annotated[int | None, Query(ge=0, le=2**53)]


class Page(Schema, Generic[Item]):
    # For `Page[X]`, pydantic would look for docstrings in the source of the line that subscripts.
    model_config = ConfigDict(use_attribute_docstrings=False)

    items: list[Item]
    next_cursor: str | None = None


def build_page(items: Sequence[Item], get_sort_key: Callable[[Item], object]) -> Page[Item]:
    """Build a page from the `items` of a query limited to `PAGE_QUERY_LIMIT`."""
    page_items = list(items[:PAGE_SIZE])
    next_cursor = str(get_sort_key(page_items[-1])) if len(items) > PAGE_SIZE else None
    return Page(items=page_items, next_cursor=next_cursor)

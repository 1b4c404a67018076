"""Keyset pagination: a cursor is the sort key of a page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from datetime import datetime
from typing import Generic, TypeVar, TypeVarTuple
from uuid import UUID

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from trenchlog.errors import build_field_error
from trenchlog.schemas import Schema, Timestamp

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200

ItemT = TypeVar("ItemT")
KeyT = TypeVar("KeyT")
ColumnsT = TypeVarTuple("ColumnsT")

TIME_AND_ID: TypeAdapter[tuple[datetime, UUID]] = TypeAdapter(tuple[Timestamp, UUID])


class PageQuery(Schema):
    cursor: str | None = Field(default=None, max_length=400)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def decode_cursor(cursor: str, key_type: TypeAdapter[KeyT]) -> KeyT:
    try:
        return key_type.validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise build_field_error("cursor") from None


def select_page(
    statement: Select[*ColumnsT],
    sort_key: tuple[InstrumentedAttribute[datetime], InstrumentedAttribute[UUID]],
    query: PageQuery,
    *,
    is_newest_first: bool = False,
) -> Select[*ColumnsT]:
    """Select the rows after the cursor, with one more than the limit for `split_page`."""
    if query.cursor:
        key, last_key = tuple_(*sort_key), decode_cursor(query.cursor, TIME_AND_ID)
        statement = statement.where(key < last_key if is_newest_first else key > last_key)
    order = (column.desc() if is_newest_first else column.asc() for column in sort_key)
    return statement.order_by(*order).limit(query.limit + 1)


def split_page(
    items: Sequence[ItemT], limit: int, get_sort_key: Callable[[ItemT], object]
) -> tuple[list[ItemT], str | None]:
    """Split up to `limit` + 1 items into one page and the cursor of the next."""
    if len(items) <= limit:
        return list(items), None
    return list(items[:limit]), urlsafe_b64encode(to_json(get_sort_key(items[limit - 1]))).decode()

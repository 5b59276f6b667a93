"""Keyset pagination over (time, id), whose cost does not depend on the page number."""

import uuid
from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Any, NamedTuple

from itsdangerous import BadData, base64_decode, base64_encode
from pydantic import Field
from sqlalchemy import Row, Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from skyfolio.core.database import db
from skyfolio.core.errors import ApiError, ErrorCode
from skyfolio.core.schemas import InputSchema

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 100


class PageQuery(InputSchema):
    cursor: str | None = Field(default=None, max_length=200)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class RowPage(NamedTuple):
    rows: Sequence[Row[*tuple[Any, ...]]]
    next_cursor: str | None


def encode_cursor(time: datetime, row_id: uuid.UUID) -> str:
    return base64_encode(f"{time.isoformat()} {row_id}").decode()


def decode_cursor(cursor: str) -> tuple[datetime, uuid.UUID]:
    try:
        time, row_id = base64_decode(cursor).decode().split(" ")
        return datetime.fromisoformat(time).astimezone(UTC), uuid.UUID(row_id)
    except (BadData, ValueError, OverflowError) as error:
        message = "cursor is not a nextCursor value"
        raise ApiError(ErrorCode.VALIDATION_ERROR, message, {"cursor": message}) from error


def fetch_page(
    statement: Select[*tuple[Any, ...]],
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[uuid.UUID],
    query: PageQuery,
    *,
    ascending: bool = False,
) -> RowPage:
    """Order `statement` by the two columns, which it must select, and return one page of rows."""
    if query.cursor:
        sort_key, position = tuple_(time_column, id_column), decode_cursor(query.cursor)
        statement = statement.where(sort_key > position if ascending else sort_key < position)
    order = (time_column, id_column) if ascending else (time_column.desc(), id_column.desc())
    rows = db.session.execute(statement.order_by(*order).limit(query.limit + 1)).all()
    if len(rows) <= query.limit:
        return RowPage(rows, None)
    last_row = rows[query.limit - 1]
    next_cursor = encode_cursor(
        getattr(last_row, time_column.key), getattr(last_row, id_column.key)
    )
    return RowPage(rows[: query.limit], next_cursor)

"""Keyset pagination over (time, id), whose cost does not depend on the page number."""

import uuid
from collections.abc import Mapping, Sequence
from datetime import UTC, datetime
from functools import lru_cache
from typing import Any, NamedTuple

from itsdangerous import BadData, base64_decode, base64_encode
from pydantic import Field
from sqlalchemy import Integer, Row, Select, bindparam, tuple_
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

    def to_dicts(self) -> list[dict[str, Any]]:
        """Several times faster than `Row._asdict`, which looks up the names for every row."""
        names = self.rows[0]._fields if self.rows else ()
        return [dict(zip(names, row, strict=True)) for row in self.rows]


def encode_cursor(time: datetime, row_id: uuid.UUID) -> str:
    return base64_encode(f"{time.isoformat()} {row_id}").decode()


def decode_cursor(cursor: str) -> tuple[datetime, uuid.UUID]:
    try:
        time, row_id = base64_decode(cursor).decode().split(" ")
        return datetime.fromisoformat(time).astimezone(UTC), uuid.UUID(row_id)
    except (BadData, ValueError, OverflowError) as error:
        message = "cursor is not a nextCursor value"
        raise ApiError(ErrorCode.VALIDATION_ERROR, message, {"cursor": message}) from error


@lru_cache(maxsize=128)
def build_page_statement(
    statement: Select[*tuple[Any, ...]],
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[uuid.UUID],
    ascending: bool,
    has_cursor: bool,
) -> Select[*tuple[Any, ...]]:
    """Cached, because building a statement and its cache key costs more than executing it."""
    if has_cursor:
        sort_key = tuple_(time_column, id_column)
        position = tuple_(
            bindparam("cursor_time", type_=time_column.type),
            bindparam("cursor_id", type_=id_column.type),
        )
        statement = statement.where(sort_key > position if ascending else sort_key < position)
    order = (time_column, id_column) if ascending else (time_column.desc(), id_column.desc())
    return statement.order_by(*order).limit(bindparam("row_limit", type_=Integer))


def fetch_page(
    statement: Select[*tuple[Any, ...]],
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[uuid.UUID],
    query: PageQuery,
    *,
    ascending: bool = False,
    parameters: Mapping[str, object] | None = None,
) -> RowPage:
    """Order `statement` by the two columns, which it must select, and return one page of rows.

    A frequent caller passes the same `statement` object each time, and its values in `parameters`.
    """
    values = {**(parameters or {}), "row_limit": query.limit + 1}
    if query.cursor:
        values["cursor_time"], values["cursor_id"] = decode_cursor(query.cursor)
    statement = build_page_statement(
        statement, time_column, id_column, ascending, bool(query.cursor)
    )
    rows = db.session.execute(statement, values).all()
    if len(rows) <= query.limit:
        return RowPage(rows, None)
    last_row = rows[query.limit - 1]
    next_cursor = encode_cursor(
        getattr(last_row, time_column.key), getattr(last_row, id_column.key)
    )
    return RowPage(rows[: query.limit], next_cursor)

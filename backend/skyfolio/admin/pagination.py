"""Pages of a list, selected by the request's query string."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from urllib.parse import urlencode

from flask import abort, request
from sqlalchemy import Select
from sqlalchemy.orm import InstrumentedAttribute

from skyfolio.core.database import db
from skyfolio.core.pagination import PageQuery, fetch_page

PAGE_SIZE = 24
MAX_PAGE_NUMBER = 100_000
MAX_CURSOR_LENGTH = 200


@dataclass(frozen=True)
class ListPage:
    rows: Sequence[Any]
    next_url: str | None
    previous_url: str | None
    previous_label: str = "Previous"


def build_page_url(**arguments: object) -> str:
    return f"{request.path}?{urlencode(request.args.to_dict() | arguments)}"


def fetch_keyset_page(
    statement: Select[*tuple[Any, ...]],
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[uuid.UUID],
    *,
    ascending: bool = False,
) -> ListPage:
    """For tables that grow without bound. A cursor leads only forwards."""
    cursor = request.args.get("cursor", "")[:MAX_CURSOR_LENGTH]
    page = fetch_page(
        statement.add_columns(time_column, id_column),
        time_column,
        id_column,
        PageQuery(cursor=cursor, limit=PAGE_SIZE),
        ascending=ascending,
    )
    return ListPage(
        page.rows,
        next_url=build_page_url(cursor=page.next_cursor) if page.next_cursor else None,
        previous_url=build_page_url(cursor="") if cursor else None,
        previous_label="First page",
    )


def get_page_offset() -> int:
    page_number = request.args.get("page", 1, type=int)
    if not 1 <= page_number <= MAX_PAGE_NUMBER:
        abort(404)
    return (page_number - 1) * PAGE_SIZE


def create_numbered_page(remaining_rows: Sequence[Any]) -> ListPage:
    """`remaining_rows` starts at `get_page_offset()`, and may extend beyond the page."""
    page_number = get_page_offset() // PAGE_SIZE + 1
    return ListPage(
        remaining_rows[:PAGE_SIZE],
        next_url=build_page_url(page=page_number + 1) if len(remaining_rows) > PAGE_SIZE else None,
        previous_url=build_page_url(page=page_number - 1) if page_number > 1 else None,
    )


def fetch_numbered_page(statement: Select[*tuple[Any, ...]]) -> ListPage:
    """For tables that only curators fill. `statement` must be ordered."""
    statement = statement.offset(get_page_offset()).limit(PAGE_SIZE + 1)
    return create_numbered_page(db.session.execute(statement).all())

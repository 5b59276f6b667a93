"""Compares an imported list with the stored one, and applies the difference."""

import hashlib
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple

from sqlalchemy import Date, Text, any_, cast, delete, func, select, update
from sqlalchemy.dialects.postgresql import ARRAY, insert

from skyfolio.admin.members.member_list import ExpiryByNumber, MemberList
from skyfolio.core.database import db
from skyfolio.membership.models import SocietyMember
from skyfolio.profiles.models import Profile


class MemberChange(NamedTuple):
    number: str
    old_expiry: date | None
    new_expiry: date | None


@dataclass(frozen=True)
class ListChanges:
    added: list[MemberChange]
    updated: list[MemberChange]
    removed: list[MemberChange]

    @property
    def is_empty(self) -> bool:
        return not (self.added or self.updated or self.removed)

    @property
    def checksum(self) -> str:
        """Identifies the changes that a curator previewed."""
        return hashlib.sha256(repr(self).encode()).hexdigest()


def compute_changes(member_list: MemberList) -> ListChanges:
    statement = select(SocietyMember.number, SocietyMember.expires_on).order_by(
        SocietyMember.number
    )
    old: ExpiryByNumber = dict(db.session.execute(statement).all())
    new = member_list.expiry_by_number
    kept_numbers = new.keys() | {row.number for row in member_list.rejected_rows}
    return ListChanges(
        added=[MemberChange(number, None, new[number]) for number in new if number not in old],
        updated=[
            MemberChange(number, old[number], new[number])
            for number in new
            if number in old and old[number] != new[number]
        ],
        removed=[
            MemberChange(number, old[number], None) for number in old if number not in kept_numbers
        ],
    )


def find_linked_numbers(changes: list[MemberChange]) -> set[str | None]:
    numbers = cast([change.number for change in changes], ARRAY(Text))
    statement = select(Profile.member_number).where(Profile.member_number == any_(numbers))
    return set(db.session.scalars(statement))


def apply_changes(changes: ListChanges) -> None:
    """Write `changes` in the caller's transaction, in three statements whatever their number."""
    removed_numbers = any_(cast([change.number for change in changes.removed], ARRAY(Text)))
    options = {"synchronize_session": False}
    db.session.execute(
        update(Profile)
        .where(Profile.member_number == removed_numbers)
        .values(member_number=None, member_verified_at=None),
        execution_options=options,
    )
    db.session.execute(
        delete(SocietyMember).where(SocietyMember.number == removed_numbers),
        execution_options=options,
    )
    written = changes.added + changes.updated
    rows = select(
        func.unnest(cast([change.number for change in written], ARRAY(Text))),
        func.unnest(cast([change.new_expiry for change in written], ARRAY(Date))),
    )
    statement = insert(SocietyMember).from_select(["number", "expires_on"], rows)
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=["number"], set_={"expires_on": statement.excluded.expires_on}
        )
    )

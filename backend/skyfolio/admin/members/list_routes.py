import uuid
from typing import Any

from apiflask import APIBlueprint
from flask import flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy import CompoundSelect, func, select, union

from skyfolio.admin.audit import AuditAction, record_profile_change
from skyfolio.admin.pagination import fetch_numbered_page
from skyfolio.admin.queries import get_search_text
from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from skyfolio.membership.models import SocietyMember
from skyfolio.membership.service import normalize_member_number, unlink_membership
from skyfolio.profiles.models import Profile

blueprint = APIBlueprint("members", __name__, url_prefix="/members", enable_openapi=False)

# Ordering by length first puts 99 before 100.
MEMBERS = (
    select(SocietyMember, Profile)
    .outerjoin(Profile)
    .order_by(func.length(SocietyMember.number), SocietyMember.number)
)


def select_matching_numbers(text: str) -> CompoundSelect[*tuple[Any, ...]]:
    """Search each table separately: an OR across both would join every member first."""
    return union(
        select(SocietyMember.number).where(
            SocietyMember.number.startswith(normalize_member_number(text), autoescape=True)
        ),
        select(Profile.member_number).where(
            Profile.member_number.is_not(None),
            Profile.display_name.icontains(text, autoescape=True)
            | Profile.email.istartswith(text, autoescape=True),
        ),
    )


@blueprint.get("")
def list_members() -> str:
    statement = MEMBERS
    if text := get_search_text():
        statement = statement.where(SocietyMember.number.in_(select_matching_numbers(text)))
    is_expired = SocietyMember.expires_on < get_current_time().date()
    counts = select(
        func.count().label("total_count"),
        func.count().filter(is_expired).label("expired_count"),
        select(func.count())
        .where(Profile.member_number.is_not(None))
        .scalar_subquery()
        .label("linked_count"),
    ).select_from(SocietyMember)
    return render_template(
        "admin/members/list.html",
        page=fetch_numbered_page(statement),
        counts=db.session.execute(counts).one(),
    )


@blueprint.post("/<uuid:profile_id>/unlink")
def unlink_number(profile_id: uuid.UUID) -> ResponseReturnValue:
    number = request.args.get("number", "")
    profile = db.session.scalar(
        select(Profile)
        .filter_by(id=profile_id, member_number=number)
        .with_for_update(key_share=True)
    )
    if profile is None:
        flash("That account no longer has this number.", "warning")
    else:
        unlink_membership(profile)
        record_profile_change(AuditAction.UNLINK_MEMBER, profile_id, label=number)
        db.session.commit()
        flash(f"Number {number} is free for another account.", "success")
    return redirect(url_for(".list_members", q=number))

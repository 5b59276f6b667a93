"""The import: upload, preview, and confirmation. Only the confirmation changes the list."""

from collections.abc import Sequence

from apiflask import APIBlueprint
from flask import flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy import delete
from wtforms import Field, RadioField, SelectChoice, ValidationError

from skyfolio.admin.audit import AuditAction, record_change
from skyfolio.admin.forms import ConsoleForm, create_file_field, render_form_page
from skyfolio.admin.members.changes import apply_changes, compute_changes, find_linked_numbers
from skyfolio.admin.members.member_list import DateOrder, MemberFileError, MemberList
from skyfolio.admin.members.parsing import parse_member_list
from skyfolio.admin.models import PendingMemberImport
from skyfolio.admin.pagination import create_numbered_page, get_page_offset
from skyfolio.admin.sessions import get_current_curator
from skyfolio.core.database import acquire_advisory_lock, db
from skyfolio.core.threads import run_in_native_thread

blueprint = APIBlueprint(
    "member_import", __name__, url_prefix="/members/import", enable_openapi=False
)

MAX_FILE_MEGABYTES = 25
MAX_FILE_NAME_LENGTH = 120
DETECTED_ORDER = "detected"


class UploadForm(ConsoleForm):
    """After validation, `member_list` holds the parsed file."""

    member_list: MemberList

    date_order = RadioField(
        "Date order",
        choices=[
            SelectChoice(DETECTED_ORDER, "Work it out from the file"),
            SelectChoice(DateOrder.DAY_FIRST.value, "Day first: 01/02/2030 is 1 February"),
            SelectChoice(DateOrder.MONTH_FIRST.value, "Month first: 01/02/2030 is 2 January"),
        ],
        default=DETECTED_ORDER,
    )
    file = create_file_field(
        "Member list", ".csv,.tsv,.txt,.xlsx", MAX_FILE_MEGABYTES, "CSV or XLSX"
    )

    def validate_file(self, field: Field) -> None:
        if not field.data:
            raise ValidationError("Choose a file.")
        if field.errors or self.date_order.errors:
            return
        order = None if self.date_order.data == DETECTED_ORDER else DateOrder(self.date_order.data)
        try:
            self.member_list = run_in_native_thread(parse_member_list, field.data.read(), order)
        except MemberFileError as error:
            raise ValidationError(str(error)) from error


def find_pending_import() -> PendingMemberImport | None:
    return db.session.get(PendingMemberImport, get_current_curator().id)


def redirect_to_members() -> ResponseReturnValue:
    return redirect(url_for("admin.members.list_members"))


@blueprint.route("", methods=["GET", "POST"])
def upload_file() -> ResponseReturnValue:
    form = UploadForm()
    if not form.validate_on_submit():
        return render_form_page("admin/members/upload.html", form)
    db.session.merge(
        PendingMemberImport(
            curator_id=get_current_curator().id,
            file_name=form.file.data.filename.replace("\0", "")[:MAX_FILE_NAME_LENGTH],
            member_list=form.member_list.model_dump_json(),
        )
    )
    db.session.commit()
    return redirect(url_for(".show_preview"))


@blueprint.get("/preview")
def show_preview() -> ResponseReturnValue:
    pending_import = find_pending_import()
    if pending_import is None:
        return redirect(url_for(".upload_file"))
    member_list = MemberList.model_validate_json(pending_import.member_list)
    changes = compute_changes(member_list)
    rows_by_tab: dict[str, Sequence[object]] = {
        "added": changes.added,
        "updated": changes.updated,
        "removed": changes.removed,
        "rejected": member_list.rejected_rows,
    }
    tab = request.args.get("tab", "")
    if tab not in rows_by_tab:
        tab = next((name for name, rows in rows_by_tab.items() if rows), "added")
    return render_template(
        "admin/members/preview.html",
        file_name=pending_import.file_name,
        member_list=member_list,
        changes=changes,
        linked_numbers=find_linked_numbers(changes.removed),
        rows_by_tab=rows_by_tab,
        tab=tab,
        page=create_numbered_page(rows_by_tab[tab][get_page_offset() :]),
    )


@blueprint.post("/apply")
def apply_import() -> ResponseReturnValue:
    acquire_advisory_lock("member_import")
    pending_import = find_pending_import()
    if pending_import is None:
        flash("That import was already applied or cancelled.", "warning")
        return redirect_to_members()
    changes = compute_changes(MemberList.model_validate_json(pending_import.member_list))
    if changes.checksum != request.form.get("checksum"):
        flash("The list changed after your preview. Check the new preview first.", "warning")
        return redirect(url_for(".show_preview"))
    apply_changes(changes)
    summary = (
        f"{len(changes.added):,} added, {len(changes.updated):,} changed,"
        f" {len(changes.removed):,} removed"
    )
    record_change(AuditAction.IMPORT_MEMBERS, label=f"{pending_import.file_name}: {summary}")
    db.session.delete(pending_import)
    db.session.commit()
    flash(f"The list is imported: {summary}.", "success")
    return redirect_to_members()


@blueprint.post("/cancel")
def cancel_import() -> ResponseReturnValue:
    db.session.execute(delete(PendingMemberImport).filter_by(curator_id=get_current_curator().id))
    db.session.commit()
    flash("Import cancelled. Nothing was changed.", "success")
    return redirect_to_members()

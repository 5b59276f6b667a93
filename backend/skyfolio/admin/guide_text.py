from apiflask import APIBlueprint
from flask import abort, flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from wtforms import Field, HiddenField, TextAreaField, ValidationError

from skyfolio.admin.audit import AuditAction, record_change
from skyfolio.admin.forms import ConsoleForm, create_text_field, render_form_page
from skyfolio.admin.queries import get_search_text, list_types_with_photos
from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from skyfolio.guide.models import FormationType

blueprint = APIBlueprint("guide_text", __name__, url_prefix="/guide", enable_openapi=False)

MAX_SUMMARY_LENGTH = 200
MAX_KEY_FEATURES_LENGTH = 1000
MAX_KEY_FEATURE_COUNT = 8
MAX_BODY_LENGTH = 10_000


class GuideTextForm(ConsoleForm):
    # The `FormationType.version` on which the curator's text is based.
    version = HiddenField()
    summary = create_text_field(
        TextAreaField,
        "Summary",
        MAX_SUMMARY_LENGTH,
        required_message="Write a summary.",
        description="One sentence, shown under the name.",
    )
    key_features = create_text_field(
        TextAreaField,
        "Key features",
        MAX_KEY_FEATURES_LENGTH,
        required_message="List at least one key feature.",
        description="One on each line. Keep the first one short: it also appears in lists.",
    )
    body_text = create_text_field(
        TextAreaField,
        "Description",
        MAX_BODY_LENGTH,
        required_message="Write a description.",
        description="Markdown: ## Heading, **bold**, *italic*, - list, [link](https://…).",
    )

    def validate_key_features(self, _field: Field) -> None:
        if len(self.get_key_features()) > MAX_KEY_FEATURE_COUNT:
            raise ValidationError(f"List at most {MAX_KEY_FEATURE_COUNT} key features.")

    def get_key_features(self) -> list[str]:
        return [line.strip() for line in self.key_features.data.splitlines() if line.strip()]


def get_form_values(formation_type: FormationType) -> dict[str, str]:
    return {
        "summary": formation_type.summary,
        "key_features": "\n".join(formation_type.key_features),
        "body_text": formation_type.body_text,
    }


def render_editor(
    formation_type: FormationType, form: GuideTextForm, has_conflict: bool = False
) -> ResponseReturnValue:
    return render_form_page(
        "admin/guide_text/editor.html",
        form,
        formation_type=formation_type,
        conflicting_values=get_form_values(formation_type) if has_conflict else None,
    )


@blueprint.get("")
def list_types() -> str:
    rows = list_types_with_photos(get_search_text())
    return render_template("admin/guide_text/types.html", rows=rows)


@blueprint.get("/<type_id>")
def show_editor(type_id: str) -> ResponseReturnValue:
    formation_type = db.get_or_404(FormationType, type_id)
    form = GuideTextForm(version=formation_type.version, **get_form_values(formation_type))
    return render_editor(formation_type, form)


@blueprint.post("/<type_id>")
def save_text(type_id: str) -> ResponseReturnValue:
    formation_type = db.session.get(FormationType, type_id, with_for_update={"key_share": True})
    if formation_type is None:
        abort(404)
    form = GuideTextForm()
    if not form.validate():
        return render_editor(formation_type, form)
    if form.version.data != str(formation_type.version):
        # The page shows the newer text, so the next save replaces it knowingly.
        form.version.data = str(formation_type.version)
        return render_editor(formation_type, form, has_conflict=True)

    record_change(
        AuditAction.EDIT_GUIDE_TEXT,
        type_id,
        label=formation_type.name,
        previous_text=get_form_values(formation_type),
    )
    formation_type.summary = form.summary.data
    formation_type.key_features = form.get_key_features()
    formation_type.body_text = form.body_text.data
    formation_type.curator_edited_at = get_current_time()
    formation_type.version += 1
    db.session.commit()
    flash("Saved. Phones get the new text at their next refresh.", "success")
    return redirect(url_for(".show_editor", type_id=type_id))


@blueprint.post("/<type_id>/preview")
def render_preview(type_id: str) -> str:
    formation_type = db.get_or_404(FormationType, type_id)
    return render_template(
        "admin/guide_text/preview.html", formation_type=formation_type, form=GuideTextForm()
    )

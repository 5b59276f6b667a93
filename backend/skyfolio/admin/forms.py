"""The base form, and the fields that several pages share."""

from flask import render_template
from flask.typing import ResponseReturnValue
from flask_wtf import FlaskForm
from flask_wtf.file import FileField, FileSize
from wtforms import EmailField, Field, ValidationError
from wtforms.validators import DataRequired, Length

from skyfolio.auth.schemas import MAX_EMAIL_LENGTH, normalize_email

BYTES_PER_MEGABYTE = 1024 * 1024


class ConsoleForm(FlaskForm):  # type: ignore[misc]
    class Meta:
        # `authorize_request` has checked the token, also for a POST without a form class.
        csrf = False


def normalize_text(text: str | None) -> str:
    """Trim `text`, and undo the CRLF line breaks that browsers submit."""
    return (text or "").replace("\r\n", "\n").strip()


def create_text_field(
    field_class: type[Field],
    label: str,
    max_length: int,
    *,
    required_message: str | None = None,
    description: str = "",
) -> Field:
    """The field is optional unless it has a `required_message`."""
    length = Length(max=max_length, message=f"Use at most {max_length:,} characters.")
    return field_class(
        label,
        [DataRequired(required_message), length] if required_message else [length],
        filters=[normalize_text],
        description=description,
        # With `maxlength`, a browser would silently cut off pasted text.
        render_kw={"maxlength": False},
    )


def create_file_field(label: str, accept: str, max_megabytes: int, description: str) -> Field:
    max_bytes = max_megabytes * BYTES_PER_MEGABYTE
    size_message = f"This file is larger than {max_megabytes} MB. Choose a smaller one."
    field: Field = FileField(
        label,
        [FileSize(max_bytes, message=size_message)],
        description=f"{description}, up to {max_megabytes} MB.",
        render_kw={"accept": accept, "data-max-bytes": max_bytes, "data-size-error": size_message},
    )
    return field


class EmailForm(ConsoleForm):
    email = create_text_field(
        EmailField, "E-mail address", MAX_EMAIL_LENGTH, required_message="Enter an e-mail address."
    )

    def validate_email(self, field: Field) -> None:
        try:
            field.data = normalize_email(field.data)
        except ValueError as error:
            raise ValidationError("This doesn’t look like an e-mail address.") from error


def add_error(field: Field, message: str) -> None:
    field.errors = [*field.errors, message]


def render_form_page(
    template_name: str, form: ConsoleForm, **context: object
) -> ResponseReturnValue:
    return render_template(template_name, form=form, **context), 422 if form.errors else 200

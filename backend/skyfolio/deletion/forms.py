from flask_wtf import FlaskForm
from wtforms import EmailField, StringField, ValidationError
from wtforms.validators import DataRequired

from skyfolio.auth.schemas import normalize_email


def remove_whitespace(text: str | None) -> str:
    return "".join((text or "").split())


class EmailForm(FlaskForm):  # type: ignore[misc]
    email = EmailField("E-mail address")

    def validate_email(self, field: EmailField) -> None:
        try:
            field.data = normalize_email(field.data or "")
        except ValueError:
            raise ValidationError("Enter a valid e-mail address") from None


class ConfirmationForm(EmailForm):
    code = StringField(
        "Six-digit code", [DataRequired("Enter the code from the e-mail")], [remove_whitespace]
    )

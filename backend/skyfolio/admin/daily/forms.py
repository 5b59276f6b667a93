import re
import uuid

from PIL.Image import Image
from wtforms import (
    BooleanField,
    DateField,
    Field,
    HiddenField,
    StringField,
    TextAreaField,
    ValidationError,
)
from wtforms.validators import DataRequired

from skyfolio.admin.daily.images import ImageFileError, decode_image
from skyfolio.admin.daily.queries import build_member_condition, get_earliest_publish_date
from skyfolio.admin.forms import ConsoleForm, create_file_field, create_text_field
from skyfolio.admin.queries import lock_reusable_spotting
from skyfolio.core.threads import run_in_native_thread
from skyfolio.daily.models import DailyFeature
from skyfolio.daily.service import FeatureText
from skyfolio.spottings.models import Spotting

MAX_IMAGE_MEGABYTES = 25
MAX_NAME_LENGTH = 120
MAX_CAPTION_LENGTH = 3000
MAX_QUOTATION_LENGTH = 500
ENCLOSED_QUOTATION_PATTERN = re.compile(r'^["“]([^"“”]+)["”]$')
UNAVAILABLE_SPOTTING_MESSAGE = "That spotting is no longer available. Choose another photo."


def create_image_field(label: str) -> Field:
    accept = "image/jpeg,image/png,image/webp"
    return create_file_field(label, accept, MAX_IMAGE_MEGABYTES, "JPEG, PNG or WebP")


def read_image(field: Field) -> Image | None:
    if not field.data or field.errors:
        return None
    try:
        return run_in_native_thread(decode_image, field.data.read())
    except ImageFileError as error:
        raise ValidationError(str(error)) from error


class FeatureForm(ConsoleForm):
    """After validation, `new_photo` and `new_artwork` hold the images that were chosen, if any."""

    spotting_id = HiddenField()
    photo = create_image_field("Photo file")
    photographer_name = create_text_field(
        StringField, "Photographer", MAX_NAME_LENGTH, required_message="Name the photographer."
    )
    caption = create_text_field(
        TextAreaField,
        "Caption",
        MAX_CAPTION_LENGTH,
        required_message="Write a caption.",
        description="Explain the cloud. Markdown: **bold**, *italic*, [link](https://…).",
    )
    quote_text = create_text_field(
        TextAreaField,
        "Quotation",
        MAX_QUOTATION_LENGTH,
        required_message="Add a quotation.",
        description="The app adds the quotation marks.",
    )
    quote_source = create_text_field(
        StringField, "Source", MAX_NAME_LENGTH, required_message="Say whose words these are."
    )
    artwork = create_image_field("Artwork file")
    art_title = create_text_field(StringField, "Title", MAX_NAME_LENGTH)
    art_artist = create_text_field(StringField, "Artist", MAX_NAME_LENGTH)
    removes_artwork = BooleanField("Remove the artwork")

    def __init__(self, feature: DailyFeature | None, **options: object) -> None:
        super().__init__(obj=feature, **options)
        # The field holds only a newly chosen spotting, never the feature's current one.
        if not self.spotting_id.raw_data:
            self.spotting_id.data = ""
        self.feature = feature
        self.new_photo: Image | Spotting | None = None
        self.new_artwork: Image | None = None

    @property
    def keeps_artwork(self) -> bool:
        return bool(self.feature and self.feature.art_image_key and not self.removes_artwork.data)

    def lock_spotting(self) -> Spotting | None:
        try:
            spotting_id = uuid.UUID(self.spotting_id.data or "")
        except ValueError:
            return None
        return lock_reusable_spotting(spotting_id, build_member_condition())

    def validate_photo(self, field: Field) -> None:
        if field.data:
            self.new_photo = read_image(field)
        elif self.spotting_id.data:
            self.new_photo = self.lock_spotting()
            if self.new_photo is None:
                raise ValidationError(UNAVAILABLE_SPOTTING_MESSAGE)
        elif self.feature is None:
            raise ValidationError("Upload a photo, or choose a member’s spotting.")

    def validate_artwork(self, field: Field) -> None:
        self.new_artwork = read_image(field)
        has_credit = self.art_title.data or self.art_artist.data
        if has_credit and not (field.data or self.keeps_artwork or self.removes_artwork.data):
            raise ValidationError("Upload the artwork, or clear its title and artist.")

    def validate_art_title(self, field: Field) -> None:
        if (self.artwork.data or self.keeps_artwork) and not field.data:
            raise ValidationError("Give the artwork’s title.")

    def validate_art_artist(self, field: Field) -> None:
        if (self.artwork.data or self.keeps_artwork) and not field.data:
            raise ValidationError("Name the artist.")

    def get_text(self) -> FeatureText:
        return FeatureText(
            photographer_name=self.photographer_name.data,
            caption=self.caption.data,
            quote_text=ENCLOSED_QUOTATION_PATTERN.sub(r"\1", self.quote_text.data),
            quote_source=self.quote_source.data,
            art_title=self.art_title.data or None,
            art_artist=self.art_artist.data or None,
        )


class ScheduleForm(ConsoleForm):
    publish_date = DateField("Date", [DataRequired("Choose a date.")])

    def validate_publish_date(self, field: Field) -> None:
        if field.data < get_earliest_publish_date():
            raise ValidationError("This date has passed. Choose today or a later day.")

"""Copies the content files into the database."""

from dataclasses import dataclass, field

from sqlalchemy import delete, select

from skyfolio.core.database import db
from skyfolio.guide.content_files import GuideContent
from skyfolio.guide.models import FormationType, HelperQuestion

CURATOR_EDITABLE_FIELDS = ("summary", "key_features", "body_text")


@dataclass
class LoadResult:
    created_ids: list[str] = field(default_factory=list)
    updated_ids: list[str] = field(default_factory=list)
    curator_edited_ids: list[str] = field(default_factory=list)


def load_guide_content(content: GuideContent) -> LoadResult:
    """Store `content` in one transaction. Text that a curator edited is left as it is.

    A type without a file is kept too, because spottings refer to it.
    """
    result = LoadResult()
    # The lock makes a curator's concurrent edit either visible here or applied afterwards.
    statement = select(FormationType).order_by(FormationType.id).with_for_update(key_share=True)
    row_by_id = {row.id: row for row in db.session.scalars(statement)}
    for type_content in content.types:
        values = type_content.model_dump(by_alias=False)
        row = row_by_id.get(type_content.id)
        if row is None:
            db.session.add(FormationType(**values))
            result.created_ids.append(type_content.id)
            continue
        if row.curator_edited_at is not None:
            values |= {name: getattr(row, name) for name in CURATOR_EDITABLE_FIELDS}
            result.curator_edited_ids.append(row.id)
        for name, value in values.items():
            setattr(row, name, value)
        if db.session.is_modified(row):
            row.version += 1
            result.updated_ids.append(row.id)

    db.session.execute(delete(HelperQuestion))
    db.session.add_all(
        HelperQuestion(**question.model_dump(by_alias=False), sort_order=index)
        for index, question in enumerate(content.helper_questions)
    )
    db.session.commit()
    return result

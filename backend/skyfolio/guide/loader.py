"""Copies the content files into the database."""

from dataclasses import dataclass, field

from sqlalchemy import delete, select

from skyfolio.core.database import db
from skyfolio.guide.content_files import GuideContent
from skyfolio.guide.models import FormationType, HelperQuestion
from skyfolio.guide.schemas import FormationTypeContent


@dataclass
class LoadResult:
    created_ids: list[str] = field(default_factory=list)
    updated_ids: list[str] = field(default_factory=list)
    curator_edited_ids: list[str] = field(default_factory=list)


def load_guide_content(content: GuideContent) -> LoadResult:
    """Store `content` in one transaction. A type that a curator edited is left as it is.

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
        elif row.curator_edited_at is not None:
            result.curator_edited_ids.append(row.id)
        elif FormationTypeContent.model_validate(row) != type_content:
            for name, value in values.items():
                setattr(row, name, value)
            row.version += 1
            result.updated_ids.append(row.id)

    db.session.execute(delete(HelperQuestion))
    db.session.add_all(
        HelperQuestion(**question.model_dump(by_alias=False), sort_order=index)
        for index, question in enumerate(content.helper_questions)
    )
    db.session.commit()
    return result

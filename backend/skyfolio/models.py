"""Imports every model, so that `Base.metadata` is complete for Alembic and foreign keys."""

import skyfolio.admin.models
import skyfolio.auth.models
import skyfolio.daily.models
import skyfolio.exports.models
import skyfolio.guide.models
import skyfolio.media.models
import skyfolio.membership.models
import skyfolio.moderation.models
import skyfolio.outcomes.models
import skyfolio.profiles.models
import skyfolio.social.models
import skyfolio.spottings.models
import skyfolio.votes.models  # noqa: F401

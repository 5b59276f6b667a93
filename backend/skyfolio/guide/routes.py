from apiflask import APIBlueprint
from flask import Response, request

from skyfolio.guide.schemas import Guide
from skyfolio.guide.service import get_serialized_guide

blueprint = APIBlueprint("guide", __name__)


@blueprint.get("/guide")
@blueprint.output(Guide)
@blueprint.doc(responses={304: "The guide still has the ETag sent in `If-None-Match`"})
def get_guide() -> Response:
    """Get every formation type and the helper's questions."""
    guide = get_serialized_guide()
    response = Response(guide.body, mimetype="application/json")
    if request.accept_encodings["gzip"]:
        response.set_data(guide.gzip_body)
        response.content_encoding = "gzip"
    response.vary.add("Accept-Encoding")
    response.cache_control.no_cache = True
    response.set_etag(guide.etag, weak=True)
    response.make_conditional(request)
    return response

from collections.abc import Mapping
from typing import IO, Any

from rest_framework.parsers import MultiPartParser

from rowpress.files.uploads import validate_file_size

# An allowance for boundaries, part headers and the other form fields.
MULTIPART_OVERHEAD_BYTES = 16 * 1024


class UploadParser(MultiPartParser):
    """Refuses a request that cannot be within the file size limit, without parsing its body."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        assert parser_context is not None
        content_length = int(parser_context["request"].headers["Content-Length"])
        validate_file_size(content_length - MULTIPART_OVERHEAD_BYTES)
        return super().parse(stream, media_type, parser_context)

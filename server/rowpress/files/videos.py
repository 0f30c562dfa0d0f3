"""Removes the GPS position from MP4 and QuickTime files.

The bytes are overwritten in place, because the file's index refers to its frames by offset.
"""

import re

# A box is its length in 4 bytes, its type in 4 bytes, and its payload.
FIRST_BOX = re.compile(rb"....ftyp", re.DOTALL)
# Android and iOS cameras write ISO 6709 text, such as +52.5200+013.4050+034.000/.
POSITION_TEXT = re.compile(rb"[+-]\d\d\.\d{1,20}[+-]\d{3}\.\d{1,20}(?:[+-][\d.]{1,20})?")
DIGITS_TO_ZERO = bytes.maketrans(b"123456789", b"000000000")
# Converters write a 3GPP box: version, flags, language, name, role, and 3 fixed-point coordinates.
LOCATION_BOX = re.compile(rb"(?P<prefix>loci\0{4}..[^\0]{0,255}\0.).{12}", re.DOTALL)
COORDINATE_BYTES = 12


def remove_video_position(content: bytes) -> bytes:
    """Return `content` with its coordinates set to zero, if it is an MP4 or QuickTime file."""
    if not FIRST_BOX.match(content):
        return content
    content = POSITION_TEXT.sub(lambda match: match[0].translate(DIGITS_TO_ZERO), content)
    return LOCATION_BOX.sub(lambda match: match["prefix"] + bytes(COORDINATE_BYTES), content)

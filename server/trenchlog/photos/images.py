from io import BytesIO
from pathlib import Path

from PIL import ExifTags, Image, ImageOps

from trenchlog.errors import ApiError, ErrorCode

MAX_IMAGE_PIXELS = 25_000_000
JPEG_QUALITY = 80
# The EXIF orientations that exchange width and height.
TRANSPOSED_ORIENTATIONS = (5, 6, 7, 8)


def verify_jpeg(content: bytes) -> tuple[int, int]:
    """Return the upright width and height, or raise if `content` is not a complete JPEG."""
    try:
        with Image.open(BytesIO(content), formats=["JPEG"]) as image:
            width, height = image.size
            if width * height > MAX_IMAGE_PIXELS:
                raise ApiError(ErrorCode.IMAGE_TOO_LARGE)
            orientation = image.getexif().get(ExifTags.Base.Orientation)
            # Decoding in greyscale at the smallest scale is the cheapest way to detect truncation.
            image.draft("L", (1, 1))
            image.load()
    except Image.DecompressionBombError:
        raise ApiError(ErrorCode.IMAGE_TOO_LARGE) from None
    except (OSError, SyntaxError, ValueError):
        raise ApiError(ErrorCode.INVALID_IMAGE) from None
    return (height, width) if orientation in TRANSPOSED_ORIENTATIONS else (width, height)


def render_upright_jpeg(path: Path, max_edge_px: int) -> bytes:
    """Return a copy that is scaled down, rotated upright and free of metadata."""
    with Image.open(path, formats=["JPEG"]) as image:
        # A gap of 1 lets the JPEG decoder do most of the scaling, which is several times faster.
        image.thumbnail((max_edge_px, max_edge_px), reducing_gap=1)
        upright = ImageOps.exif_transpose(image).convert("RGB")
    output = BytesIO()
    upright.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()

from io import BytesIO
from pathlib import Path

from PIL import ExifTags, Image

from trenchlog.errors import ApiError, ErrorCode

MAX_IMAGE_PIXELS = 25_000_000
JPEG_QUALITY = 80
TRANSPOSITION_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}
# The EXIF orientations that exchange width and height.
TRANSPOSED_ORIENTATIONS = (5, 6, 7, 8)


def read_orientation(image: Image.Image) -> int:
    """Return 1 (upright) for malformed EXIF data, which is no reason to lose a photo."""
    try:
        return int(image.getexif().get(ExifTags.Base.Orientation, 1))
    except Exception:
        # Pillow's EXIF parser has no common error type.
        return 1


def verify_jpeg(content: bytes) -> tuple[int, int]:
    """Return the upright width and height, or raise if `content` is not a complete JPEG."""
    try:
        with Image.open(BytesIO(content), formats=["JPEG"]) as image:
            width, height = image.size
            if width * height > MAX_IMAGE_PIXELS:
                raise ApiError(ErrorCode.IMAGE_TOO_LARGE)
            orientation = read_orientation(image)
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
        orientation = read_orientation(image)
        upright = image.convert("RGB")
    # ImageOps.exif_transpose also rewrites the EXIF data, and raises on any mistyped tag in it.
    if orientation in TRANSPOSITION_BY_ORIENTATION:
        upright = upright.transpose(TRANSPOSITION_BY_ORIENTATION[orientation])
    output = BytesIO()
    upright.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()

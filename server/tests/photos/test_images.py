import struct
from io import BytesIO

import pytest
from PIL import Image, ImageOps
from PIL.ExifTags import Base
from PIL.TiffTags import ASCII, SHORT

from tests.factories import build_jpeg
from tests.support import post_photo
from trenchlog.photos import images


def read_quadrants(image):
    return list(image.resize((2, 2), Image.Resampling.BOX).tobytes())


def build_jpeg_with_exif(exif):
    output = BytesIO()
    Image.new("RGB", (64, 48)).save(output, "JPEG", exif=b"Exif\0\0" + exif, dpi=(72, 72))
    return output.getvalue()


def build_exif(*entries):
    """Each entry is a tag, a TIFF type, a value count and four bytes of value."""
    directory = b"".join(struct.pack(">HHI4s", *entry) for entry in entries)
    return b"MM\0*" + struct.pack(">IH", 8, len(entries)) + directory + bytes(4)


def test_exif_orientation_6_gives_upright_size_and_thumbnail(client, weld, welder):
    photo = post_photo(client, welder, weld.id, build_jpeg(1920, 1440, orientation=6)).json()

    thumbnail = Image.open(BytesIO(client.get(photo["thumbnailUrl"]).content))

    assert (photo["width"], photo["height"]) == (1440, 1920)
    assert thumbnail.size == (360, 480)
    # The stored left half is red; a clockwise quarter turn moves it to the top.
    assert thumbnail.getpixel((350, 10)) == pytest.approx((255, 0, 0), abs=10)


@pytest.mark.parametrize("orientation", range(1, 9))
def test_rendering_applies_every_orientation(tmp_path, orientation):
    original = Image.new("RGB", (64, 48), "blue")
    original.paste("red", (0, 0, 32, 24))
    original.getexif()[Base.Orientation] = orientation
    original.save(tmp_path / "photo.jpg", exif=original.getexif())

    rendered = Image.open(BytesIO(images.render_upright_jpeg(tmp_path / "photo.jpg", 64)))

    assert read_quadrants(rendered) == pytest.approx(
        read_quadrants(ImageOps.exif_transpose(original)), abs=30
    )


@pytest.mark.parametrize(
    ("exif", "expected_size"),
    [
        (b"no TIFF header", (64, 48)),
        (build_exif((Base.Orientation, ASCII, 3, b"up")), (64, 48)),
        (
            build_exif((Base.Orientation, SHORT, 1, b"\0\6"), (Base.XResolution, ASCII, 3, b"72")),
            (48, 64),
        ),
    ],
    ids=["header", "orientation", "other tag"],
)
def test_photo_with_malformed_exif_gets_a_thumbnail(client, weld, welder, exif, expected_size):
    photo = post_photo(client, welder, weld.id, build_jpeg_with_exif(exif)).json()

    thumbnail = Image.open(BytesIO(client.get(photo["thumbnailUrl"]).content))

    assert thumbnail.size == (photo["width"], photo["height"]) == expected_size

import struct
import zlib
from io import BytesIO
from random import Random

import pytest
from PIL import ExifTags, Image, ImageCms

from lastloaf.listings.image_processing import (
    ImageTooLargeError,
    UnsupportedImageError,
    encode_image,
)
from tests.listings.helpers import build_image_bytes

ROTATE_90_CLOCKWISE = 6


def open_full_size(content: bytes) -> Image.Image:
    return Image.open(BytesIO(encode_image(BytesIO(content)).full))


def build_png_with_declared_size(width: int, height: int) -> bytes:
    content = build_image_bytes("PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header + struct.pack(">I", zlib.crc32(header)) + content[33:]


@pytest.mark.parametrize(
    ("image_format", "image", "expected_color"),
    [
        ("JPEG", Image.new("RGB", (64, 64), "red"), (255, 0, 0)),
        ("JPEG", Image.new("CMYK", (64, 64), (0, 255, 255, 0)), (255, 0, 0)),
        ("WEBP", Image.new("RGB", (64, 64), "red"), (255, 0, 0)),
        ("HEIF", Image.new("RGB", (64, 64), "red"), (255, 0, 0)),
        ("PNG", Image.new("RGB", (64, 64), "red").convert("P"), (255, 0, 0)),
        ("PNG", Image.new("RGBA", (64, 64), (0, 0, 0, 0)), (255, 255, 255)),
        ("PNG", Image.new("I;16", (64, 64), 32768), (128, 128, 128)),
    ],
    ids=["jpeg", "cmyk", "webp", "heic", "palette", "transparent", "16-bit"],
)
def test_colors_are_preserved(
    image_format: str, image: Image.Image, expected_color: tuple[int, int, int]
) -> None:
    output = open_full_size(build_image_bytes(image_format, image))

    assert output.getpixel((32, 32)) == pytest.approx(expected_color, abs=4)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_photo_is_rotated_upright(image_format: str) -> None:
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE
    content = build_image_bytes(image_format, Image.new("RGB", (120, 80)), exif=exif.tobytes())

    assert open_full_size(content).size == (80, 120)


def test_metadata_is_removed() -> None:
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "Jo Baker"
    icc_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    content = build_image_bytes(exif=exif, comment="Jo", xmp=b"<Jo/>", icc_profile=icc_profile)

    assert not open_full_size(content).info.keys() & {"exif", "comment", "xmp", "icc_profile"}


def test_corrupt_color_profile_is_ignored() -> None:
    assert open_full_size(build_image_bytes(icc_profile=b"corrupt")).size == (120, 80)


def test_full_size_is_limited_to_1600_pixels() -> None:
    content = build_image_bytes(image=Image.new("RGB", (4000, 3000)))

    assert open_full_size(content).size == (1600, 1200)


def test_large_image_is_reduced_without_gaps() -> None:
    content = build_image_bytes("PNG", Image.new("RGBA", (3301, 203), "black"))

    assert open_full_size(content).convert("L").getextrema() == (0, 0)


@pytest.mark.parametrize("edge_pixels", [240, 720])
def test_card_of_pure_noise_fits_40_kb(edge_pixels: int) -> None:
    samples = bytes(Random(1).choices([0, 255], k=3 * edge_pixels**2))
    content = build_image_bytes("PNG", Image.frombytes("RGB", (edge_pixels, edge_pixels), samples))

    assert len(encode_image(BytesIO(content)).card) <= 40_000


@pytest.mark.parametrize("size", [(8001, 8000), (100_000, 100_000), (1, 60_000_000)])
def test_decompression_bomb_is_refused_from_its_header(size: tuple[int, int]) -> None:
    with pytest.raises(ImageTooLargeError, match="64000000 pixels"):
        encode_image(BytesIO(build_png_with_declared_size(*size)))


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"<svg xmlns='http://www.w3.org/2000/svg'/>",
        build_image_bytes("GIF"),
        build_image_bytes("JPEG")[:-100],
        build_image_bytes("PNG")[:60],
        build_image_bytes("WEBP")[:40],
        build_image_bytes("HEIF")[:-20],
    ],
    ids=["empty", "svg", "gif", "cut jpeg", "cut png", "cut webp", "cut heic"],
)
def test_other_content_is_unsupported(content: bytes) -> None:
    with pytest.raises(UnsupportedImageError):
        encode_image(BytesIO(content))

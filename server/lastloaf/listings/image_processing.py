"""Conversion of an uploaded image to the two stored JPEG sizes."""

from io import BytesIO
from typing import IO, NamedTuple

from PIL import Image, ImageCms, ImageOps
from pillow_heif import register_heif_opener

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
MAX_PIXEL_COUNT = 64_000_000
# Decoders allocate per row too, so a very narrow image can cost more than its pixel count implies.
MAX_EDGE_PIXELS = 30_000
FULL_EDGE_PIXELS = 1600
FULL_QUALITY = 82
MAX_CARD_BYTES = 40_000
# (longest edge, JPEG quality), best first. The last one fits MAX_CARD_BYTES even for pure noise.
CARD_ENCODINGS = ((720, 78), (640, 68), (560, 58), (480, 50), (360, 45), (240, 40))

register_heif_opener(thumbnails=False)


class UnsupportedImageError(Exception):
    pass


class ImageTooLargeError(Exception):
    pass


class EncodedImage(NamedTuple):
    card: bytes
    full: bytes


def encode_image(file: IO[bytes]) -> EncodedImage:
    """Return upright sRGB JPEGs without metadata. The content decides the input format."""
    try:
        image = _decode_image(file)
    except (Image.DecompressionBombError, Image.DecompressionBombWarning) as error:
        raise ImageTooLargeError(f"file exceeds {MAX_PIXEL_COUNT} pixels") from error
    # Pillow and libheif report corrupt input through all of these.
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        raise UnsupportedImageError("file is not a valid JPEG, PNG, WebP or HEIC image") from error
    return EncodedImage(card=_encode_card(image), full=_encode_jpeg(image, FULL_QUALITY))


def _decode_image(file: IO[bytes]) -> Image.Image:
    image: Image.Image = Image.open(file, formats=ACCEPTED_FORMATS)
    _check_dimensions(*image.size)
    if image.mode == "I;16":
        # convert() clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256).convert("L")
    if image.mode in ("1", "P") or "transparency" in image.info:
        image = image.convert("RGBA")
    image.thumbnail((FULL_EDGE_PIXELS, FULL_EDGE_PIXELS), reducing_gap=1.5)
    return _convert_to_srgb(ImageOps.exif_transpose(image))


def _check_dimensions(width: int, height: int) -> None:
    if width * height > MAX_PIXEL_COUNT or max(width, height) > MAX_EDGE_PIXELS:
        raise ImageTooLargeError(
            f"file is {width}x{height} pixels; the limits are {MAX_PIXEL_COUNT} pixels in total "
            f"and {MAX_EDGE_PIXELS} per edge"
        )


def _convert_to_srgb(image: Image.Image) -> Image.Image:
    # Pasting onto a new image flattens transparency and leaves all metadata behind.
    flattened_image = Image.new("RGB", image.size, "white")
    rgba_image = image.convert("RGBA")
    flattened_image.paste(rgba_image, mask=rgba_image)
    if icc_profile := image.info.get("icc_profile"):
        try:
            ImageCms.profileToProfile(
                flattened_image, BytesIO(icc_profile), ImageCms.createProfile("sRGB"), inPlace=True
            )
        except ImageCms.PyCMSError:
            # A corrupt or non-RGB profile costs colour accuracy only.
            return flattened_image
    return flattened_image


def _encode_card(image: Image.Image) -> bytes:
    card_image = image.copy()
    for edge_pixels, quality in CARD_ENCODINGS:
        card_image.thumbnail((edge_pixels, edge_pixels))
        content = _encode_jpeg(card_image, quality)
        if len(content) <= MAX_CARD_BYTES:
            break
    return content


def _encode_jpeg(image: Image.Image, quality: int) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=quality, optimize=True, progressive=True)
    return output.getvalue()

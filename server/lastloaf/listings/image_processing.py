"""Conversion of an uploaded image to the two stored JPEG sizes."""

from io import BytesIO
from math import ceil
from typing import IO, NamedTuple

from PIL import Image, ImageCms, ImageOps
from pillow_heif import register_heif_opener

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
MAX_PIXEL_COUNT = 64_000_000
# Decoders allocate per row too, so a very narrow image can cost more than its pixel count implies.
MAX_EDGE_PIXELS = 30_000
FULL_EDGE_PIXELS = 1600
FULL_QUALITY = 82
STRIP_ROW_COUNT = 32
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
        image = decode_image(file)
    except (Image.DecompressionBombError, Image.DecompressionBombWarning) as error:
        raise ImageTooLargeError(f"file exceeds {MAX_PIXEL_COUNT} pixels") from error
    # Pillow and libheif report corrupt input through all of these.
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        raise UnsupportedImageError("file is not a valid JPEG, PNG, WebP or HEIC image") from error
    return EncodedImage(card=encode_card(image), full=encode_jpeg(image, FULL_QUALITY))


def decode_image(file: IO[bytes]) -> Image.Image:
    image: Image.Image = Image.open(file, formats=ACCEPTED_FORMATS)
    check_dimensions(*image.size)
    # Only JPEG can decode at a fraction of its size; other formats ignore this.
    factor = get_reduction_factor(image)
    image.draft(None, (ceil(image.width / factor), ceil(image.height / factor)))
    image = reduce_to_rgba(image)
    image.thumbnail((FULL_EDGE_PIXELS, FULL_EDGE_PIXELS))
    return convert_to_srgb(ImageOps.exif_transpose(image))


def get_reduction_factor(image: Image.Image) -> int:
    return max(1, max(image.size) // FULL_EDGE_PIXELS)


def reduce_to_rgba(image: Image.Image) -> Image.Image:
    """Shrink strip by strip, as converting or resizing a whole image copies it at full size."""
    factor = get_reduction_factor(image)
    reduced_image = Image.new("RGBA", (ceil(image.width / factor), ceil(image.height / factor)))
    strip_height = STRIP_ROW_COUNT * factor
    for top in range(0, image.height, strip_height):
        strip = image.crop((0, top, image.width, min(top + strip_height, image.height)))
        if strip.mode == "I;16":
            # convert() clips 16-bit samples instead of scaling them.
            strip = strip.point(lambda sample: sample / 256).convert("L")
        reduced_image.paste(strip.convert("RGBA").reduce(factor), (0, top // factor))
    reduced_image.info = image.info
    return reduced_image


def check_dimensions(width: int, height: int) -> None:
    if width * height > MAX_PIXEL_COUNT or max(width, height) > MAX_EDGE_PIXELS:
        raise ImageTooLargeError(
            f"file is {width}x{height} pixels; the limits are {MAX_PIXEL_COUNT} pixels in total "
            f"and {MAX_EDGE_PIXELS} per edge"
        )


def convert_to_srgb(image: Image.Image) -> Image.Image:
    # Pasting onto a new image flattens transparency and leaves all metadata behind.
    flattened_image = Image.new("RGB", image.size, "white")
    flattened_image.paste(image, mask=image)
    if icc_profile := image.info.get("icc_profile"):
        try:
            ImageCms.profileToProfile(
                flattened_image, BytesIO(icc_profile), ImageCms.createProfile("sRGB"), inPlace=True
            )
        except ImageCms.PyCMSError:
            # A corrupt or non-RGB profile costs colour accuracy only.
            return flattened_image
    return flattened_image


def encode_card(image: Image.Image) -> bytes:
    card_image = image.copy()
    for edge_pixels, quality in CARD_ENCODINGS:
        card_image.thumbnail((edge_pixels, edge_pixels))
        content = encode_jpeg(card_image, quality)
        if len(content) <= MAX_CARD_BYTES:
            break
    return content


def encode_jpeg(image: Image.Image, quality: int) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=quality, optimize=True, progressive=True)
    return output.getvalue()

import io

from PIL import Image


def create_image(size=(64, 48), image_format="JPEG", mode="RGB", **save_options):
    """Return the bytes of a gradient image. `save_options` go to `Image.save`."""
    gradient = Image.linear_gradient("L").resize(size)
    image = Image.merge("RGB", (gradient, gradient.rotate(180), Image.new("L", size, 220)))
    output = io.BytesIO()
    image.convert(mode).save(output, image_format, **save_options)
    return output.getvalue()


def open_image(content):
    return Image.open(io.BytesIO(content))

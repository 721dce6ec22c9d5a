from io import BytesIO

from PIL import Image


def build_image(size=(40, 20), image_format="JPEG", mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()


def build_upload(content=None, purpose="receipt"):
    return {"purpose": purpose, "file": (BytesIO(content or build_image()), "photo.jpg")}


def create_media(api, content=None, purpose="receipt"):
    return api.post("/media", data=build_upload(content, purpose))

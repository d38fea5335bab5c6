import json
from collections.abc import Iterable
from typing import Any
from uuid import UUID

from dev.app import REPOSITORY_DIRECTORY
from samplecase.media.services import prepare_image, save_media

DEMO_DIRECTORY = REPOSITORY_DIRECTORY / "dev" / "demo"


def read_demo_json(relative_path: str) -> Any:
    return json.loads((DEMO_DIRECTORY / relative_path).read_text("utf-8"))


def store_demo_images(company_id: UUID, relative_paths: Iterable[str]) -> list[UUID]:
    images = []
    for relative_path in relative_paths:
        with (DEMO_DIRECTORY / relative_path).open("rb") as stream:
            images.append(prepare_image(company_id, stream))
    return [media.id for media in save_media(company_id, images)]

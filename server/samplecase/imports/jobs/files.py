"""A job's files. They are under MEDIA_DIRECTORY, which the web server and the worker share."""

import hashlib
import shutil
from pathlib import Path
from typing import IO

from samplecase.imports.models import ImportJob
from samplecase.limits import MAX_FILE_BYTES, MAX_IMPORT_BYTES
from samplecase.media.storage import move_into_storage, receive_file, resolve_path

UPLOAD_DIRECTORY = "uploads"
SPREADSHEET = f"{UPLOAD_DIRECTORY}/spreadsheet"
PHOTO_DIRECTORY = f"{UPLOAD_DIRECTORY}/photos"
PROBLEM_ROWS = "problem-rows.xlsx"
NAME_SUFFIX = ".name"


def build_job_path(job: ImportJob, name: str) -> str:
    return f"{job.company_id}/imports/{job.id}/{name}"


def resolve_job_path(job: ImportJob, name: str) -> Path:
    return resolve_path(build_job_path(job, name))


def store_spreadsheet(job: ImportJob, stream: IO[bytes]) -> None:
    with receive_file(stream, max_bytes=MAX_IMPORT_BYTES) as file:
        move_into_storage(file.temporary_path, build_job_path(job, SPREADSHEET))


def store_photo_file(job: ImportJob, file_name: str, stream: IO[bytes]) -> None:
    """Stores a photo or an archive. file_name goes into a file beside it, never into a path."""
    path = build_job_path(
        job, f"{PHOTO_DIRECTORY}/{hashlib.sha256(file_name.encode()).hexdigest()}"
    )
    with receive_file(stream, max_bytes=MAX_FILE_BYTES) as file:
        move_into_storage(file.temporary_path, path)
    resolve_path(path + NAME_SUFFIX).write_text(file_name, encoding="utf-8")


def list_photo_files(job: ImportJob) -> list[tuple[str, Path]]:
    name_paths = resolve_job_path(job, PHOTO_DIRECTORY).glob(f"*{NAME_SUFFIX}")
    return [(path.read_text(encoding="utf-8"), path.with_suffix("")) for path in name_paths]


def delete_uploads(job: ImportJob) -> None:
    shutil.rmtree(resolve_job_path(job, UPLOAD_DIRECTORY), ignore_errors=True)


def delete_job_files(job: ImportJob) -> None:
    shutil.rmtree(resolve_job_path(job, ""), ignore_errors=True)

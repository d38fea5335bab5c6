import hashlib
import shutil
from io import BytesIO

import pytest
from sqlalchemy import select

from samplecase.database import db
from samplecase.media.models import Media
from samplecase.media.storage import resolve_path
from samplecase.queries import count_rows
from tests.factories import build_image_bytes
from tests.imports.support import build_archive, build_workbook, list_problems

RED, GREEN, BLUE = (build_image_bytes(color=color) for color in ("red", "green", "blue"))
PICTURE_ROWS = [["Code", "Name", "Photo"], ["A", "Mug"], ["B", "Bowl"]]


def list_photos(importer, code):
    photos = {hashlib.sha256(photo).hexdigest(): photo for photo in (RED, GREEN, BLUE)}
    image_ids = importer.load_products()[code].image_ids
    return [photos[db.session.get(Media, image_id).content_hash] for image_id in image_ids]


def list_unused_photos(report):
    return [(photo.name, photo.reason) for photo in report.unused_photos]


@pytest.mark.parametrize(
    "name",
    [
        "MG-101.png",
        "mg-101_01.PNG",
        "MG-101 (2).png",
        "MG-101-OAT.png",
        "2000001010013.png",
        "MG-101/1.png",
        "MG-101 Everyday Mug.png",
        "MG-101_side.png",
        "MG-101-back.png",
        "MG101b.png",
        "MG-101主图.png",
        "MG-101 - Copy.png",
        "MG-101.jpg.png",
        "Sage mug MG-101.png",
        "MG-101 Everyday Mug/IMG_2041.png",
        "Everyday Mug.png",
    ],
)
def test_photo_is_matched_by_its_name(sample_importer, name):
    sample_importer.import_file(None, photos={name: RED})

    assert list_photos(sample_importer, "MG-101") == [RED]


@pytest.mark.parametrize("name", ["MG-101-XL.png", "MG-10-1.png", "MG-1011.png", "Photo 0042.png"])
def test_photo_with_a_similar_name_is_not_matched(sample_importer, name):
    report = sample_importer.import_file(None, photos={name: RED})

    assert list_unused_photos(report) == [(name, "unmatched")]


def test_name_of_several_products_matches_no_photo(importer):
    report = importer.import_file("Code,Name\nA,Mug\nB,Mug", photos={"Mug.png": RED})

    assert list_unused_photos(report) == [("Mug.png", "unmatched")]


def test_front_view_precedes_the_other_views(importer):
    importer.import_file("Code,Name\nA1,Mug", photos={"A1-back.png": GREEN, "A1-front.png": RED})

    assert list_photos(importer, "A1") == [RED, GREEN]


def test_heic_photo_is_listed_as_such(sample_importer):
    report = sample_importer.import_file(None, photos={"MG-101.HEIC": b"\0\0\0\x18ftypheic"})

    assert list_unused_photos(report) == [("MG-101.HEIC", "heic")]


def test_photo_of_a_skipped_row_is_not_listed_as_misnamed(importer):
    report = importer.import_file("Code,Name,Price\nA,Mug,ask", photos={"A.png": RED})

    assert list_unused_photos(report) == [("A.png", "not_taken")]


def test_photos_follow_their_numbers(importer):
    importer.import_file(
        "Code,Name\nA,Mug", photos={"A-10.png": BLUE, "A-2.png": GREEN, "A.png": RED}
    )

    assert list_photos(importer, "A") == [RED, GREEN, BLUE]


def test_whole_name_is_preferred_to_a_code_with_a_number(importer):
    importer.import_file("Code,Name\nA,Mug\nA-2,Bowl", photos={"A-2.png": RED})

    assert (list_photos(importer, "A"), list_photos(importer, "A-2")) == ([], [RED])


def test_images_column_is_matched_by_file_name(importer):
    cell = r"https://shop.example/files/side%20view.png?v=3; C:\Photos\Front.png"

    importer.import_file(
        f"Code,Name,Images\nA,Mug,{cell}", photos={"front.png": RED, "side view.png": GREEN}
    )

    assert list_photos(importer, "A") == [GREEN, RED]


def test_listed_photos_replace_the_stored_ones(importer):
    importer.import_file("Code,Name\nA,Mug", photos={"A.png": RED})

    importer.import_file("Code,Images\nA,new.png", photos={"new.png": GREEN})

    assert list_photos(importer, "A") == [GREEN]


def test_missing_photo_leaves_the_stored_ones(importer):
    importer.import_file("Code,Name\nA,Mug", photos={"A.png": RED})

    report = importer.import_file("Code,Images\nA,old.png;new.png", photos={"new.png": GREEN})

    assert list_problems(report) == [(2, "missing_photo")]
    assert list_photos(importer, "A") == [RED, GREEN]


@pytest.mark.parametrize(("name", "expected"), [("A.png", [GREEN]), ("A-2.png", [RED, GREEN])])
def test_only_a_set_with_the_first_photo_replaces_the_stored_ones(importer, name, expected):
    importer.import_file("Code,Name\nA,Mug", photos={"A.png": RED})

    importer.import_file(None, photos={name: GREEN})

    assert list_photos(importer, "A") == expected


def test_photo_with_a_description_is_added_to_the_stored_ones(sample_importer):
    sample_importer.import_file(None, photos={"MG-101.png": RED})

    sample_importer.import_file(None, photos={"MG-101 side.png": GREEN})

    assert list_photos(sample_importer, "MG-101") == [RED, GREEN]


def test_same_photo_creates_no_new_media(importer):
    importer.import_file("Code,Name\nA,Mug\nB,Bowl", photos={"A.png": RED, "B.png": RED})

    report = importer.import_file(None, photos={"A.png": RED})

    assert (report.products.unchanged, count_rows(select(Media))) == (1, 1)


def test_archive_is_read_without_its_system_files(importer):
    archive = build_archive(
        {"photos/A.png": RED, "__MACOSX/photos/._A.png": "x", "photos/Thumbs.db": "x"}
    )

    report = importer.import_file("Code,Name\nA,Mug", photos={"photos.zip": archive})

    assert (list_photos(importer, "A"), report.unused_photos) == ([RED], [])


@pytest.mark.parametrize(
    "archive",
    [
        pytest.param(build_archive({"陶瓷马克杯.png": RED}), id="UTF-8"),
        pytest.param(
            build_archive({"@@@@@@@@@@.png": RED}).replace(b"@" * 10, "陶瓷马克杯".encode("gbk")),
            id="GBK",
        ),
    ],
)
def test_archive_keeps_its_chinese_names(importer, archive):
    importer.import_file("名称,单价\n陶瓷马克杯,5", photos={"photos.zip": archive})

    assert list_photos(importer, "陶瓷马克杯") == [RED]


def test_unused_photos_and_products_without_one_are_listed(importer):
    photos = {"A.png": RED, "B.png": b"not an image", "C.png": GREEN, "more.zip": b"damaged"}

    report = importer.import_file("Code,Name\nA,Mug\nB,Bowl", photos=photos)

    assert list_unused_photos(report) == [
        ("B.png", "unreadable"),
        ("C.png", "unmatched"),
        ("more.zip", "unreadable"),
    ]
    assert [product.code for product in report.products_without_photo] == ["B"]


def test_truncated_photo_does_not_stop_the_import(importer):
    report = importer.import_file("Code,Name\nA,Mug", photos={"A.png": GREEN[:50], "A-2.png": RED})

    assert (list_unused_photos(report), list_photos(importer, "A")) == (
        [("A.png", "unreadable")],
        [RED],
    )


def test_archive_member_above_the_image_limit_is_refused(importer):
    archive = build_archive({"A.png": RED + bytes(40 * 1024 * 1024)})

    report = importer.import_file("Code,Name\nA,Mug", photos={"photos.zip": archive})

    assert list_unused_photos(report) == [("A.png", "too_large")]


@pytest.mark.parametrize("y_offset", [5, -5])
def test_floating_picture_belongs_to_the_row_that_it_mostly_covers(importer, y_offset):
    def add_picture(_workbook, worksheet):
        worksheet.set_row_pixels(2, 60)
        worksheet.insert_image("C3", "red.png", {"image_data": BytesIO(RED), "y_offset": y_offset})

    importer.import_file(build_workbook(PICTURE_ROWS, add_picture))

    assert (list_photos(importer, "A"), list_photos(importer, "B")) == ([], [RED])


def test_picture_in_an_excel_cell_belongs_to_its_row(importer):
    def add_pictures(_workbook, worksheet):
        worksheet.embed_image("C2", "red.png", {"image_data": BytesIO(RED)})
        worksheet.embed_image("C3", "green.png", {"image_data": BytesIO(GREEN)})

    importer.import_file(build_workbook(PICTURE_ROWS, add_pictures))

    assert (list_photos(importer, "A"), list_photos(importer, "B")) == ([RED], [GREEN])


def test_picture_in_a_wps_cell_belongs_to_its_row(importer):
    formula = '=DISPIMG("ID_1",1)'
    workbook = build_workbook(
        PICTURE_ROWS, lambda _, sheet: sheet.write_formula("C3", formula, None, formula)
    )
    namespace = "http://schemas.openxmlformats.org/officeDocument/2006/relationships"
    parts = {
        "xl/cellimages.xml": f'<cellImages xmlns:r="{namespace}"><cellImage><pic>'
        '<cNvPr name="ID_1"/><blip r:embed="rId1"/></pic></cellImage></cellImages>',
        "xl/_rels/cellimages.xml.rels": "<Relationships>"
        '<Relationship Id="rId1" Target="media/image1.png"/></Relationships>',
        "xl/media/image1.png": RED,
    }

    importer.import_file(build_archive(parts, base=workbook))

    assert (list_photos(importer, "A"), list_photos(importer, "B")) == ([], [RED])


def test_importing_a_photo_again_restores_its_lost_files(importer, company, api):
    importer.import_file("Code,Name\nA,Mug", photos={"A.png": RED})
    shutil.rmtree(resolve_path(str(company.id)))

    importer.import_file(None, photos={"A.png": RED})

    [image_id] = importer.load_products()["A"].image_ids
    assert api.get(f"/media/{image_id}").status_code == 200

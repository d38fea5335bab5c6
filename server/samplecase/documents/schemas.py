from uuid import UUID

from samplecase.schemas import Schema, Timestamp


class DocumentSchema(Schema):
    id: UUID
    folder: str
    """A path separated by "/"; empty for the library's root."""
    title: str
    file_name: str
    file_type: str
    """The lowercase file extension, without the dot."""
    content_type: str
    url: str
    size: int
    """In bytes."""
    version: int
    """Incremented when the file is replaced, not when the document is renamed or moved."""
    search_text: str
    """The normalized words of title, folder and fileName, with pinyin."""
    created_at: Timestamp
    updated_at: Timestamp

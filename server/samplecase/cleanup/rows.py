"""Deletes the rows that would otherwise accumulate. Business records are never deleted."""

from datetime import timedelta

from sqlalchemy import delete, func

from samplecase.accounts.models import DeviceSession
from samplecase.clients.models import ProcessedMutation
from samplecase.config import SESSION_LIFETIME
from samplecase.database import db
from samplecase.mail.models import OutgoingEmail

# A later replay of the edit is treated as an outdated one, which loses nothing.
MUTATION_RETENTION_PERIOD = timedelta(days=365)
# Without a mail server, every email would stay in the outbox.
EMAIL_RETRY_PERIOD = timedelta(days=30)


def delete_expired_rows() -> None:
    for start_time, lifetime in (
        (DeviceSession.renewed_at, SESSION_LIFETIME),
        (ProcessedMutation.created_at, MUTATION_RETENTION_PERIOD),
        (OutgoingEmail.created_at, EMAIL_RETRY_PERIOD),
    ):
        db.session.execute(delete(start_time.table).where(start_time < func.now() - lifetime))

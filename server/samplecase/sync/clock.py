from uuid import UUID

from sqlalchemy import func, select

from samplecase.database import db
from samplecase.sync.models import SyncGroup


def lock_sync_groups(company_id: UUID, *groups: SyncGroup) -> None:
    """Serializes the company's writers of groups until this transaction ends.

    The lock makes updated_at order equal commit order, so a paging reader skips no row. Call this
    before reading or changing the rows; a write without it raises. Pass all of a transaction's
    groups in the first call, since two transactions that lock in opposite order deadlock.
    Locking a group again is harmless.
    """
    for group in sorted(groups):
        is_newly_locked = db.session.scalar(select(func.lock_sync_group(company_id, group.value)))
        if is_newly_locked:
            # The previous lock holder may have changed objects that this session has loaded.
            db.session.expire_all()

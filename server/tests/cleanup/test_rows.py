from datetime import timedelta
from unittest.mock import patch

import pytest
from sqlalchemy import select, update

from samplecase.accounts.models import DeviceSession
from samplecase.cleanup.tasks import delete_unused_files
from samplecase.clients.models import ProcessedMutation
from samplecase.database import db
from samplecase.mail.models import OutgoingEmail
from samplecase.mail.smtp import mail
from samplecase.queries import count_rows
from tests.api_requests import build_mutation, log_in, push_client, request_password_reset


def backdate_rows(column, *, days):
    db.session.execute(update(column.table).values({column.name: column - timedelta(days=days)}))
    db.session.commit()


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (31, 0)])
def test_session_is_deleted_after_30_days(anonymous_api, salesperson, age_days, expected_count):
    log_in(anonymous_api, salesperson.email)
    backdate_rows(DeviceSession.renewed_at, days=age_days)

    delete_unused_files()

    assert count_rows(select(DeviceSession)) == expected_count


def test_refresh_extends_the_session(anonymous_api, salesperson):
    refresh_token = log_in(anonymous_api, salesperson.email).json["refreshToken"]
    headers = {"Authorization": f"Bearer {refresh_token}"}
    backdate_rows(DeviceSession.renewed_at, days=20)
    anonymous_api.post("/auth/refresh", headers=headers)
    backdate_rows(DeviceSession.renewed_at, days=20)

    delete_unused_files()

    assert anonymous_api.post("/auth/refresh", headers=headers).status_code == 200


@pytest.mark.parametrize(("age_days", "expected_count"), [(364, 1), (366, 0)])
def test_processed_mutation_is_deleted_after_a_year(api, age_days, expected_count):
    push_client(api, build_mutation())
    backdate_rows(ProcessedMutation.created_at, days=age_days)

    delete_unused_files()

    assert count_rows(select(ProcessedMutation)) == expected_count


def test_replay_of_a_deleted_mutation_keeps_a_later_edit(api):
    mutation = build_mutation(name="Lin Trading")
    base_updated_at = push_client(api, mutation)["appliedUpdatedAt"]
    push_client(
        api, build_mutation(id=mutation["id"], name="Lin Ltd", baseUpdatedAt=base_updated_at)
    )
    backdate_rows(ProcessedMutation.created_at, days=366)
    delete_unused_files()

    assert push_client(api, mutation)["client"]["name"] == "Lin Ltd"


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (31, 0)])
def test_unsent_email_is_deleted_after_30_days(anonymous_api, admin, age_days, expected_count):
    with patch.object(mail, "send", side_effect=ConnectionRefusedError):
        request_password_reset(anonymous_api, admin.email)
    backdate_rows(OutgoingEmail.created_at, days=age_days)

    delete_unused_files()

    assert count_rows(select(OutgoingEmail)) == expected_count

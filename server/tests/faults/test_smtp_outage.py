import re

import pytest
from celery import Celery
from django.db import connection

from rowpress.core.models import PendingEmail
from rowpress.core.tasks import deliver_pending_emails
from tests.faults.processes import wait_until

pytestmark = pytest.mark.xdist_group("cluster")

EMAIL = "invitee@example.com"


def test_sign_in_code_arrives_once_smtp_recovers(cluster, clients):
    cluster.smtp.is_available = False
    assert clients[0].post("/auth/code", json={"email": EMAIL}).status_code == 202
    wait_until(lambda: cluster.smtp.refusal_count)

    cluster.smtp.is_available = True

    [message] = wait_until(lambda: cluster.smtp.list_messages(EMAIL))
    code = re.search(r"\d{6}", message["Subject"])[0]
    assert clients[1].post("/auth/session", json={"email": EMAIL, "code": code}).status_code == 200


def test_invitation_arrives_once_when_retries_and_the_schedule_overlap(cluster, clients, database):
    cluster.smtp.is_available = False
    invitation = {"databaseId": str(database.id), "invitedEmail": EMAIL, "role": "viewer"}
    assert clients[0].post("/members", json=invitation).status_code == 201
    wait_until(lambda: cluster.smtp.refusal_count)

    cluster.smtp.is_available = True
    with Celery(broker=cluster.redis_url, set_as_current=False) as scheduler:
        for _ in range(2):
            scheduler.send_task(deliver_pending_emails.name, queue=connection.settings_dict["NAME"])

    wait_until(lambda: not PendingEmail.objects.exists())
    assert len(cluster.smtp.list_messages(EMAIL)) == 1

from belfry.entrypoints.jobs import JOBS


def count_mailbox_tasks(runtime):
    [job] = [job for job in JOBS if job.name == "read_email_replies"]
    with runtime.begin_transaction() as transaction:
        return job.due_work(transaction)


def test_mailbox_is_polled_when_imap_is_configured(smtp_server, runtime):
    assert count_mailbox_tasks(runtime) == 1


def test_mailbox_is_not_polled_without_imap(runtime):
    assert count_mailbox_tasks(runtime) == 0

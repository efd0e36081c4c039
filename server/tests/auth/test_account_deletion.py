from tests.support.device import get_error
from tests.support.processes import wait_until


def list_tables_containing(deployment, text):
    tables = deployment.execute_sql("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    return [
        table
        for (table,) in tables
        if deployment.execute_sql(f"SELECT 1 FROM {table} t WHERE t::text LIKE %s", f"%{text}%")
    ]


def test_deleted_account_cannot_sign_in(surveyor, guest):
    assert surveyor.delete("/account").status_code == 204

    assert surveyor.get("/sync/pull").status_code == 401
    assert guest.request_login(surveyor.member["email"]).status_code == 401


def test_account_deletion_keeps_company_records(admin, surveyor, records):
    surveyor.delete("/account")

    assert records["opening"]["id"] in admin.pull_records()


def test_account_deletion_erases_name_and_email(admin, guest, deployment):
    code = admin.create_invite(email="erased@example.com")
    fields = {"email": "erased@example.com", "display_name": "Erased Name"}
    guest.store_tokens(guest.request_signup(invite_code=code, **fields))

    guest.delete("/account")

    assert list_tables_containing(deployment, "erased@example.com") == []
    assert list_tables_containing(deployment, "Erased Name") == []


def test_last_admin_must_confirm(admin, surveyor):
    assert get_error(admin.delete("/account")) == (409, "confirmation_required")
    assert surveyor.get("/sync/pull").status_code == 200


def test_confirmation_keeps_company_that_has_another_admin(admin):
    second_admin = admin.add_member("admin")

    admin.delete_company()

    assert second_admin.get("/members").json() == [second_admin.member]


def test_company_deletion_leaves_no_row_or_file(admin, surveyor, records, deployment, worker):
    company_id = admin.member["company_id"]
    admin.create_invite()
    admin.upload_file(records["opening"]["id"]).raise_for_status()
    assert len(list((deployment.media_directory / company_id).iterdir())) == 1

    admin.delete_company()
    wait_until(lambda: not list_tables_containing(deployment, company_id))

    assert not (deployment.media_directory / company_id).exists()
    assert list_tables_containing(deployment, surveyor.member["user_id"]) == []
    assert surveyor.get("/sync/pull").status_code == 401


def test_company_deletion_spares_other_company(admin, other_admin, records, deployment, worker):
    object_key = admin.upload_file(records["opening"]["id"]).json()["object_key"]
    expected_records = admin.pull_records()
    other_admin.save_records(*records.values())

    other_admin.delete_company()
    wait_until(lambda: not list_tables_containing(deployment, other_admin.member["company_id"]))

    assert admin.pull_records() == expected_records
    assert admin.get(f"/media/{object_key}").status_code == 200

from mitreline.auth import tasks
from mitreline.auth.passwords import create_reset_code
from mitreline.database import begin_transaction


def test_purge_deletes_only_expired_logins(admin, surveyor, deployment):
    statement = "UPDATE logins SET expires_at = now() WHERE user_id = %s"
    deployment.execute_sql(statement, surveyor.member["user_id"])

    tasks.purge_expired_credentials()

    assert surveyor.request_refresh(surveyor.tokens["refresh_token"]).status_code == 401
    assert admin.request_refresh(admin.tokens["refresh_token"]).status_code == 200


def test_purge_deletes_only_invites_that_expired_over_a_week_ago(admin, deployment):
    old_code, recent_code = admin.create_invite(), admin.create_invite()
    statement = "UPDATE invites SET expires_at = now() - %s::interval WHERE code = %s"
    deployment.execute_sql(statement, "8 days", old_code)
    deployment.execute_sql(statement, "6 days", recent_code)

    tasks.purge_expired_credentials()

    query = "SELECT code FROM invites WHERE company_id = %s"
    assert deployment.execute_sql(query, admin.member["company_id"]) == [(recent_code,)]


def test_purge_deletes_expired_reset_codes(admin, deployment):
    with begin_transaction() as session:
        create_reset_code(session, admin.member["email"])
    deployment.execute_sql("UPDATE password_resets SET expires_at = now()")

    tasks.purge_expired_credentials()

    assert deployment.execute_sql("SELECT * FROM password_resets") == []

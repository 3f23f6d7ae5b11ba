import html
import re

from tests.support.api import EMAIL, get_wrong_code
from tests.support.inventory import load_inventory


def get_section_id(entry):
    if entry["storage"] != "server":
        return entry["storage"]
    return "linked" if entry["linked"] else "unlinked"


def parse_policy(page):
    """Return (section id, label, purpose, retention) for each entry on the page."""
    entry_pattern = r'<dt>(.*?)</dt>\s*<dd>(.*?)</dd>\s*<dd class="retention">Kept: (.*?)</dd>'
    return {
        (section_id, *map(html.unescape, values))
        for section_id, section in re.findall(r'<section id="(\w+)">(.*?)</section>', page, re.S)
        for values in re.findall(entry_pattern, section)
    }


def confirm_deletion(client, code):
    return client.post("/delete-account/confirm", data={"email": EMAIL, "code": code})


async def test_the_privacy_policy_agrees_with_the_data_inventory(client):
    page = (await client.get("/privacy")).text

    assert parse_policy(page) == {
        (get_section_id(entry), entry["label"], entry["purpose"], entry["retention"])
        for entry in load_inventory()
    }, "Run `npm run generate:api` after changing the inventory"


async def test_the_deletion_page_deletes_an_account_by_code(client, user, mail_server):
    await client.post("/delete-account", data={"email": " Sam@Example.com "})

    response = await confirm_deletion(client, mail_server.get_last_code())

    assert "Your account is deleted" in response.text
    assert (await client.get("/account", headers=user.headers)).status_code == 401


async def test_a_wrong_code_deletes_nothing(client, user, request_code):
    response = await confirm_deletion(client, get_wrong_code(await request_code()))

    assert "That code isn't right" in html.unescape(response.text)
    assert (await client.get("/account", headers=user.headers)).status_code == 200


async def test_the_deletion_page_creates_no_account(client, request_code, run_sql):
    response = await confirm_deletion(client, await request_code())

    assert "There is no such account" in response.text
    assert await run_sql("SELECT uid FROM accounts") == []


async def test_an_invalid_address_stays_in_its_field_as_text(client):
    response = await client.post("/delete-account", data={"email": '"><b>sam'})

    assert 'value="&#34;&gt;&lt;b&gt;sam"' in response.text
    assert "Enter a valid email address" in response.text


async def test_a_resent_code_deletes_the_account(client, user, mail_server):
    await client.post("/delete-account/resend", data={"email": EMAIL})

    response = await confirm_deletion(client, mail_server.get_last_code())

    assert "Your account is deleted" in response.text


async def test_a_failed_resend_keeps_the_code_form(client, mail_server):
    mail_server.recipient_reply = "451 Try again later"

    response = await client.post("/delete-account/resend", data={"email": EMAIL})

    assert "We can't send mail right now" in html.unescape(response.text)
    assert 'name="code"' in response.text


async def test_a_reopened_result_page_leads_to_the_form(client):
    response = await client.get("/delete-account/confirm")

    assert response.headers["Location"] == "https://cuestack.example/delete-account"

import asyncio
from collections import Counter

import pytest

from tests.support.api import EMAIL, get_error, get_wrong_code


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


async def test_mails_the_code_as_text_and_html(request_code, mail_server):
    code = await request_code()

    [message] = mail_server.messages
    assert message["To"] == EMAIL
    assert code in message.get_body("plain").get_content()
    assert code in message.get_body("html").get_content()


async def test_the_first_sign_in_creates_a_free_account(client, request_code):
    account = (await verify_code(client, await request_code())).json()["account"]

    assert (account["email"], account["isPro"], account["proExpiresAt"]) == (EMAIL, False, None)


@pytest.mark.parametrize(
    "typed_email", [" Sam@Example.com ", "SAM@EXAMPLE.COM\n", f"\u200b{EMAIL}\xa0"]
)
async def test_a_differently_typed_email_opens_the_same_account(user, sign_in, typed_email):
    assert (await sign_in(typed_email)).uid == user.uid


@pytest.mark.parametrize(
    "email", ["", "sam", "sam@", "a@b.com, c@d.com", f"{EMAIL}\r\nBcc: x@example.com", "a\0@b.com"]
)
async def test_refuses_an_invalid_email(client, mail_server, email):
    response = await client.post("/auth/code", json={"email": email})

    assert get_error(response) == (422, "invalid_email")
    assert mail_server.messages == []


async def test_mails_an_international_domain_in_its_ascii_form(request_code, mail_server):
    await request_code("sam@bücher.example.com")

    assert mail_server.messages[0]["To"] == "sam@xn--bcher-kva.example.com"


@pytest.mark.parametrize("separator", [" ", "-", "\xa0"])
async def test_accepts_a_code_pasted_with_a_separator(client, request_code, separator):
    code = await request_code()

    assert (await verify_code(client, f"{code[:3]}{separator}{code[3:]}\n")).status_code == 200


async def test_accepts_a_code_typed_in_arabic_digits(client, request_code):
    code = "".join(chr(0x660 + int(digit)) for digit in await request_code())

    assert (await verify_code(client, code)).status_code == 200


async def test_a_code_works_once(client, request_code):
    code = await request_code()
    await verify_code(client, code)

    assert get_error(await verify_code(client, code)) == (400, "code_expired")


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 400)])
async def test_a_code_expires_after_ten_minutes(
    client, request_code, run_sql, age_minutes, expected_status
):
    code = await request_code()
    await run_sql(
        f"UPDATE sign_in_codes SET expires_at = expires_at - interval '{age_minutes} min'"
    )

    assert (await verify_code(client, code)).status_code == expected_status


async def test_a_code_is_invalid_for_another_email(client, request_code):
    code = await request_code()

    assert (await verify_code(client, code, "kim@example.com")).status_code == 400


async def test_a_new_code_replaces_the_previous_one(client, request_code):
    first_code = await request_code()
    await request_code()

    assert get_error(await verify_code(client, first_code)) == (400, "invalid_code")


async def test_the_fifth_attempt_can_succeed(client, request_code):
    code = await request_code()
    for _ in range(4):
        await verify_code(client, get_wrong_code(code))

    assert (await verify_code(client, code)).status_code == 200


async def test_the_right_code_fails_after_five_wrong_attempts(client, request_code):
    code = await request_code()
    for _ in range(5):
        await verify_code(client, get_wrong_code(code))

    assert get_error(await verify_code(client, code)) == (400, "too_many_attempts")


async def test_concurrent_attempts_do_not_exceed_the_limit(client, request_code):
    wrong_code = get_wrong_code(await request_code())

    responses = await asyncio.gather(*(verify_code(client, wrong_code) for _ in range(20)))

    codes = Counter(response.json()["code"] for response in responses)
    assert codes == {"invalid_code": 5, "too_many_attempts": 15}


async def test_concurrent_sign_ins_create_one_account_and_session(client, request_code, run_sql):
    code = await request_code()

    responses = await asyncio.gather(*(verify_code(client, code) for _ in range(10)))

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 9}
    assert await run_sql("SELECT email FROM accounts, sessions") == [(EMAIL,)]


async def test_stores_neither_the_code_nor_the_address(request_code, run_sql):
    code = await request_code()

    [row] = await run_sql("SELECT email_hmac, code_hmac FROM sign_in_codes")

    assert EMAIL.encode() not in row.email_hmac
    assert code.encode() not in row.code_hmac


async def test_responses_do_not_reveal_whether_an_account_exists(client, user, mail_server):
    async def get_responses(email):
        requested = await client.post("/auth/code", json={"email": email})
        verified = await verify_code(client, get_wrong_code(mail_server.get_last_code()), email)
        return [(response.status_code, response.text) for response in (requested, verified)]

    assert await get_responses(EMAIL) == await get_responses("nobody@example.com")

from dataclasses import dataclass
from urllib.parse import urlsplit

EMAIL = "sam@example.com"
DEVICE_TOKEN = "ab12" * 16


@dataclass
class User:
    """One signed-in device."""

    uid: str
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


@dataclass
class Subscriber(User):
    """A Pro user whose device has registered DEVICE_TOKEN with APNs."""

    hook_path: str
    purchase: object


def get_error(response):
    return response.status_code, response.json()["code"]


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def submit_receipt(client, user, store, receipt):
    body = {"store": store, "receipt": receipt}
    return client.post("/billing/receipts", json=body, headers=user.headers)


def submit_purchase(client, user, purchase):
    return submit_receipt(client, user, purchase.store, purchase.get_receipt())


def register_token(client, user, token, transport="apns", **fields):
    body = {"token": token, "transport": transport, **fields}
    return client.put("/push/token", json=body, headers=user.headers)


async def read_account(client, user):
    return (await client.get("/account", headers=user.headers)).json()


async def read_hook_path(client, user):
    endpoint = (await client.get("/relay", headers=user.headers)).json()
    return urlsplit(endpoint["webhookUrl"]).path

from dataclasses import dataclass

EMAIL = "sam@example.com"


@dataclass
class User:
    """One signed-in device."""

    uid: str
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


def get_error(response):
    return response.status_code, response.json()["code"]

"""Requests that many tests make."""

import re
from uuid import uuid4

from tests.support.factory import PASSWORD


async def post_sign_in(client, login, password=PASSWORD):
    return await client.post("/auth/sign-in", json={"login": login, "password": password})


async def post_redemption(client, entitlement, redemption_id=None):
    body = {"id": str(redemption_id or uuid4()), "entitlementId": str(entitlement.id)}
    return await client.post("/redemptions", json=body)


async def look_up_code(client, text):
    response = await client.get("/lookup", params={"code": text})
    return response.raise_for_status().json()


def get_error(response):
    return response.status_code, response.json()["errorCode"]


def fill_path_parameters(path):
    return re.sub(r"\{\w+\}", str(uuid4()), path)

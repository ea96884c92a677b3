"""Customers and redemptions that give the back office's lists and charts some content."""

import random
from collections.abc import Sequence
from datetime import timedelta

from dev.seed.catalogue import PRESETS
from dev.seed.seeder import Seeder
from tikra.services.sessions import OperatorContext

CUSTOMER_COUNT = 40
MAX_AGE_MINUTES = 9 * 60


async def seed_activity(seeder: Seeder, operators: Sequence[OperatorContext]) -> None:
    generator = random.Random(1)
    for index in range(CUSTOMER_COUNT):
        customer = await seeder.create_customer(f"C-{101001 + index}")
        await seeder.issue_account_code(customer)
        entitlement = await seeder.create_entitlement(customer, generator.choice(PRESETS))
        ages = generator.sample(range(MAX_AGE_MINUTES), k=generator.randint(1, 2))
        for age_minutes in sorted(ages, reverse=True):
            await seeder.redeem_entitlement(
                entitlement, generator.choice(operators), age=timedelta(minutes=age_minutes)
            )

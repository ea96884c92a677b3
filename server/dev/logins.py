"""The test logins. They exist only in a database that this package has seeded."""

PASSWORD = "tikra-dev-password"

OPERATOR_LOGIN = "ruta@example.com"
DISABLED_OPERATOR_LOGIN = "disabled@example.com"
ADMINISTRATOR_LOGIN = "admin@example.com"

"""Business rules, shared by the APIs, the back office, the commands and the worker."""

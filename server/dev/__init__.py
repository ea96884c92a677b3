"""Development tooling. Nothing in the tikra package imports it."""

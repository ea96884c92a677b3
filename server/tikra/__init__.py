"""The Tikra server."""

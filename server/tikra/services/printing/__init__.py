"""Printable A4 sheets of tickets and customer codes."""

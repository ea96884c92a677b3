"""Seed data, created through the services, with dates relative to now."""

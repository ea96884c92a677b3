"""The API that the vending platform's own systems call."""

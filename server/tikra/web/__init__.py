"""HTTP code shared by the staff API, the integration API and the back office."""

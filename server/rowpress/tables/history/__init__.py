"""Reads the change log, and reverts what it records."""

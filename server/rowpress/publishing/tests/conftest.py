import pytest

from rowpress.publishing.tests.factories import create_bookings, create_dishes


@pytest.fixture
def dishes(database):
    return create_dishes(database)


@pytest.fixture
def bookings(database):
    return create_bookings(database)

import pytest

CONTENT = bytes(range(10))


@pytest.fixture
def video_url(upload_file):
    return upload_file("clip.mp4", CONTENT).json()["url"]


@pytest.mark.parametrize(
    ("byte_range", "expected_range", "expected_content"),
    [("0-1", "0-1", CONTENT[:2]), ("4-", "4-9", CONTENT[4:]), ("8-99", "8-9", CONTENT[8:])],
)
def test_range_returns_those_bytes(client, video_url, byte_range, expected_range, expected_content):
    response = client.get(video_url, headers={"Range": f"bytes={byte_range}"})

    assert (response.status_code, response.content) == (206, expected_content)
    assert response["Content-Range"] == f"bytes {expected_range}/10"
    assert response["Content-Length"] == str(len(expected_content))


@pytest.mark.parametrize("byte_range", ["10-", "5-2", "-3", "0-1,4-5", "first"])
def test_other_range_returns_the_whole_file(client, video_url, byte_range):
    response = client.get(video_url, headers={"Range": f"bytes={byte_range}"})

    assert (response.status_code, response.content) == (200, CONTENT)


def test_range_of_an_outdated_version_returns_the_whole_file(client, video_url):
    response = client.get(video_url, headers={"Range": "bytes=4-", "If-Range": '"outdated"'})

    assert (response.status_code, response.content) == (200, CONTENT)

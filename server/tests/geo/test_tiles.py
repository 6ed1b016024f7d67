import pytest
from flask.testing import FlaskClient


def test_tile_is_served_by_its_xyz_address(client: FlaskClient) -> None:
    assert client.get("/tiles/15/5238/12666.png").data.startswith(b"\x89PNG")


@pytest.mark.parametrize("address", ["15/0/0", "999999/0/0", f"15/{10**30}/0"])
def test_tile_outside_the_file_is_not_found(client: FlaskClient, address: str) -> None:
    assert client.get(f"/tiles/{address}.png").status_code == 404


def test_metadata_describes_the_tile_file(client: FlaskClient) -> None:
    assert client.get("/tiles/metadata").json == {
        "bounds": {"west": -122.4646, "south": 37.75334, "east": -122.43164, "north": 37.7794},
        "minZoom": 12,
        "maxZoom": 17,
        "tileSize": 512,
        "attribution": "© OpenStreetMap contributors",
    }

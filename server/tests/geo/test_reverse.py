from flask.testing import FlaskClient


def test_point_in_a_city_is_named_after_it(client: FlaskClient) -> None:
    response = client.get("/geocode/reverse?lat=37.7700&lng=-122.4469")

    assert response.json["name"] == "San Francisco"


def test_point_in_the_ocean_has_no_town(client: FlaskClient) -> None:
    assert client.get("/geocode/reverse?lat=-40&lng=-130").status_code == 404


def test_countries_carry_their_currency_and_time_zones(client: FlaskClient) -> None:
    countries = client.get("/countries?language=es").json["items"]

    assert {
        "countryCode": "DE",
        "name": "Alemania",
        "currency": "EUR",
        "timeZones": ["Europe/Berlin"],
    } in countries

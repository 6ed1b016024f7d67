import pytest
from flask.testing import FlaskClient


def list_labels(client: FlaskClient, query: str, **parameters: str) -> list[str]:
    response = client.get("/geocode", query_string={"query": query, **parameters})
    return [item["label"] for item in response.json["items"]]


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("94117", "94117 San Francisco, California, United States"),
        ("94117-1234", "94117 San Francisco, California, United States"),
        ("sw1a 1aa", "SW1A Westminster Abbey, England, United Kingdom"),
        ("SW1A1AA", "SW1A Westminster Abbey, England, United Kingdom"),
        ("h2x 1y4", "H2X Plateau Mont-Royal Southeast, Quebec, Canada"),
        ("1012 AB", "1012 Amsterdam, North Holland, Netherlands"),
        ("1000001", "100-0001 Chiyoda, Tokyo To, Japan"),
    ],
)
def test_full_postcode_ranks_its_area_first(
    client: FlaskClient, query: str, expected_label: str
) -> None:
    assert list_labels(client, query)[0] == expected_label


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("München", "Munich"),
        ("MUNCHEN", "Munich"),
        ("  san   francisco ", "San Francisco"),
        ("sanfrancisco", "San Francisco"),
        ("saint etienne", "Saint-Étienne"),
        ("lodz", "Łódź"),
        ("東京", "Tokyo"),
    ],
)
def test_town_name_matches_however_it_is_typed(
    client: FlaskClient, query: str, expected_name: str
) -> None:
    assert list_labels(client, query)[0].startswith(expected_name)


def test_repeated_town_name_lists_the_largest_first(client: FlaskClient) -> None:
    assert list_labels(client, "springfield")[:2] == [
        "Springfield, Missouri, United States",
        "Springfield, Massachusetts, United States",
    ]


@pytest.mark.parametrize("query", ["Springfield, IL", "springfield illinois usa"])
def test_region_selects_one_of_several_towns(client: FlaskClient, query: str) -> None:
    assert list_labels(client, query) == ["Springfield, Illinois, United States"]


@pytest.mark.parametrize(("country_code", "expected_town"), [("DE", "Berlin"), ("US", "New York")])
def test_device_region_ranks_first(
    client: FlaskClient, country_code: str, expected_town: str
) -> None:
    assert expected_town in list_labels(client, "10115", countryCode=country_code)[0]


def test_repeated_postcode_lists_the_largest_city_first(client: FlaskClient) -> None:
    labels = list_labels(client, "10115", countryCode="FR")

    assert [label.split(", ")[-1] for label in labels] == ["Germany", "United States", "Estonia"]


def test_country_is_named_in_the_requested_language(client: FlaskClient) -> None:
    assert list_labels(client, "Metz", language="es")[0].endswith("Francia")


def test_former_name_ranks_below_current_names(client: FlaskClient) -> None:
    assert list_labels(client, "Portland")[-1] == "Sandusky, Ohio, United States"


def test_address_resolves_to_its_postcode(client: FlaskClient) -> None:
    assert list_labels(client, "1420 Haight Street, San Francisco, CA 94117") == [
        "94117 San Francisco, California, United States"
    ]


def test_house_number_is_not_taken_for_a_postcode(client: FlaskClient) -> None:
    assert list_labels(client, "1012 rue Serpenoise, Metz") == ["Metz, Grand Est, France"]


@pytest.mark.parametrize("query", ["Nowhereville", "%", "..."])
def test_unknown_query_has_no_candidates(client: FlaskClient, query: str) -> None:
    assert list_labels(client, query) == []

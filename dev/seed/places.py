from typing import NamedTuple


class Place(NamedTuple):
    country: str
    time_zone: str
    lat: float
    lon: float


PLACES = {
    "abisko": Place("SE", "Europe/Stockholm", 68.354, 18.832),
    "accra": Place("GH", "Africa/Accra", 5.556, -0.197),
    "amman": Place("JO", "Asia/Amman", 31.954, 35.911),
    "chamonix": Place("FR", "Europe/Paris", 45.924, 6.869),
    "conwy": Place("GB", "Europe/London", 53.281, -3.829),
    "dingle": Place("IE", "Europe/Dublin", 52.141, -10.269),
    "dublin": Place("IE", "Europe/Dublin", 53.350, -6.260),
    "galway": Place("IE", "Europe/Dublin", 53.271, -9.057),
    "nagano": Place("JP", "Asia/Tokyo", 36.649, 138.195),
    "otago": Place("NZ", "Pacific/Auckland", -45.031, 168.663),
    "patagonia": Place("CL", "America/Punta_Arenas", -51.731, -72.506),
}

const EARTH_RADIUS_KM = 6371.0088;

const toRadians = degrees => (degrees * Math.PI) / 180;

/** Returns the haversine distance, rounded to 0.1 km. */
export const getDistanceKm = (origin, destination) => {
  const haversine =
    Math.sin(toRadians(destination.lat - origin.lat) / 2) ** 2 +
    Math.cos(toRadians(origin.lat)) *
      Math.cos(toRadians(destination.lat)) *
      Math.sin(toRadians(destination.lng - origin.lng) / 2) ** 2;
  const distanceKm =
    2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
  return Math.round(distanceKm * 10) / 10;
};

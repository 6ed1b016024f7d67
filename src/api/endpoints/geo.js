import { api } from '../baseApi';
import { buildGet, getItems } from '../requests';

const geoApi = api.injectEndpoints({
  endpoints: build => ({
    geocode: build.query({
      query: params => buildGet('/geocode', params),
      transformResponse: getItems,
    }),
    reverseGeocode: build.query({
      query: ({ lat, lng }) => buildGet('/geocode/reverse', { lat, lng }),
    }),
    getCountries: build.query({
      query: language => buildGet('/countries', { language }),
      transformResponse: getItems,
    }),
    getTileMetadata: build.query({
      query: () => '/tiles/metadata',
    }),
  }),
});

export const {
  useLazyGeocodeQuery,
  useReverseGeocodeQuery,
  useGetCountriesQuery,
  useGetTileMetadataQuery,
} = geoApi;

import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import ListingEditorScreen from '../../../src/screens/operator/ListingEditorScreen';
import { buildListing, buildOwnStore } from '../../fakes/fixtures';
import { fakeApi, renderScreen } from '../../helpers';
import { fillFields, pressButton } from '../../helpers/interactions';

const CREATE_ROUTE = 'POST /stores/{id}/listings';
const PHOTO_URL = 'https://api.test/photos/1.jpg';
const VALID_FIELDS = {
  Title: 'Rye loaf',
  'Original price': '10',
  'Discounted price': '4,5',
};

const renderEditor = options =>
  renderScreen(ListingEditorScreen, { mode: 'operator', ...options });

const renderWithListing = (listing, params) => {
  fakeApi.on('GET /listings/{id}', listing);
  return renderEditor({ params: { listingId: listing.id, ...params } });
};

const renderWithPickResult = result =>
  renderEditor({ services: { photos: { pickPhotos: async () => result } } });

const chooseLibrary = async () => {
  await pressButton('Add a photo');
  await pressButton(/Choose from library/);
};

// Jest runs as iOS, where the picker opens once the sheet reports its dismissal.
const addPhoto = async () => {
  await chooseLibrary();
  await act(async () => screen.UNSAFE_getByType(Modal).props.onDismiss());
};

const PICKED_PHOTO = {
  status: 'success',
  photos: [{ uri: 'file:///photo.jpg', file: 'photo' }],
};

const getCreatedBody = () => fakeApi.getRequests(CREATE_ROUTE)[0].body;

beforeEach(() => fakeApi.on(CREATE_ROUTE, buildListing(), 201));

test.each([
  ['Publish', 'active'],
  ['Save draft', 'draft'],
])('"%s" creates a listing with status %s', async (buttonName, status) => {
  await renderEditor();
  await fillFields(VALID_FIELDS);

  await pressButton(buttonName);

  expect(getCreatedBody()).toMatchObject({ priceCents: 450, status });
});

test('shows the amount left after the fee', async () => {
  await renderEditor();

  await fillFields(VALID_FIELDS);

  expect(screen.getByText('You get $4.05 each')).toBeOnTheScreen();
});

test('shows the percent saved', async () => {
  await renderEditor();

  await fillFields(VALID_FIELDS);

  expect(screen.getByText('Save 55%')).toBeOnTheScreen();
});

test('a store without payouts cannot publish', async () => {
  await renderEditor({ ownStore: buildOwnStore({ status: 'draft' }) });

  expect(screen.queryByRole('button', { name: 'Publish' })).toBeNull();
});

test('a failed save keeps the input', async () => {
  fakeApi.disconnect(CREATE_ROUTE);
  await renderEditor();
  await fillFields(VALID_FIELDS);

  await pressButton('Publish');

  await screen.findByText(/can’t reach Lastloaf/);
  expect(screen.getByDisplayValue('Rye loaf')).toBeOnTheScreen();
});

test('shows a field error from the server', async () => {
  fakeApi.fail(CREATE_ROUTE, 422, {
    code: 'validationFailed',
    fields: { pickupStart: 'pickupTooSoon' },
  });
  await renderEditor();
  await fillFields(VALID_FIELDS);

  await pressButton('Publish');

  expect(await screen.findByText(/at least 15 minutes/)).toBeOnTheScreen();
});

test('asks before discarding input', async () => {
  await renderEditor();
  await fillFields({ Title: 'Rye loaf' });

  await pressButton('Back');

  expect(
    screen.getByRole('button', { name: 'Keep editing' }),
  ).toBeOnTheScreen();
});

test('editing a live listing sends only what changed', async () => {
  const listing = buildListing();
  fakeApi.on('PATCH /listings/{id}', listing);
  await renderWithListing(listing);
  await fillFields({ 'Discounted price': '3' });

  await pressButton('Save changes');

  expect(fakeApi.getRequests('PATCH /listings/{id}')[0].body).toEqual({
    priceCents: 300,
  });
});

test('a copy of an ended listing is published as a new listing', async () => {
  await renderWithListing(buildListing({ status: 'expired' }), {
    isCopy: true,
  });

  await pressButton('Publish');

  expect(getCreatedBody().title).toBe('Morning pastry box');
});

describe('after "Save and add another"', () => {
  beforeEach(async () => {
    const savedListing = buildListing({
      originalPriceCents: 1000,
      priceCents: 400,
      pickupStart: '2099-01-02T04:00:00Z',
      pickupEnd: '2099-01-02T05:00:00Z',
    });
    fakeApi.on(CREATE_ROUTE, savedListing, 201);
    await renderEditor();
    await fillFields(VALID_FIELDS);
    await pressButton('Save and add another');
    await screen.findByText('60% off, as before');
  });

  test('the window is kept', () => {
    expect(screen.getByLabelText(/^Pickup from, 8:00\sPM/)).toBeOnTheScreen();
  });

  test('the discount fills in the price', async () => {
    await fillFields({ 'Original price': '5' });

    expect(screen.getByDisplayValue('2.00')).toBeOnTheScreen();
  });

  test('a typed price overrides the discount', async () => {
    await fillFields({ 'Discounted price': '1', 'Original price': '5' });

    expect(screen.getByLabelText('Discounted price')).toHaveDisplayValue('1');
  });
});

describe('photos', () => {
  test('an upload shows its progress', async () => {
    fakeApi.on('POST /photos', new Promise(() => {}), 201);
    await renderWithPickResult(PICKED_PHOTO);

    await addPhoto();

    expect(screen.getByLabelText('Uploading photo 1')).toBeOnTheScreen();
  });

  test('a retried upload is saved with the listing', async () => {
    fakeApi.disconnect('POST /photos');
    await renderWithPickResult(PICKED_PHOTO);
    await fillFields(VALID_FIELDS);
    await addPhoto();
    await screen.findByRole('button', { name: 'Retry photo 1' });
    fakeApi.on('POST /photos', { url: PHOTO_URL }, 201);

    await pressButton('Retry photo 1');
    await screen.findByText('Cover');
    await pressButton('Publish');

    expect(getCreatedBody().photoUrls).toEqual([PHOTO_URL]);
  });

  test('on iOS the picker does not open over the sheet', async () => {
    const { services } = await renderEditor();

    await chooseLibrary();

    expect(services.photos.pickPhotos).not.toHaveBeenCalled();
  });

  test('a fifth photo cannot be added', async () => {
    await renderWithListing(
      buildListing({ photoUrls: Array(4).fill(PHOTO_URL) }),
    );

    await screen.findByLabelText('Remove photo 4');
    expect(screen.queryByLabelText('Add a photo')).toBeNull();
  });

  test('a denied permission leads to Settings', async () => {
    const { services } = await renderWithPickResult({ status: 'denied' });
    await addPhoto();

    await pressButton('Open settings');

    expect(services.permissions.openSettings).toHaveBeenCalled();
  });
});

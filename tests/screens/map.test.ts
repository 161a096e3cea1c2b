import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createPhoneNearStation, openPlaceSearch, searchPlace } from './support/map-screen';
import { changeAppState, pressButton } from './support/phone-events';
import { closeApp, createTestPhone, renderApp } from './support/render-app';
import { backend, server } from './support/test-server';

const CHEAPER_STATION = {
  name: '선릉주유소',
  brand: 'gs',
  lng: 127.0445,
  prices: { gasoline: 1600 },
};
const BUSAN_CAMERA = { lat: 35.16, lng: 129.16, zoom: 14 };

describe('pins', () => {
  it("opens Station Detail from a pin with the user's price", async () => {
    await renderApp(await createPhoneNearStation(), '/map');

    await pressButton('역삼셀프주유소, ₩1,620 a litre');

    expect(await screen.findByRole('button', { name: 'Refuel here' })).toBeOnTheScreen();
  });

  it('splits a pressed cluster into its stations', async () => {
    const phone = await createPhoneNearStation();
    await backend.createTestStation(server, { name: '도곡주유소', lat: 37.49, lng: 127.04 });
    await backend.createTestStation(server, { name: '매봉주유소', lat: 37.49, lng: 127.041 });
    await renderApp(phone, '/map');
    await screen.findByText(/^460 m/);

    await pressButton('2 stations, zoom in');

    expect(await screen.findByLabelText(/^매봉주유소, ₩1,620/)).toBeOnTheScreen();
  });
});

describe('camera', () => {
  it('stays where the user panned when a new position arrives', async () => {
    const phone = await createPhoneNearStation();
    await renderApp(phone, '/map');
    await screen.findByText('Nearest to you');
    await act(async () => phone.map.performGesture(BUSAN_CAMERA));

    phone.location.position = { lat: 37.6, lng: 127.1 };
    await changeAppState('active');

    await screen.findByText('Nearest to your last location');
    expect(phone.map.camera).toEqual(BUSAN_CAMERA);
  });

  it('moves to the current position on "Go to my location"', async () => {
    const phone = await createPhoneNearStation();
    await renderApp(phone, '/map');
    await screen.findByText('Nearest to you');
    await act(async () => phone.map.performGesture(BUSAN_CAMERA));
    phone.location.position = { lat: 37.6, lng: 127.1 };

    await pressButton('Go to my location');

    await waitFor(() => expect(phone.map.camera).toMatchObject({ lat: 37.6, lng: 127.1 }));
  });

  it('loads the stations at the camera on "Search this area"', async () => {
    const phone = await createPhoneNearStation();
    await backend.createTestStation(server, { name: '해운대주유소', lat: 35.161, lng: 129.16 });
    await renderApp(phone, '/map');
    await screen.findByText('Nearest to you');
    await act(async () => phone.map.performGesture(BUSAN_CAMERA));

    await pressButton('Search this area');

    expect(await screen.findByText('해운대주유소')).toBeOnTheScreen();
  });

  it('moves to a place that was selected before the map was ready', async () => {
    const phone = await createPhoneNearStation();
    phone.map.loadsOnMount = false;
    await renderApp(phone, '/map');
    await searchPlace('선릉역');

    await act(async () => phone.map.finishLoading());

    expect(phone.map.camera).toMatchObject({ lat: 37.5045, lng: 127.049 });
  });

  it('starts at the last searched place when location is denied', async () => {
    const phone = await createPhoneNearStation();
    phone.location.permission = 'denied';
    await renderApp(phone, '/map');
    await searchPlace('선릉역');
    await closeApp();

    await renderApp(phone, '/map');

    await screen.findByText('Nearest to 선릉역');
    expect(phone.map.camera).toMatchObject({ lat: 37.5045, lng: 127.049 });
  });
});

describe('filters', () => {
  it('shows only the selected brand', async () => {
    const phone = await createPhoneNearStation();
    await backend.createTestStation(server, CHEAPER_STATION);
    await renderApp(phone, '/map');

    await pressButton('Filters');
    await userEvent.press(await screen.findByRole('checkbox', { name: 'GS Caltex' }));
    await pressButton('Show stations');

    expect(await screen.findByText('선릉주유소')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/역삼셀프주유소/)).not.toBeOnTheScreen();
  });

  it('says so when no station matches', async () => {
    await backend.createTestStation(server, { hasCarWash: false });
    await renderApp(await createTestPhone(await backend.createTestUser(server)), '/map');

    await userEvent.press(await screen.findByRole('checkbox', { name: 'Car wash' }));

    expect(await screen.findByText('No stations match')).toBeOnTheScreen();
  });
});

describe('list', () => {
  it('sorts by price', async () => {
    const phone = await createPhoneNearStation();
    await backend.createTestStation(server, CHEAPER_STATION);
    await renderApp(phone, '/map');
    await pressButton('List · 2');

    await userEvent.press(await screen.findByRole('radio', { name: 'Cheapest' }));

    expect(screen.getAllByText(/주유소$/)[0]).toHaveTextContent('선릉주유소');
  });

  it('replaces the map when the build has no map key', async () => {
    const phone = await createPhoneNearStation();
    phone.map.isAvailable = false;

    await renderApp(phone, '/map');

    expect(await screen.findByText('1 station')).toBeOnTheScreen();
    expect(screen.queryByText('Show map')).not.toBeOnTheScreen();
  });

  it('replaces the map when the tiles time out', async () => {
    const phone = await createPhoneNearStation();
    phone.map.loadsOnMount = false;
    phone.map.tileTimeoutMs = 1;

    await renderApp(phone, '/map');

    expect(await screen.findByText('1 station')).toBeOnTheScreen();
    expect(screen.getByText("The map didn't load")).toBeOnTheScreen();
  });
});

describe('place search', () => {
  it('says so when no place matches', async () => {
    await renderApp(await createPhoneNearStation(), '/map');

    await userEvent.type(await openPlaceSearch(), '뷁뷁뷁');

    expect(await screen.findByText('No place found')).toBeOnTheScreen();
  });

  it('selects the match of the submitted text, not the suggestion on screen', async () => {
    await renderApp(await createPhoneNearStation(), '/map');
    const field = await openPlaceSearch();
    await userEvent.type(field, '서울');
    await screen.findByText('서울특별시');

    await userEvent.type(field, '역', { submitEditing: true });

    expect(await screen.findByText('Nearest to 서울역')).toBeOnTheScreen();
  });

  it('lists a selected place as recent', async () => {
    await renderApp(await createPhoneNearStation(), '/map');
    await searchPlace('선릉역');

    await openPlaceSearch();

    expect(screen.getByRole('button', { name: 'Remove 선릉역' })).toBeOnTheScreen();
  });
});

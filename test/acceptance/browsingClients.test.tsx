import {act, fireEvent, screen} from '@testing-library/react-native';
import {Dimensions, Linking} from 'react-native';

import {
  endPresentation,
  startPresentation,
} from '../../src/features/presentation/presentationSlice';
import {renderClient, renderClientList} from '../steps/clients';
import {pressButton} from '../steps/controls';

const HIDDEN_CREDIT_LIMIT = {custom: {creditLimit: '25000'}, hiddenKeys: ['creditLimit']};
const phoneWindow = Dimensions.get('window');
const tabletWindow = {...phoneWindow, width: 1180, height: 820};

afterEach(() => act(() => Dimensions.set({window: phoneWindow})));

async function reopenClientFromHome() {
  await pressButton(/^Clients/);
  await pressButton(/^Harbor Hotel/);
  await screen.findByText('Credit limit');
}

test('lists important clients first, then by name', async () => {
  await renderClientList([
    {name: 'Fern Shop'},
    {name: 'Zinc Shop', important: true},
    {name: 'Émail Shop'},
  ]);

  const names = (await screen.findAllByText(/ Shop$/)).map(text => text.props.children);

  expect(names).toEqual(['Zinc Shop', 'Émail Shop', 'Fern Shop']);
});

test('finds a synced client by pinyin', async () => {
  await renderClientList([{name: '云栖酒店', searchText: '云栖酒店 yunqijiudian yqjd'}, {}]);
  await screen.findByText('Harbor Hotel');

  fireEvent.changeText(screen.getByRole('searchbox'), 'YunQi');

  expect(screen.getByText('云栖酒店')).toBeOnTheScreen();
  expect(screen.queryByText('Harbor Hotel')).not.toBeOnTheScreen();
});

test('shows the list beside the details on a tablet', async () => {
  Dimensions.set({window: tabletWindow});
  await renderClientList([{custom: {address: '1 Quay Street'}}, {name: 'Fern Shop'}]);

  await pressButton(/^Harbor Hotel/);

  expect(await screen.findByText('1 Quay Street')).toBeOnTheScreen();
  expect(screen.getByText('Fern Shop')).toBeOnTheScreen();
});

test('keeps the search field’s text when a rotation changes the layout', async () => {
  await renderClientList([{}]);
  fireEvent.changeText(await screen.findByRole('searchbox'), 'harbor');

  await act(async () => Dimensions.set({window: tabletWindow}));

  expect(screen.getByRole('button', {name: 'Clear search'})).toBeOnTheScreen();
});

test('calls the client’s phone number', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderClient({custom: {phone: '+49 40 555 0134'}});

  await pressButton(/^Call/);

  expect(openUrl).toHaveBeenCalledWith('tel:+49405550134');
});

test('starts a quotation for the client', async () => {
  await renderClient();

  await pressButton('New quotation');

  expect(await screen.findByRole('heading', {name: 'Quote cart'})).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', {name: 'Change client, Harbor Hotel'}),
  ).toBeOnTheScreen();
});

test('says so when the open client is reassigned', async () => {
  const app = await renderClient();
  app.server.assignClient(app.server.listRows('clients')[0].id, app.server.users[1].id);

  await app.sync();

  expect(await screen.findByText('Client not on this device')).toBeOnTheScreen();
});

describe('a hidden field', () => {
  test('is masked until Show', async () => {
    await renderClient(HIDDEN_CREDIT_LIMIT);
    expect(screen.queryByText('25000')).not.toBeOnTheScreen();

    await pressButton('Show Credit limit');

    expect(screen.getByText('25000')).toBeOnTheScreen();
  });

  test('is masked in the form until Show', async () => {
    await renderClient(HIDDEN_CREDIT_LIMIT);
    await pressButton('Edit client');
    await screen.findByLabelText('Client name');
    expect(screen.queryByDisplayValue('25000')).not.toBeOnTheScreen();

    await pressButton('Show Credit limit');

    expect(screen.getByDisplayValue('25000')).toBeOnTheScreen();
  });

  test('is masked again after a restart', async () => {
    const app = await renderClient(HIDDEN_CREDIT_LIMIT);
    await pressButton('Show Credit limit');

    await app.restart();
    await reopenClientFromHome();

    expect(screen.queryByText('25000')).not.toBeOnTheScreen();
  });

  test('is masked again after a presentation', async () => {
    const {store} = await renderClient(HIDDEN_CREDIT_LIMIT);
    await pressButton('Show Credit limit');

    await act(async () => store.dispatch(startPresentation()));
    await act(async () => store.dispatch(endPresentation()));
    await pressButton('Back');
    await reopenClientFromHome();

    expect(screen.queryByText('25000')).not.toBeOnTheScreen();
  });
});

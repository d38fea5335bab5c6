import {fireEvent, screen} from '@testing-library/react-native';

import {TestServer} from '../server/TestServer';
import {expectCartQuantities, openCatalog, renderCatalog} from '../steps/catalog';
import {chooseOption, pressButton, pressElement} from '../steps/controls';
import {renderApp} from '../support/renderApp';

async function chooseCategory(name) {
  await pressButton(/^Category:/);
  await pressButton(new RegExp(`^${name}`));
}

function typeQuery(text) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
}

describe('filters', () => {
  test('a category lists the products of its descendants', async () => {
    await renderCatalog();

    await chooseCategory('Tableware');

    expect(await screen.findByText('2 products')).toBeOnTheScreen();
    expect(screen.getByText('Everyday Mug')).toBeOnTheScreen();
  });

  test('the breadcrumb returns to an ancestor', async () => {
    await renderCatalog();
    await chooseCategory('Tableware');
    await screen.findByText('2 products');

    await pressElement(screen.getByRole('link', {name: 'All'}));

    expect(await screen.findByText('4 products')).toBeOnTheScreen();
  });

  test('a tag chip narrows the list', async () => {
    await renderCatalog();

    await pressElement(screen.getAllByRole('button', {name: 'Handmade'})[0]);

    expect(await screen.findByText('1 product')).toBeOnTheScreen();
    expect(screen.getByText('Moon Vase')).toBeOnTheScreen();
  });

  test('typing searches without a connection', async () => {
    const app = await renderCatalog();
    await app.goOffline();

    typeQuery('mkb');

    expect(await screen.findByText('1 product')).toBeOnTheScreen();
    expect(screen.getByText('Everyday Mug')).toBeOnTheScreen();
  });

  test('a search without results in a category can be widened', async () => {
    await renderCatalog();
    await chooseCategory('Tableware');
    typeQuery('vase');

    await pressButton('Search all products');

    expect(await screen.findByText('Moon Vase')).toBeOnTheScreen();
  });

  test('a category that a sync removes stops filtering', async () => {
    const app = await renderCatalog();
    await chooseCategory('Home decor');
    await screen.findByText('2 products');

    app.server.removeRow('categories', app.server.seed.categories.homeDecor.id);
    await app.sync();

    expect(await screen.findByText('4 products')).toBeOnTheScreen();
  });
});

describe('list', () => {
  test.each([
    ['View as', 'List'],
    ['Sort by', 'Newest'],
  ])('remembers "%s" after a restart', async (menuName, optionName) => {
    const app = await renderCatalog();
    await chooseOption(menuName, optionName);

    await app.restart();
    await openCatalog();
    await pressButton(menuName);

    expect(screen.getByRole('radio', {name: optionName})).toBeChecked();
  });

  test('reads a later page when it is scrolled into view', async () => {
    const server = new TestServer();
    for (let number = 100; number < 220; number += 1) {
      server.addProduct({name: `Bowl ${number}`});
    }
    await renderCatalog({server});

    fireEvent.scroll(screen.getByTestId('product-list'), {
      nativeEvent: {contentOffset: {x: 0, y: 5000}},
    });

    expect(await screen.findByText('Bowl 205')).toBeOnTheScreen();
    expect(screen.queryByText('Bowl 150')).not.toBeOnTheScreen();
  });

  test('a card shows the price after a promotion', async () => {
    await renderCatalog();

    expect(screen.getByRole('button', {name: 'Moon Vase'})).toHaveTextContent(/\$36\.00.*10% off/);
  });

  test('a failed read can be retried', async () => {
    const app = await renderApp();
    app.services.sqlite.failStatements(/ORDER BY sortName/);
    await pressButton(/^Catalog/);
    await screen.findByText('Something went wrong');

    app.services.sqlite.failStatements(null);
    await pressButton('Try again');

    expect(await screen.findByText('Everyday Mug')).toBeOnTheScreen();
  });
});

describe('plus button', () => {
  test('adds one batch of a single-SKU product', async () => {
    const app = await renderCatalog();

    await pressButton('Add Hearth Teapot');

    await expectCartQuantities(app, {'PT-122': '4'});
  });

  test('opens the SKU picker for a product with several SKUs', async () => {
    const app = await renderCatalog();

    await pressButton('Add Everyday Mug');
    await pressButton('Oat');
    await pressButton('Add · $120.00');

    await expectCartQuantities(app, {'MG-101-OAT': '12'});
  });

  test('takes a new button color at the next sync', async () => {
    const app = await renderCatalog();
    await pressButton('Add Hearth Teapot');
    const name = 'Add more Hearth Teapot, 4 in the cart';
    await screen.findByRole('button', {name});

    app.server.updateCompany({buttonColor: '#FACC15'});
    await app.sync();

    expect(screen.getByRole('button', {name})).toHaveStyle({
      backgroundColor: 'rgba(250, 204, 21, 1)',
    });
  });
});

import {screen} from '@testing-library/react-native';

import {TestServer} from '../../../test/server/TestServer';
import {pressButton} from '../../../test/steps/controls';
import {renderCart, SAGE_MUG_NAME} from '../../../test/steps/quotations';
import {buildQuotation} from '../../../test/support/factories';

const mockRenderedTexts = {Cart: new Set<string>(), Home: new Set<string>()};

// Records the rendered texts of each route. Home stays mounted below the cart.
jest.mock('../../components/Text', () => {
  const {useContext} = require('react');
  const {NavigationRouteContext} = require('@react-navigation/native');
  const actual = jest.requireActual('../../components/Text');
  return {
    Text(props) {
      const routeName = useContext(NavigationRouteContext)?.name;
      if (typeof props.children === 'string') {
        mockRenderedTexts[routeName]?.add(props.children);
      }
      return actual.Text(props);
    },
  };
});

test('a quantity change in a cart of 500 lines renders that line and the totals bar only', async () => {
  const server = new TestServer();
  const items = Array.from({length: 500}, (_, index) => ({
    skuId: server.addProduct({name: `Bowl ${index}`}, [{code: `B-${index}`}]).skus[0].id,
  }));
  await renderCart({server, items});
  await screen.findByRole('button', {name: '1 open'});
  mockRenderedTexts.Cart.clear();

  await pressButton('Increase quantity of Bowl 1');
  await screen.findByLabelText('Total $5,010.00');

  const lineTexts = ['Bowl 1', '$20.00', 'Discount', 'Remove'];
  const totalsTexts = [
    'Subtotal',
    'Order discount',
    'Add',
    '0%',
    'Total',
    '$5,010.00',
    'Save draft',
    'Review and sign',
  ];
  expect(mockRenderedTexts.Cart).toEqual(new Set([...lineTexts, ...totalsTexts]));
});

test('a quantity change renders only the tile and the row that show its total on Home', async () => {
  const server = new TestServer();
  server.saveRow('quotations', buildQuotation());
  await renderCart({server});
  await screen.findByRole('button', {name: '1 open'});
  mockRenderedTexts.Home.clear();

  await pressButton(`Increase quantity of ${SAGE_MUG_NAME}`);
  await screen.findByLabelText('Total $240.00');

  const tileTexts = ['Quote cart', '1 item · $240.00'];
  const rowTexts = ['Harbor Hotel', expect.stringMatching(/^LW-/), '$240.00', 'Draft'];
  const headingTexts = ['Recent quotations', 'See all'];
  expect(mockRenderedTexts.Home).toEqual(new Set([...tileTexts, ...headingTexts, ...rowTexts]));
});

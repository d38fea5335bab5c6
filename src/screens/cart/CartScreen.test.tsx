import {screen} from '@testing-library/react-native';

import {TestServer} from '../../../test/server/TestServer';
import {pressButton} from '../../../test/steps/controls';
import {renderCart} from '../../../test/steps/quotations';

const mockRenderedTexts = new Set<string>();

// Records the texts of the Cart route. Home, below it in the stack, also shows the cart's total.
jest.mock('../../components/Text', () => {
  const {useContext} = require('react');
  const {NavigationRouteContext} = require('@react-navigation/native');
  const actual = jest.requireActual('../../components/Text');
  return {
    Text(props) {
      if (
        useContext(NavigationRouteContext)?.name === 'Cart' &&
        typeof props.children === 'string'
      ) {
        mockRenderedTexts.add(props.children);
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
  mockRenderedTexts.clear();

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
  expect(mockRenderedTexts).toEqual(new Set([...lineTexts, ...totalsTexts]));
});

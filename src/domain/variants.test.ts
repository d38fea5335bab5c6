import {listAttributeOptions} from './variants';

const attributes = [
  {name: 'Color', values: ['Red', 'Blue']},
  {name: 'Size', values: ['S', 'L']},
];
const redSmall = {combo: {Color: 'Red', Size: 'S'}};
const redLarge = {combo: {Color: 'Red', Size: 'L'}};
const blueSmall = {combo: {Color: 'Blue', Size: 'S'}};
const blueLarge = {combo: {Color: 'Blue', Size: 'L'}};

describe('listAttributeOptions', () => {
  test('keeps the other values when the combination exists', () => {
    const [color] = listAttributeOptions(attributes, [redLarge, blueSmall, blueLarge], redLarge);

    expect(color.options[1]).toEqual({value: 'Blue', sku: blueLarge});
  });

  test('has no SKU for a missing combination', () => {
    const [, size] = listAttributeOptions(attributes, [redSmall, blueLarge], redSmall);

    expect(size.options[1]).toEqual({value: 'L', sku: null});
  });

  test('reaches a SKU that shares no value with the selected one', () => {
    const [color] = listAttributeOptions(attributes, [redSmall, blueLarge], redSmall);

    expect(color.options[1]).toEqual({value: 'Blue', sku: blueLarge});
  });
});

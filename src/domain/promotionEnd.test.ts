import {getPromotionEnd} from './promotionEnd';

test('returns the previous day for an end at local midnight', () => {
  const {lastDay, time} = getPromotionEnd(new Date(2027, 3, 18).toISOString());

  expect([lastDay.getDate(), time]).toEqual([17, null]);
});

test('returns the local time for an end during the day', () => {
  const {lastDay, time} = getPromotionEnd(new Date(2027, 3, 17, 18).toISOString());

  expect([lastDay.getDate(), time]).toEqual([17, '18:00']);
});

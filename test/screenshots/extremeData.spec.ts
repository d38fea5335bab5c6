import {test} from './support/fixtures';
import {dismissToast, setQuantity, signInAndDownload} from './support/steps';

const CATEGORY_DEPTH = 12;
const PRODUCT_NAME =
  'Everyday Mug in hand-thrown speckled stoneware with an oat-glazed interior and a bare clay base, 350 ml, gift-boxed pair';

const EXTREME_DATA_SQL = `
  UPDATE companies SET name = 'Sunfield Ceramics & Homeware Trading Company',
    primary_color = '#FACC15', button_color = '#FDE047';
  INSERT INTO categories (id, company_id, parent_id, name, sort)
    SELECT md5(depth::text)::uuid, companies.id, md5(nullif(depth - 1, 0)::text)::uuid,
      'Collection level ' || depth, -1
    FROM companies, generate_series(1, ${CATEGORY_DEPTH}) AS depth;
  UPDATE products SET name = '${PRODUCT_NAME}', category_id = md5('${CATEGORY_DEPTH}')::uuid
    WHERE code = 'MG-101';
  UPDATE clients SET name = 'Nordlicht Living Einrichtungshäuser und Wohnaccessoires GmbH & Co. KG'
    WHERE name = 'Nordlicht Living'`;

test('a yellow brand, long names and a deep category', async ({device, recorder, updateServer}) => {
  updateServer(EXTREME_DATA_SQL);
  await signInAndDownload(device);
  await recorder.captureProfiles('extreme-home');

  await device.pressButton(/^Catalog/);
  await device.pressButton(/^Category/);
  for (let depth = 1; depth < CATEGORY_DEPTH; depth += 1) {
    await device.pressButton(`Expand Collection level ${depth}`);
  }
  await recorder.capturePhone('extreme-categories');
  await device.pressButton(`Collection level ${CATEGORY_DEPTH} 1`);
  await recorder.captureProfiles('extreme-catalog');

  await device.pressButton(/^Everyday Mug/);
  await setQuantity(device, 'Everyday Mug', '1200000');
  await recorder.captureProfiles('extreme-product');

  await device.pressButton(/^Add · /);
  await dismissToast(device, 'Added');
  await device.pressButton('Cart (1)');
  await device.pressButton('Choose client');
  await device.pressButton(/^Nordlicht Living/);
  await recorder.captureProfiles('extreme-cart');
});

import {useState} from 'react';

import {products} from '../../demo/catalog.json';
import type {Device, ScanInput} from '../../device/createDevice';
import {Icon, Section} from '../controls';

const demoBarcodes = products.flatMap(product =>
  product.skus.map(sku => ({barcode: sku.barcode, label: `${product.name} (${sku.code})`})),
);

const scanResults: Record<ScanInput, string> = {
  camera: 'Read by the camera.',
  serial: 'Sent by the Bluetooth scanner.',
  keyboard: 'Typed by a keyboard-mode scanner.',
  none: 'Nothing is listening. Open the catalog or the cart.',
};

export function ScannerSection({device}: {device: Device}) {
  const [code, setCode] = useState(demoBarcodes[0].barcode);
  const [scanInput, setScanInput] = useState<ScanInput | null>(null);

  return (
    <Section title="Barcode scanner">
      <form className="row" action={() => setScanInput(device.scanCode(code))}>
        <input
          aria-label="Barcode"
          list="demo-barcodes"
          required
          value={code}
          onChange={event => setCode(event.target.value)}
        />
        <datalist id="demo-barcodes">
          {demoBarcodes.map(({barcode, label}) => (
            <option key={label} value={barcode} label={label} />
          ))}
        </datalist>
        <button>
          <Icon name="barcode-outline" />
          Scan
        </button>
      </form>
      {scanInput !== null && <small role="status">{scanResults[scanInput]}</small>}
    </Section>
  );
}

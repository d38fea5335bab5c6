import {createRoot} from 'react-dom/client';

import {App} from '../../src/App';
import {registerBackgroundSync} from '../../src/features/sync/backgroundSync';
import {createDevice} from './createDevice';
import {extendReactNativeWeb} from './extendReactNativeWeb';
import {installFontScaling} from './fontScale';
import {ignoreClicksAfterDrag} from './ignoreClicksAfterDrag';
import {SystemBanner} from './SystemBanner';
import {SystemBars} from './SystemBars';

export async function startApp(): Promise<void> {
  extendReactNativeWeb();
  ignoreClicksAfterDrag();
  installFontScaling();

  const root = createRoot(document.getElementById('root')!);
  root.render(<p className="startup-hint">If the preview is open in another tab, close it.</p>);

  const device = await createDevice();
  registerBackgroundSync(device.services);
  const hasSystemBars = new URLSearchParams(location.search).has('systemBars');
  root.render(
    <>
      <App services={device.services} />
      {hasSystemBars && <SystemBars network={device.services.network} />}
      <SystemBanner push={device.services.push} share={device.services.share} />
    </>,
  );

  window.device = device;
  window.parent.dispatchEvent(new CustomEvent('devicestart', {detail: device}));
}

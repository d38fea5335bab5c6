import {createRoot} from 'react-dom/client';

import '../fonts.css';
import './frame.css';
import {PreviewPage} from './PreviewPage';

const narrowWindowQuery = matchMedia('(width < 900px)');
const showAppAlone = () => location.replace('device.html');

if (narrowWindowQuery.matches) {
  showAppAlone();
} else {
  narrowWindowQuery.addEventListener('change', showAppAlone);
  createRoot(document.getElementById('root')!).render(<PreviewPage />);
}

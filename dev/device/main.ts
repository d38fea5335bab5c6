import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

import '../../global.css';
import '../fonts.css';
import './device.css';

// Skia reads this global when it is imported, so the app is imported afterwards.
Object.assign(globalThis, {CanvasKit: await initializeCanvasKit({locateFile: () => canvasKitUrl})});

import('./startApp').then(({startApp}) => startApp());

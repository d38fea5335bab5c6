import {getGlyph} from '../getGlyph';
import type {FakeNetwork} from '../standIns/FakeNetwork';
import {connectionIcons, useConnectionType} from './connectionType';

/** The status bar and the home indicator. device.css adds the matching safe-area insets. */
export function SystemBars({network}: {network: FakeNetwork}) {
  const connectionType = useConnectionType(network);

  return (
    <div className="system-bars" aria-hidden>
      <div className="status-bar">
        <time>9:41</time>
        <span className="connection">{getGlyph(connectionIcons[connectionType])}</span>
        <span className="battery">{getGlyph('battery-full')}</span>
      </div>
      <div className="home-indicator" />
    </div>
  );
}

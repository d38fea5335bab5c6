import {useEffect, useState} from 'react';

import iconUrl from '../favicon.svg';
import type {FakePush} from '../standIns/FakePush';
import type {FakeShare} from '../standIns/FakeShare';
import {saveSharedFile} from './saveSharedFile';

type Banner = {title: string; body: string; onPress: () => void};

const VISIBLE_DURATION_MS = 4000;

/** Stands in for the system's notification banner, share sheet and file viewer. */
export function SystemBanner({push, share}: {push: FakePush; share: FakeShare}) {
  const [banner, setBanner] = useState<Banner | null>(null);

  useEffect(
    () =>
      push.onNotification(({title, body, documentId}) =>
        setBanner({title, body, onPress: () => push.pressNotification(documentId)}),
      ),
    [push],
  );

  useEffect(
    () =>
      share.onShare(file =>
        setBanner({
          title: file.fileName,
          body: 'Passed to the system. Click to save it.',
          onPress: () => saveSharedFile(file),
        }),
      ),
    [share],
  );

  useEffect(() => {
    const timeoutId = setTimeout(() => setBanner(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [banner]);

  if (banner === null) {
    return null;
  }
  return (
    <button
      className="system-banner"
      onClick={() => {
        banner.onPress();
        setBanner(null);
      }}>
      <img src={iconUrl} alt="" />
      <span>
        <strong>{banner.title}</strong>
        {banner.body}
      </span>
    </button>
  );
}

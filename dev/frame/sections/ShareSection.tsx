import {useEffect, useState} from 'react';

import type {Device} from '../../device/createDevice';
import type {SharedFile} from '../../standIns/FakeShare';
import {Icon, Section} from '../controls';

export function ShareSection({device}: {device: Device}) {
  const [files, setFiles] = useState<(SharedFile & {uri: string})[]>([]);

  useEffect(
    () =>
      device.services.share.onShare(file => {
        const uri = URL.createObjectURL(file.content);
        setFiles(previousFiles => [{...file, uri}, ...previousFiles]);
      }),
    [device],
  );

  return (
    <Section title="Shared files">
      {files.length === 0 && <small>Products and PDFs that the app shares appear here.</small>}
      {files.map(({uri, fileName, contentType, message}) => (
        <a key={uri} className="list-item" href={uri} target="_blank">
          {contentType.startsWith('image/') && <img src={uri} alt="" />}
          <span>
            {fileName}
            <small>{message ?? contentType}</small>
          </span>
          <Icon name="open-outline" />
        </a>
      ))}
    </Section>
  );
}

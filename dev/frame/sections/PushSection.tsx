import {useState} from 'react';

import type {PushMessage} from '../../../src/services/PushService';
import type {Device} from '../../device/createDevice';
import {Section} from '../controls';

export function PushSection({device}: {device: Device}) {
  const {push, sqlite} = device.services;
  const [result, setResult] = useState<string | null>(null);

  async function emitMessage(type: PushMessage['type']) {
    const documents = await sqlite
      .getCurrentConnection()
      ?.execute('select id, title from documents order by updatedAt desc limit 1');
    const latestDocument = documents?.rows[0];
    if (latestDocument === undefined) {
      setResult('The device has no document yet. Sign in first.');
      return;
    }
    push.emit({type, documentId: String(latestDocument.id)});
    setResult(`Sent for “${latestDocument.title}”.`);
  }

  return (
    <Section title="Push message">
      <div className="row">
        <button onClick={() => emitMessage('document_new')}>New document</button>
        <button onClick={() => emitMessage('document_updated')}>Updated document</button>
      </div>
      {result !== null && <small role="status">{result}</small>}
    </Section>
  );
}

import {useState} from 'react';

import type {PushMessage} from '../../../src/services/PushService';
import type {Device} from '../../device/createDevice';
import {Section} from '../controls';

export function PushSection({device}: {device: Device}) {
  const {push, sqlite} = device.services;
  const [result, setResult] = useState<string | null>(null);

  async function emitMessage(type: PushMessage['type']) {
    const connection = sqlite.getCurrentConnection();
    const documents = await connection?.execute(
      'select id, title from documents order by updatedAt desc limit 1',
    );
    const latestDocument = documents?.rows[0];
    if (latestDocument === undefined) {
      setResult('The device has no document yet. Sign in first.');
      return;
    }
    // The server has no real change to announce, so the device forgets this version and pulls it again.
    await connection?.execute(
      'update documents set notifiedVersion = null, seenVersion = ? where id = ?',
      [type === 'document_new' ? null : 0, String(latestDocument.id)],
    );
    await connection?.execute("update syncCursors set cursor = null where tableName = 'documents'");
    push.emit({type, documentId: String(latestDocument.id)});
    const permissionHint = push.status === 'granted' ? '' : ' Notifications are not allowed yet.';
    setResult(`Sent for “${latestDocument.title}”.${permissionHint}`);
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

import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { FakeApiError, type Handler } from './fakeHttp';
import type { createFakeRecords } from './fakeRecords';

/** Keeps uploads in a temporary directory, with the media id as the object key. */
export function createFakeMedia(records: ReturnType<typeof createFakeRecords>) {
  const directory = path.join(tmpdir(), `mitreline-fake-media-${randomUUID()}`);

  const handlers: Record<string, Handler> = {
    'POST /media': async ({ body }) => {
      const form = body as FormData;
      const object_key = String(form.get('media_id'));
      const bytes = new Uint8Array(await (form.get('file') as Blob).arrayBuffer());
      mkdirSync(directory, { recursive: true });
      writeFileSync(path.join(directory, object_key), bytes);
      const record = records.getRecord('media', object_key);
      if (record?.type === 'media') {
        records.storeRecord({ ...record, data: { ...record.data, object_key } });
      }
      return { data: { object_key } };
    },
    'GET /media/{key}': ({ route }) => {
      const filePath = path.join(directory, path.basename(route));
      if (!existsSync(filePath)) throw new FakeApiError(404, 'not_found');
      return { data: Uint8Array.from(readFileSync(filePath)).buffer };
    },
  };

  return { handlers, deleteFiles: () => rmSync(directory, { recursive: true, force: true }) };
}

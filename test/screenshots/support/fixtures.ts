import {test as base} from '../../e2e/support/backOfficeFixtures';
import {updateSyncedRows} from '../../e2e/support/database';
import {ScreenRecorder} from './ScreenRecorder';

type Fixtures = {recorder: ScreenRecorder; updateServer: (sql: string) => void};

export const test = base.extend<Fixtures>({
  async recorder({page}, runTest) {
    await runTest(new ScreenRecorder(page));
  },

  async updateServer({database}, runTest) {
    await runTest(sql => updateSyncedRows(database.name, sql));
  },
});

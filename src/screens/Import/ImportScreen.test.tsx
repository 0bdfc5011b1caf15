import { act, screen } from '@testing-library/react-native';
import { createId } from '@/domain/ids';
import type {
  ImportPreview,
  ImportRecord,
  PreviewRow,
} from '@/redux/imports/imports';
import { connectionChanged } from '@/redux/sync/connectionSlice';
import { ApiError } from '@/services/api/ApiError';
import type { Schemas } from '@/services/api/types';
import { FakeSyncServer } from '@/testing/FakeSyncServer';
import {
  finishTransitions,
  launchApp,
  pressControl,
} from '@/testing/launchApp';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-linear-gradient', () => ({ LinearGradient: 'LinearGradient' }));

const EARLIER_IMPORT: ImportRecord = {
  id: createId(),
  kind: 'todoist',
  file_name: 'House.csv',
  target_id: createId(),
  target_name: 'House',
  row_count: 1,
  created_at: '2027-01-08T08:00:00Z',
  undone_at: null,
  kept_count: 0,
};
let app: Awaited<ReturnType<typeof launchApp>>;
let syncServer: FakeSyncServer;
let handlersByUrl: Record<string, (body: unknown) => Promise<unknown>>;

function buildPreview(status: PreviewRow['status']): ImportPreview {
  return {
    kind: 'todoist',
    digest: status,
    target_id: null,
    target_name: 'House',
    rows: [
      {
        number: 2,
        kind: 'task',
        status,
        remarks: [],
        is_selected: status === 'new',
        description: 'Paint the hall',
        date: null,
      },
    ],
    skipped_rows: [],
    questions: [],
    date_readings: [],
    rates: [],
  };
}

beforeEach(async () => {
  jest.useFakeTimers();
  syncServer = new FakeSyncServer();
  handlersByUrl = {
    '/exchange-rates': async () => [],
    '/imports/preview': async () => buildPreview('new'),
  };
  app = await launchApp({
    filePicker: { pickFile: async () => ({ name: 'House.csv', content: '' }) },
  });
  jest
    .spyOn(app.api, 'sendRequest')
    .mockImplementation(
      request =>
        handlersByUrl[request.url]?.(request.body) ??
        syncServer.handleRequest(request),
    );
  await act(async () =>
    app.store.dispatch(connectionChanged({ isOnline: true })),
  );
  await app.openLink('import');
});

afterEach(finishTransitions);

test('an open preview is reloaded when an earlier import is undone', async () => {
  await app.receiveRecords({ imports: [EARLIER_IMPORT] });
  handlersByUrl['/imports/preview'] = async () => buildPreview('duplicate');
  await pressControl('Choose a file');
  handlersByUrl['/imports/preview'] = async () => buildPreview('new');

  await app.receiveRecords({
    imports: [{ ...EARLIER_IMPORT, undone_at: '2027-01-08T09:00:00Z' }],
  });
  await finishTransitions();

  expect(screen.getByText('1 new row')).toBeVisible();
});

test('an Undo that fails after the user has left is reported', async () => {
  const timeoutMs = 30_000;
  await app.receiveRecords({ imports: [EARLIER_IMPORT] });
  handlersByUrl[`/imports/${EARLIER_IMPORT.id}/undo`] = () =>
    new Promise((_resolve, reject) =>
      setTimeout(() => reject(new ApiError(null)), timeoutMs),
    );
  await pressControl('Undo');
  await pressControl('Undo import');
  await pressControl('Back');

  await act(() => jest.advanceTimersByTimeAsync(timeoutMs));

  expect(
    screen.getByText(/^House\.csv may not have been undone/),
  ).toBeOnTheScreen();
});

describe('an import whose pull has failed', () => {
  beforeEach(async () => {
    handlersByUrl['/imports'] = async body => {
      const { id } = body as Schemas['ImportCreate'];
      const record = { ...EARLIER_IMPORT, id };
      syncServer.records = {
        imports: [record],
        task_lists: [
          { id: record.target_id, name: record.target_name, color: 'blue' },
        ],
      };
      handlersByUrl['/sync'] = () => Promise.reject(new ApiError(null));
      return record;
    };
    await pressControl('Choose a file');
    await pressControl('Import into House');
  });

  test('does not open its target', () => {
    expect(
      screen.getByRole('button', { name: 'See the tasks' }),
    ).toBeDisabled();
  });

  test('can open its target after a retry', async () => {
    delete handlersByUrl['/sync'];

    await pressControl(/may not be on this phone yet/);

    expect(screen.getByRole('button', { name: 'See the tasks' })).toBeEnabled();
  });
});

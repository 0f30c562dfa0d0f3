import { act, screen } from '@testing-library/react-native';
import { DATABASE_ID } from '../../../test/support/appFixtures';
import { renderInSession } from '../../../test/support/renderScreen';
import { buildTable } from '../../../test/support/rowFixtures';
import {
  LOST_RESPONSE,
  setUpStubServer,
} from '../../../test/support/StubServer';
import { useRowWrite } from './useRowWrite';

jest.mock('../../utils/backoff', () => ({
  ...jest.requireActual('../../utils/backoff'),
  waitForDelay: async () => {},
}));

const BATCH_ROUTE = `POST /databases/${DATABASE_ID}/batch`;
const WRITE = { operation: 'update', rowId: 'tea', values: { price: 300 } };

const server = setUpStubServer();
let rowWrite;

function RowWriter() {
  rowWrite = useRowWrite(buildTable(), {
    onSuccess: jest.fn(),
    onUnconfirmed: jest.fn(),
    onFieldErrors: () => false,
  });
  return null;
}

/** Returns the bodies of the first request and of the one that repeats it as `write`. */
async function retryWrite(write) {
  server.setResponse(BATCH_ROUTE, { rows: [] });
  await act(() => rowWrite.mutate(write));
  const requests = server.getRequests(BATCH_ROUTE);
  return [requests[0].body, requests.at(-1).body];
}

describe('after a write that got no response', () => {
  beforeEach(async () => {
    server.setResponse(BATCH_ROUTE, LOST_RESPONSE);
    await renderInSession(<RowWriter />, { server });
    await act(() => rowWrite.mutate(WRITE));
  });

  it('says that it may have been saved', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/may already be saved/);
  });

  it('repeats the same write with the same batchId', async () => {
    const [first, retry] = await retryWrite({ ...WRITE });

    expect(retry.batchId).toBe(first.batchId);
  });

  it('sends a corrected write as a new batch of the same operation', async () => {
    const [first, retry] = await retryWrite({
      ...WRITE,
      values: { price: 350 },
    });

    expect(retry.batchId).not.toBe(first.batchId);
    expect(retry.operationId).toBe(first.operationId);
  });
});

import { RefreshScheduler } from './RefreshScheduler';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function sendBurst(scheduler: RefreshScheduler, changeCount: number) {
  for (let index = 0; index < changeCount; index++) {
    jest.advanceTimersByTime(100);
    scheduler.scheduleRefresh(['rows']);
  }
}

it('refreshes five times for the 100 batches of a 10,000-row write', () => {
  const refresh = jest.fn();

  sendBurst(new RefreshScheduler(refresh), 100);
  jest.runAllTimers();

  expect(refresh).toHaveBeenCalledTimes(5);
});

it('refreshes after the last change of a burst', () => {
  const refresh = jest.fn();
  sendBurst(new RefreshScheduler(refresh), 100);
  refresh.mockClear();

  jest.runAllTimers();

  expect(refresh).toHaveBeenCalledTimes(1);
});

it('refreshes promptly again once a burst has ended', () => {
  const refresh = jest.fn();
  const scheduler = new RefreshScheduler(refresh);
  sendBurst(scheduler, 100);
  jest.advanceTimersByTime(10_000);
  refresh.mockClear();

  scheduler.scheduleRefresh(['rows']);
  jest.advanceTimersByTime(50);

  expect(refresh).toHaveBeenCalledTimes(1);
});

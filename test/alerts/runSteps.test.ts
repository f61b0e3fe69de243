import { runSteps } from '@/alerts/runSteps';

test('runSteps lets timers run between time slices', async () => {
  let elapsedMs = 0;
  const nowSpy = jest.spyOn(performance, 'now').mockImplementation(() => elapsedMs);
  const events = [];
  function* takeSlowSteps() {
    elapsedMs += 10;
    yield;
    events.push('second step');
    return 'result';
  }
  setTimeout(() => events.push('timer'), 0);
  events.push(await runSteps(takeSlowSteps()));
  nowSpy.mockRestore();
  expect(events).toEqual(['timer', 'second step', 'result']);
});

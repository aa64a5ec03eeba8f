import { afterEach, expect, it, vi } from 'vitest';
import { addDays, daysBetween, localDay, wallClockOf } from './local-day';
import { statsOf } from './testing/device';
import { historyOf, newDevice, practise } from './testing/helpers';

afterEach(() => vi.unstubAllEnvs());

/** Practises once at each instant, in the zone beside it, and counts the attempts of each day. */
async function attemptsByDay(moments: [zone: string, instant: string][]) {
  const device = newDevice();
  const storage = await device.launch();
  for (const [zone, instant] of moments) {
    vi.stubEnv('TZ', zone);
    device.time = new Date(instant);
    await practise(storage, 70);
  }
  const { days } = await statsOf(await device.relaunch(), 'en');
  return Object.fromEntries(Object.entries(days).map(([day, { attempts }]) => [day, attempts]));
}

it('turns the day at local midnight, not at UTC’s', async () => {
  const instants = ['2027-01-10T18:29:59Z', '2027-01-10T18:30:00Z', '2027-01-11T00:30:00Z'];
  expect(await attemptsByDay(instants.map((instant) => ['Asia/Kolkata', instant]))).toEqual({
    '2027-01-10': 1,
    '2027-01-11': 2,
  });
});

it('keeps a 23-hour and a 25-hour day whole', async () => {
  const spring = ['2027-03-27T23:00:00Z', '2027-03-28T21:59:00Z', '2027-03-28T22:00:00Z'];
  const autumn = ['2027-10-30T22:00:00Z', '2027-10-31T22:59:00Z', '2027-10-31T23:00:00Z'];
  expect(await attemptsByDay([...spring, ...autumn].map((instant) => ['Europe/Berlin', instant]))).toEqual({
    '2027-03-28': 2,
    '2027-03-29': 1,
    '2027-10-31': 2,
    '2027-11-01': 1,
  });
  expect([addDays('2027-03-28', 1), addDays('2027-11-01', -1)]).toEqual(['2027-03-29', '2027-10-31']);
  expect(daysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

it('leaves an attempt on the day on which it was made when the learner travels', async () => {
  const device = newDevice();
  const storage = await device.launch();
  vi.stubEnv('TZ', 'Asia/Tokyo');
  device.time = new Date('2027-05-01T23:30:00Z');
  const { attempt } = await practise(storage, 90);

  vi.stubEnv('TZ', 'America/Los_Angeles');
  await practise(storage, 50);
  expect(localDay(device.time)).toBe('2027-05-01');
  expect((await historyOf(storage)).map(wallClockOf)).toEqual(['2027-05-01T16:30:01', '2027-05-02T08:30:00']);
  await storage.deleteAttempt(attempt);
  expect((await statsOf(storage, 'en')).days).toEqual({ '2027-05-01': { attempts: 1, sum: 50 } });
});

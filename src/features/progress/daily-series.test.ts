import { expect, it } from 'vitest';

import { dailySeries, describeSeries, scorePath } from './daily-series';

const DAYS = {
  '2027-02-08': { attempts: 1, sum: 5 },
  '2027-02-09': { attempts: 2, sum: 101 },
  '2027-02-10': { attempts: 1, sum: 60 },
  '2027-03-09': { attempts: 1, sum: 0 },
  '2027-03-10': { attempts: 3, sum: 240 },
};

it('averages each of the last 30 days, and breaks the line where there was no practice', () => {
  const series = dailySeries(DAYS, '2027-03-10');
  expect(series).toHaveLength(30);
  expect(scorePath(series, Number, Number)).toBe('M0,51L1,60M28,0L29,80');
  expect(describeSeries(series)).toBe('Daily average, from 51 to 80 over 4 days of practice.');
});

it('shows practice that lies in tomorrow after a flight west', () => {
  expect(dailySeries(DAYS, '2027-03-09').at(-1)).toEqual({ day: '2027-03-10', attempts: 3, average: 80 });
});

it('says so when all practice is older', () => {
  expect(describeSeries(dailySeries(DAYS, '2027-06-01'))).toBe('No practice in the last 30 days.');
});

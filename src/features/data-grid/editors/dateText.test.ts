import fc from 'fast-check';
import { formatLocalTime, parseLocalDate } from './dateText';

test('any local timestamp is read as its own day', () => {
  const dates = fc.date({ min: new Date('1980-01-01'), max: new Date('9999-01-01'), noInvalidDate: true });
  const property = fc.property(dates, (date) => {
    expect(parseLocalDate(formatLocalTime(date, 'timestamp'))?.toDateString()).toBe(date.toDateString());
  });

  fc.assert(property, { seed: 1 });
});

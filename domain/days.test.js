import { at } from '../tests/builders';
import { isOnCalendar, lastDays, toDate, toDay, weekdaysFrom, weekOf } from './days';

test('on 3 Feb the last 30 days start on 5 Jan', () => {
  expect(lastDays(30, '2027-02-03')).toEqual({ from: '2027-01-05', to: '2027-02-03' });
});

test.each([
  [1, '2027-01-04', '2027-01-10'],
  [7, '2027-01-10', '2027-01-16'],
])('with week start %i, Sunday 10 Jan is in the week of %s to %s', (weekStart, from, to) => {
  expect(weekOf('2027-01-10', weekStart)).toEqual({ from, to });
});

test('weekdays are listed from the week start', () => {
  expect(weekdaysFrom(7)).toEqual([7, 1, 2, 3, 4, 5, 6]);
});

test.each(['00:00', '23:59'])('%s belongs to its local day', (time) => {
  expect(toDay(at(`2027-03-01 ${time}`))).toBe('2027-03-01');
});

test.each(['America/Sao_Paulo', 'Europe/Athens'])(
  '1 Mar picked in %s is stored and reopened as 1 Mar',
  (zone) => {
    travelTo(zone);
    const stored = [0, 23].map((hour) => toDay(new Date(2027, 2, 1, hour, 30)));
    expect(stored.map((day) => toDate(day).toDateString())).toEqual([
      'Mon Mar 01 2027',
      'Mon Mar 01 2027',
    ]);
  },
);

test('a day whose midnight is skipped is still that day', () => {
  travelTo('America/Santiago');
  expect(toDay(toDate('2027-09-05', '00:00'))).toBe('2027-09-05');
});

test.each(['2027-02-31', '2027-02-29', '2027-13-01', '2027-1-5', '2027', ''])(
  '"%s" is not on the calendar',
  (text) => {
    expect(isOnCalendar(text)).toBe(false);
  },
);

test('29 Feb is on the calendar in a leap year', () => {
  expect(isOnCalendar('2028-02-29')).toBe(true);
});

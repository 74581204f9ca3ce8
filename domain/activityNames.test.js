import { aHousehold, anActivity } from '../tests/builders';
import { findNamesake, suggestNames } from './activityNames';

const household = aHousehold({ activities: [anActivity()] });

test('a namesake is found whatever its capitals and spaces', () => {
  expect(findNamesake(household, { memberId: 'mia', name: ' swimming ' }).id).toBe('swimming');
});

test.each([
  ['another member’s activity', { memberId: 'leo' }],
  ['the activity itself', { memberId: 'mia', id: 'swimming' }],
])('%s is no namesake', (_, draft) => {
  expect(findNamesake(household, { name: 'Swimming', ...draft })).toBeUndefined();
});

test('suggestions complete what is typed, with or without accents', () => {
  expect(suggestNames(household, { memberId: 'mia', name: 'ec' }, ['Échecs', 'Judo'])).toEqual([
    'Échecs',
  ]);
});

test('suggestions leave out what the member already has', () => {
  expect(suggestNames(household, { memberId: 'mia', name: '' }, ['Swimming', 'Judo'])).toEqual([
    'Judo',
  ]);
});

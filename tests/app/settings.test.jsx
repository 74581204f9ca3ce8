import { screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { palettes } from '../../constants/theme';
import { anActivity, aWeeklyActivity } from '../builders';
import { button, openTab, openWith, returnToApp, tap, type } from '../person';
import { renderApp } from '../renderApp';

async function openSettings() {
  const services = await openWith({ activities: [anActivity()] });
  await openTab('Settings');
  return services;
}

test('a new currency symbol shows on amounts', async () => {
  await openSettings();
  await tap(/^Currency symbol/);
  await type('Currency symbol', '€');
  await tap('Save');
  await openTab('Dashboard');
  expect(button('Monthly total, €40.00')).toBeOnTheScreen();
});

test('starting the week on Sunday moves the window', async () => {
  await openSettings();
  await tap('Week start, Monday');
  await tap('Sunday', 'radio');
  await openTab('Dashboard');
  expect(screen.getByText('10 Jan – 16 Jan')).toBeOnTheScreen();
});

test('the dark theme can be chosen on a light phone', async () => {
  await openSettings();
  await tap(/^Theme/);
  await tap('Dark', 'radio');
  expect(screen.getByText('Theme')).toHaveStyle({ color: palettes.dark.text });
});

describe('erasing all data', () => {
  async function eraseTyping(word) {
    const services = await openSettings();
    await tap('Erase all data');
    await type('Type ERASE to confirm', word);
    await tap('Erase');
    return services;
  }

  test('needs the word', async () => {
    const { storage } = await eraseTyping('yes');
    expect(await storage.getItem('schemaVersion')).toBe('1');
  });

  test('clears every key, with the word typed in any case', async () => {
    const { storage } = await eraseTyping('erase ');
    expect(await storage.getAllKeys()).toEqual([]);
  });

  test('ends on the first launch', async () => {
    await eraseTyping('ERASE');
    expect(screen.getByText('No family members yet')).toBeOnTheScreen();
  });
});

describe('the phone’s language and region', () => {
  const speak = (...tags) =>
    getLocales.mockReturnValue(
      tags.map((tag) => ({
        languageCode: tag.slice(0, 2),
        regionCode: tag.slice(3) || null,
        currencySymbol: '€',
      })),
    );

  test.each([
    [['de-DE'], 'Swimming, Mia, Dienstag 17:00, verpasst'],
    [['es-ES'], 'Swimming, Mia, martes 17:00, faltó'],
    [['nl-BE', 'fr-BE'], 'Swimming, Mia, mardi 17:00, absence'],
    [['el'], 'Swimming, Mia, Tuesday 17:00, missed'],
  ])('%j are followed on return', async (tags, label) => {
    await openWith({ activities: [aWeeklyActivity()] });
    speak(...tags);
    await returnToApp();
    expect(button(label)).toBeOnTheScreen();
  });

  test('give a fresh install its currency symbol', async () => {
    speak('en-IE');
    await renderApp();
    await openTab('Settings');
    expect(button('Currency symbol, €')).toBeOnTheScreen();
  });
});

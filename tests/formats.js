import { createFormat } from '../i18n/createFormat';

export const BRITAIN = {
  language: 'en',
  regionCode: 'GB',
  currencySymbol: '£',
  uses24HourClock: true,
};

export const aFormat = (region, settings) =>
  createFormat({
    region: { ...BRITAIN, ...region },
    settings: { currencySymbol: '£', ...settings },
    today: '2027-01-10',
  });

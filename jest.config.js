// Set here because workers take their zone from this process when they start.
process.env.TZ = process.env.TEST_ZONE ?? 'Europe/London';

const rules = {
  displayName: 'rules',
  testMatch: ['<rootDir>/{constants,domain,i18n,store}/**/*.test.js'],
};

module.exports = { projects: [rules] };

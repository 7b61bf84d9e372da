import { parseConfig } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://planner@localhost/planner',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'planner@example.com',
  PUBLIC_URL: 'https://planner.example.com',
};

test('names every missing variable', () => {
  expect(() => parseConfig({})).toThrow(/DATABASE_URL.*SMTP_URL.*MAIL_FROM.*PUBLIC_URL/);
});

test('listens on loopback and trusts no origin or proxy by default', () => {
  expect(parseConfig(REQUIRED_VARIABLES)).toMatchObject({
    host: '127.0.0.1',
    corsOrigins: [],
    trustedProxies: [],
  });
});

test('treats an empty variable as unset', () => {
  expect(parseConfig({ ...REQUIRED_VARIABLES, PORT: '' }).port).toBe(3000);
});

test('splits a comma-separated variable', () => {
  const config = parseConfig({ ...REQUIRED_VARIABLES, TRUSTED_PROXIES: '10.0.0.0/8, ::1' });

  expect(config.trustedProxies).toEqual(['10.0.0.0/8', '::1']);
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['DATABASE_URL', 'mysql://localhost/planner'],
  ['PUBLIC_URL', 'planner.example.com'],
  ['LOG_LEVEL', 'loud'],
])('names %s when it is %s', (name, value) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
});

test('does not quote an invalid URL, which can hold a password', () => {
  const environment = { ...REQUIRED_VARIABLES, SMTP_URL: 'smpt://user:hunter2@example.com' };

  expect(() => parseConfig(environment)).toThrow(/^(?!.*hunter2)/);
});

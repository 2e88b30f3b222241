import createAppConfig from '../app.config';

afterEach(() => {
  delete process.env.GROUP_API_URL;
});

test('has no API URL by default', () => {
  delete process.env.GROUP_API_URL;
  expect(createAppConfig().extra?.apiBaseUrl).toBeUndefined();
});

test('takes an https API URL', () => {
  process.env.GROUP_API_URL = 'https://groups.example.com';
  expect(createAppConfig().extra?.apiBaseUrl).toBe('https://groups.example.com');
});

test.each(['http://groups.example.com', 'groups.example.com'])('rejects the API URL %s', (url) => {
  process.env.GROUP_API_URL = url;
  expect(createAppConfig).toThrow('expected an https URL');
});

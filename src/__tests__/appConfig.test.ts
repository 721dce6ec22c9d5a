import createConfig from '../../app.config';

function createConfigWith(apiUrl: string | undefined) {
  jest.replaceProperty(process, 'env', { ...process.env, API_URL: apiUrl });
  return createConfig();
}

afterEach(() => jest.restoreAllMocks());

test.each(['http://api.example.com', undefined])('a release build refuses API_URL=%s', (apiUrl) => {
  expect(() => createConfigWith(apiUrl)).toThrow('https://');
});

test('a release build passes the API address to the app without a trailing slash', () => {
  expect(createConfigWith('https://api.example.com/').extra?.apiUrl).toBe(
    'https://api.example.com',
  );
});

test('the permission texts are in Arabic for an Arabic phone', () => {
  const arabicText = expect.stringMatching(/\p{Script=Arabic}/u);

  expect(createConfigWith('https://api.example.com').locales?.ar).toMatchObject({
    ios: { NSCameraUsageDescription: arabicText, NSPhotoLibraryUsageDescription: arabicText },
  });
});

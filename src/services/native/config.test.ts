import {createBuildConfig} from './config';

const releaseSettings = {
  domesticServerUrl: 'https://sales.example.com',
  overseasServerUrl: 'https://overseas.example.com/',
  sentryDsn: undefined,
  isRelease: true,
};

test('removes a trailing slash from a server URL', () => {
  expect(createBuildConfig(releaseSettings).serverUrls).toEqual({
    domestic: 'https://sales.example.com',
    overseas: 'https://overseas.example.com',
  });
});

test.each(['http://overseas.example.com', 'overseas.example.com', undefined])(
  'refuses the server URL %s in a release',
  overseasServerUrl => {
    expect(() => createBuildConfig({...releaseSettings, overseasServerUrl})).toThrow(
      `OVERSEAS_SERVER_URL must start with https://, got ${overseasServerUrl}`,
    );
  },
);

test('accepts plain HTTP in a debug build', () => {
  const settings = {
    ...releaseSettings,
    domesticServerUrl: 'http://localhost:8000',
    isRelease: false,
  };

  expect(createBuildConfig(settings).serverUrls.domestic).toBe('http://localhost:8000');
});

import { concurrently } from 'concurrently';

const { DATABASE_URL, PORT = '3000', PREVIEW_PORT = '8081' } = process.env;
const API_HOST = '127.0.0.1';
const apiUrl = `http://${API_HOST}:${PORT}`;
const apiDescription = DATABASE_URL
  ? 'the real server, on the PostgreSQL database at DATABASE_URL'
  : 'the in-memory stand-in; set DATABASE_URL for the real server';

console.log(`Preview:   http://localhost:${PREVIEW_PORT}`);
console.log(`Group API: ${apiUrl} (${apiDescription})\n`);

const { result } = concurrently(
  [
    {
      name: 'api',
      command: DATABASE_URL ? 'tsx server/main.ts' : 'tsx dev/groupApi/main.ts',
      env: { PORT, HOST: API_HOST, CORS_ORIGIN: '*' },
    },
    {
      name: 'preview',
      command: `expo start dev --web --port ${PREVIEW_PORT}`,
      env: {
        EXPO_PUBLIC_GROUP_API_URL: apiUrl,
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        BROWSER: 'none',
      },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);

// concurrently has printed which command failed.
result.catch(() => {
  process.exitCode = 1;
});

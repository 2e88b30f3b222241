import { concurrently } from 'concurrently';

const API_HOST = '127.0.0.1';

const hasDatabase = Boolean(process.env.DATABASE_URL);
const apiPort = process.env.PORT ?? '3000';
const previewPort = process.env.PREVIEW_PORT ?? '8081';
const apiUrl = `http://${API_HOST}:${apiPort}`;
const apiDescription = hasDatabase
  ? 'the real server, on the PostgreSQL database at DATABASE_URL'
  : 'the in-memory stand-in; set DATABASE_URL for the real server';

console.log(`Preview:   http://localhost:${previewPort}`);
console.log(`Group API: ${apiUrl} (${apiDescription})\n`);

const { result } = concurrently(
  [
    {
      name: 'api',
      command: hasDatabase ? 'tsx server/main.ts' : 'tsx dev/groupApi/main.ts',
      env: { PORT: apiPort, HOST: API_HOST, CORS_ORIGIN: '*' },
    },
    {
      name: 'preview',
      command: `expo start dev --web --port ${previewPort}`,
      env: {
        EXPO_PUBLIC_GROUP_API_URL: apiUrl,
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        // Expo would otherwise write a dev/tsconfig.json, which shadows the root one.
        EXPO_NO_TYPESCRIPT_SETUP: '1',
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

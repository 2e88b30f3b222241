import axios from 'axios';

import { startHttpServer } from '../../../server/startHttpServer';
import { createTestServices } from '../../../test/createTestServices';
import { createGroupApi } from './createGroupApi';
import { createGroupIdentity } from './createGroupIdentity';

test('rejects with a retryable error when the server does not answer within the timeout', async () => {
  const { secureStorage, randomSource } = createTestServices();
  const server = await startHttpServer(() => undefined, 0, '127.0.0.1');
  // Shortens a configured timeout, and leaves a request without one to hang.
  const interceptorId = axios.interceptors.request.use((config) => ({
    ...config,
    timeout: config.timeout ? 1 : 0,
  }));
  const api = createGroupApi(
    `http://127.0.0.1:${server.port}`,
    createGroupIdentity(secureStorage, randomSource),
  );
  try {
    await expect(api.joinGroup('K7MQ2X', 'Ruth')).rejects.toMatchObject({
      message: expect.stringContaining('timeout'),
      failure: null,
    });
  } finally {
    axios.interceptors.request.eject(interceptorId);
    await server.close();
  }
});

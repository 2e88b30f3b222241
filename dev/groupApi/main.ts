import { createLogger } from '../../server/createLogger';
import { startHttpServer } from '../../server/startHttpServer';
import { createFaultInjectingApp } from './createFaultInjectingApp';
import { createInMemoryStorage } from './createInMemoryStorage';
import { FaultInjector } from './FaultInjector';

const options = { storage: createInMemoryStorage(), logger: createLogger('warn') };
const app = createFaultInjectingApp(options, new FaultInjector());

void startHttpServer(app, Number(process.env.PORT), process.env.HOST);

import { parseDevOptions } from './options';
import { startDevServer } from './server';

void startDevServer(parseDevOptions());

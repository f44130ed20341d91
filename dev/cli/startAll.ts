import { parseDevOptions } from './options';
import { startPreview } from './preview';
import { startDevServer } from './server';

const options = parseDevOptions();
void startDevServer(options).then(() => startPreview(options));

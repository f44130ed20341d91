import { parseDevOptions } from './options';
import { startPreview } from './preview';

startPreview(parseDevOptions());

import { common } from './common';
import { files } from './files';
import { note } from './note';
import { recording } from './recording';
import { search } from './search';
import { settings } from './settings';
import { sync } from './sync';
import { vaults } from './vaults';

export const koreanCatalogue = { common, files, note, recording, search, settings, sync, vaults };

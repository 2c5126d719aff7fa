import account from './account.js';
import builder from './builder.js';
import common from './common.js';
import editor from './editor.js';
import forms from './forms.js';
import importing from './import.js';
import map from './map.js';
import records from './records.js';
import seasons from './seasons.js';
import sync from './sync.js';
import units from './units.js';
import work from './work.js';

export default {
  ...common,
  ...account,
  ...sync,
  ...map,
  ...editor,
  ...forms,
  ...importing,
  ...builder,
  ...records,
  ...seasons,
  ...units,
  ...work,
};

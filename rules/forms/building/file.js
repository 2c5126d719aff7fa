import { strFromU8 } from 'fflate';
import Problem from '../../problem.js';
import { templates } from '../../tables/templates.js';
import { allFields } from '../fields.js';
import { LIMITS } from '../schema.js';

const FORMAT = 'farm-data-template';
const FORMAT_VERSION = 1;

const contents = templates.schema.pick({ name: true, category: true, fields: true });

/** A template as the text of a file. */
export const writeTemplateFile = ({ name, category, fields }) =>
  `${JSON.stringify({ format: FORMAT, formatVersion: FORMAT_VERSION, name, category, fields })}\n`;

/** Refuses a file by its size, before it is read. */
export const checkTemplateFileSize = (bytes) => {
  if (bytes > LIMITS.fileBytes) {
    throw new Problem('template_file_too_large', { megabytes: LIMITS.fileBytes / 1e6 });
  }
};

const parsed = (bytes) => {
  try {
    return JSON.parse(strFromU8(bytes).replace(/^\ufeff/, ''));
  } catch {
    throw new Problem('template_file_unreadable');
  }
};

const refusal = (file, { code, path }) => {
  const deep = path.filter((step) => step === 'of').length >= LIMITS.depth;
  if (deep || (path[0] === 'fields' && path.length === 1 && code !== 'invalid_type')) {
    return new Problem('template_limits', LIMITS);
  }
  if (path.length === 1) return new Problem('template_file_part', { part: path[0] });
  const inGroup = path[2] === 'fields' && path.length > 3;
  const field = inGroup ? file.fields[path[1]].fields[path[3]] : file.fields[path[1]];
  return new Problem('template_file_field', {
    number: inGroup ? `${path[1] + 1}.${path[3] + 1}` : path[1] + 1,
    part: path[inGroup ? 4 : 2] ?? 'type',
    label: typeof field?.label === 'string' ? field.label.slice(0, 60) : '?',
  });
};

/**
 * The `{ name, category, fields }` in a file's bytes. It may be unfinished, but it is well formed
 * and within the limits; otherwise this throws a Problem that says where it is not.
 */
export const readTemplateFile = (bytes) => {
  checkTemplateFileSize(bytes.length);
  const file = parsed(bytes);
  if (file?.format !== FORMAT) throw new Problem('template_file_unreadable');
  if (file.formatVersion !== FORMAT_VERSION) throw new Problem('template_file_too_new');
  const { data, error } = contents.safeParse(file);
  if (error) throw refusal(file, error.issues[0]);
  const keys = allFields(data.fields).map(({ key }) => key);
  const repeated = keys.find((key, index) => keys.indexOf(key) < index);
  if (repeated) throw new Problem('template_file_repeated_key', { key: repeated });
  return data;
};

import assert from 'node:assert/strict';
import test from 'node:test';
import * as f from '../../rules/forms/build.js';
import { writeTemplateFile } from '../../rules/forms/building/file.js';
import { LIMITS } from '../../rules/forms/schema.js';
import { describeProblem } from '../../src/i18n/i18n.js';
import { findRow } from '../../src/models/rows.js';
import { latestVersion, listPublished, listWorkingCopies } from '../../src/models/templates.js';
import * as templates from '../../src/services/templates.js';
import { calculated, field, group, number } from '../support/formFields.js';
import localWorkspace from '../support/localWorkspace.js';

const SOIL = {
  name: 'Suelo 土壌',
  category: 'soil',
  fields: [number('ph', null, { min: 0, max: 14 })],
};

const fileOf = (text) => ({ size: text.length, readBytes: async () => Buffer.from(text) });

const statusOf = async ({ db }) =>
  (await listWorkingCopies(db)).map(({ version, changed }) => [version, Boolean(changed)]);

test('editing leaves the published version alone until the next is published', async () => {
  const workspace = await localWorkspace();
  const first = await templates.publishTemplate(workspace, SOIL);
  const id = first.templateId;
  assert.deepEqual(await statusOf(workspace), [[1, false]]);

  const faulty = { id, fields: [field('texture', 'singleChoice')] };
  await templates.saveTemplate(workspace, faulty);
  await assert.rejects(templates.publishTemplate(workspace, faulty), { code: 'template_faults' });
  assert.deepEqual(await statusOf(workspace), [[1, true]]);
  await templates.revertTemplate(workspace, id);
  assert.deepEqual(await statusOf(workspace), [[1, false]]);

  await templates.publishTemplate(workspace, { id, fields: [field('texture', 'text')] });
  assert.equal((await latestVersion(workspace.db, id)).version, 2);
  assert.deepEqual(await findRow(workspace.db, 'templateVersions', first.id), first);
});

test('a published template is archived, not deleted, and its copy starts unpublished', async () => {
  const workspace = await localWorkspace();
  const { templateId: id } = await templates.publishTemplate(workspace, SOIL);
  const copy = await templates.copyTemplate(workspace, { id, name: 'Copy' });
  assert.deepEqual([copy.fields, await latestVersion(workspace.db, copy.id)], [SOIL.fields, null]);
  await templates.deleteTemplate(workspace, copy.id);
  await assert.rejects(templates.deleteTemplate(workspace, id), { code: 'template_published' });
  await templates.saveTemplate(workspace, { id, archived: true });
  assert.deepEqual(await listPublished(workspace.db), []);
  assert.equal((await listPublished(workspace.db, { archived: true })).length, 1);
});

test('a file imports as it was exported, without what the builder could not have made', async () => {
  const workspace = await localWorkspace();
  const fields = [{ ...SOIL.fields[0], onChange: 'run()', formula: f.AREA }];
  const text = `\ufeff${writeTemplateFile({ ...SOIL, fields })}`;
  const stored = await templates.importTemplate(workspace, fileOf(text));
  assert.deepEqual([stored.name, stored.fields], [SOIL.name, SOIL.fields]);
});

test('a bad file is refused with its reason, and nothing is stored', async () => {
  const workspace = await localWorkspace();
  const holding = (...fields) => writeTemplateFile({ ...SOIL, fields });
  const nested = (depth) => (depth ? f.sizeOf(nested(depth - 1)) : f.AREA);
  const abyss = `${'{"op":"size","of":['.repeat(50000)}{"op":"area"}${']}'.repeat(50000)}`;
  const many = Array.from({ length: LIMITS.fields }, (_, i) => number(`n${i}`));
  for (const [text, reason] of [
    ['', /not a Farm Data template/],
    ['null', /not a Farm Data template/],
    [holding(number('a')).slice(0, -9), /damaged/],
    [' '.repeat(LIMITS.fileBytes + 1), /at most 2 MB/],
    [holding().replace('"formatVersion":1', '"formatVersion":2'), /newer version/],
    [writeTemplateFile({ ...SOIL, category: 'other' }), /“category” is missing or not valid/],
    [holding(number('a'), field('b', 'script')), /“type” of field 2 \(b\)/],
    [holding(null), /field 1/],
    [holding(number('constructor')), /“key” of field 1/],
    [holding(group('a', [group('b', [])])), /“type” of field 1\.1 \(b\)/],
    [holding(calculated('a', 'x * 2')), /“formula” of field 1/],
    [holding(number('a'), group('b', [number('a')])), /Two fields.*“a”/],
    [holding(group('all', many)), /500 fields/],
    [holding(calculated('a', nested(LIMITS.depth + 1))), /16 levels deep/],
    [holding(calculated('a', 0)).replace('"formula":0', `"formula":${abyss}`), /16 levels deep/],
  ]) {
    const error = await templates.importTemplate(workspace, fileOf(text)).catch((thrown) => thrown);
    assert.match(describeProblem(error), reason);
  }
  assert.deepEqual(await statusOf(workspace), []);
  await templates.importTemplate(workspace, fileOf(holding(calculated('a', nested(LIMITS.depth)))));
});

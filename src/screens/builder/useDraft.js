import { createContext, useContext, useEffect, useMemo, useRef, useState } from 'react';
import { changeField } from '../../../rules/forms/building/edits.js';
import { templateFaults } from '../../../rules/forms/faults.js';
import { graphOf } from '../../../rules/forms/graph.js';
import { fieldSchema, isWithinLimits, LIMITS } from '../../../rules/forms/schema.js';
import { advance, redo, startHistory, undo } from '../../../rules/edits/history.js';
import Problem from '../../../rules/problem.js';
import { showProblem } from '../../components/notices.js';
import useAutosave from '../../hooks/useAutosave.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { titleOf } from '../../i18n/formSentences.js';
import { t } from '../../i18n/i18n.js';
import { saveTemplate } from '../../services/templates.js';

export const DraftContext = createContext(null);

/** The template being built, shared by the builder's pages. */
export const useDraft = () => useContext(DraftContext);

const contentOf = ({ name = '', category = 'custom', fields = [] }) => ({ name, category, fields });

const isStorable = (fields, before) =>
  fields === before ||
  (isWithinLimits(fields) &&
    fields.every((field) => before.includes(field) || fieldSchema.safeParse(field).success));

/**
 * Edits the template `id`, whose `stored` row is null if it is new. Every edit is saved and can be
 * undone. An edit from another device arrives as one more step, so that it can be undone too.
 */
export const useNewDraft = (id, stored) => {
  const workspace = useWorkspace();
  const [history, setHistory] = useState(() => startHistory(contentOf(stored ?? {})));
  const [editedKey, setEditedKey] = useState(null);
  const latest = useRef(history);
  const seen = useRef(stored?.updatedAt);
  const [autosave, saveError] = useAutosave(() => {
    const { name, ...rest } = latest.current.present;
    return saveTemplate(workspace, { id, name: name.trim() || t('builder_untitled'), ...rest });
  });

  const actions = useMemo(() => {
    const show = (next, tag) => {
      latest.current = { ...next, tag };
      setHistory(next);
    };
    const step = (move, tag) => {
      show(move(latest.current), tag);
      autosave.changed();
      // Only typing waits for the autosave's rest.
      if (!tag) autosave.flush();
    };
    // Successive edits with one tag, as from typing in one box, are undone together.
    const edit = (patch, tag) =>
      step((now) => {
        const present = { ...now.present, ...patch };
        return tag && tag === now.tag ? { ...now, present } : advance(now, present);
      }, tag);
    const editFields = (change, tag) => {
      const before = latest.current.present.fields;
      const fields = change(before);
      const storable = isStorable(fields, before);
      if (storable) edit({ fields }, tag);
      else showProblem(new Problem('template_limits', LIMITS));
      return storable;
    };
    return {
      save: autosave.changed,
      edit,
      editFields,
      editField: (key, change, tag) =>
        editFields((fields) => changeField(fields, key, change), tag),
      undo: () => step(undo),
      redo: () => step(redo),
      receive: (row) => show(advance(latest.current, contentOf(row))),
    };
  }, [autosave]);

  useEffect(() => {
    if (!stored || stored.updatedAt === seen.current) return;
    seen.current = stored.updatedAt;
    if (stored.deviceId !== workspace.deviceId) actions.receive(stored);
  }, [stored, workspace, actions]);

  const { fields } = history.present;
  const derived = useMemo(() => {
    const fieldOf = (key) => graphOf(fields).byKey.get(key)?.field;
    const labelOf = (key) => fieldOf(key) && titleOf(fieldOf(key));
    return { fieldOf, labelOf, faults: templateFaults(fields) };
  }, [fields]);

  return useMemo(
    () => ({
      id,
      ...history.present,
      ...derived,
      ...actions,
      editedKey,
      setEditedKey,
      saveError,
      canUndo: history.past.length > 0,
      canRedo: history.future.length > 0,
    }),
    [id, history, derived, actions, editedKey, saveError],
  );
};

import { useEffect, useRef, useState } from 'react';
import { advance, redo, undo } from '../../../rules/edits/history.js';
import { countPoints } from '../../../rules/edits/outline.js';
import { showProblem } from '../../components/notices.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { keepShapeDraft } from '../../services/shapes.js';

/** The editor's state and its undo history. Unsaved work is kept on the device after every change. */
const useEditor = (start) => {
  const workspace = useWorkspace();
  const [history, showHistory] = useState(start.history);
  const [details, setDetails] = useState(start.details);
  const [walk, setWalk] = useState(start.walk);
  const [refusal, setRefusal] = useState(null);
  // Two taps can arrive before the next render, and the second must build on the first.
  const latest = useRef(history);
  const closed = useRef(false);
  const step = history.present;

  const shapeChanged = step.shape.paths !== start.saved.paths && countPoints(step.shape) > 0;
  const toolUsed = step.merged.length > 0 || (step.scratch && countPoints(step.scratch) > 0);
  const hasWork = Boolean(shapeChanged || toolUsed || walk?.track.length);

  const { id } = start;
  useEffect(() => {
    const draft = hasWork ? { id, step, details, walk } : null;
    if (!closed.current) keepShapeDraft(workspace, { id, draft }).catch(showProblem);
  }, [workspace, id, hasWork, step, details, walk]);

  const setHistory = (next) => {
    latest.current = next;
    setRefusal(null);
    showHistory(next);
  };

  /** Gives `work(step)`, or shows why it failed and gives null. */
  const attempt = (work, onSave = false) => {
    try {
      return work(latest.current.present);
    } catch (error) {
      setRefusal(Object.assign(error, { onSave }));
      return null;
    }
  };

  return {
    ...{ id, asset: start.asset, step, details, setDetails, walk, setWalk },
    ...{ refusal, attempt, shapeChanged, hasWork },
    /** Makes `change(step)` an undoable step, and gives it. */
    edit: (change) => {
      const next = attempt(change);
      if (next) setHistory(advance(latest.current, next));
      return next;
    },
    /** Changes the step without adding one to undo. */
    amend: (change) => setHistory({ ...latest.current, present: change(latest.current.present) }),
    undo: history.past.length && !walk ? () => setHistory(undo(latest.current)) : null,
    redo: history.future.length && !walk ? () => setHistory(redo(latest.current)) : null,
    /** Stops keeping the work, once it is saved or discarded. */
    close: () => {
      closed.current = true;
      return keepShapeDraft(workspace, { id, draft: null }).catch(showProblem);
    },
  };
};

export default useEditor;

import { useEffect, useEffectEvent } from 'react';
import { showProblem } from '../../../components/notices.js';
import useLocation from '../../../hooks/useLocation.js';
import { useWorkspace } from '../../../hooks/useWorkspace.js';
import { fieldAt } from '../../../models/assets.js';

// A vaguer fix, as from a mast or an office's network, could name the wrong field.
const TRUSTED_WITHIN_M = 50;

/** While `enabled`, calls back with the field that GPS says the user is in. */
const useFieldUnderfoot = (enabled, onFound) => {
  const { db } = useWorkspace();
  const { fix } = useLocation({ enabled });
  const found = useEffectEvent(onFound);
  useEffect(() => {
    let wanted = fix?.accuracyM <= TRUSTED_WITHIN_M;
    if (wanted) {
      fieldAt(db, fix.position).then((field) => wanted && field && found(field), showProblem);
    }
    return () => {
      wanted = false;
    };
  }, [db, fix]);
};

export default useFieldUnderfoot;

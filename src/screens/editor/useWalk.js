import { useEffect } from 'react';
import { recordFix } from '../../../rules/edits/walk.js';
import { confirm } from '../../components/notices.js';
import { t } from '../../i18n/i18n.js';
import keepAwake from '../../platform/keepAwake.js';
import { followLocation, locationState } from '../../services/location.js';
import { keepInView } from './camera.js';

/** Ends a walk without using it, after a question if anything was recorded. */
export const discardWalk = async ({ walk, setWalk }) => {
  const question = { title: t('editor_discard_walk'), action: t('discard') };
  if (walk.track.length < 2 || (await confirm(question))) setWalk(null);
};

/** Feeds each fix to the walk while one is being recorded, with the screen on and the walker in view. */
const useWalk = ({ walk, setWalk }, map) => {
  const recording = Boolean(walk) && !walk.paused;
  useEffect(() => {
    if (!recording) return undefined;
    const record = () => {
      const { fix } = locationState();
      if (!fix) return;
      setWalk((current) => current && recordFix(current, fix));
      keepInView(map, [fix.position]);
    };
    const stops = [followLocation(record, true), keepAwake()];
    record();
    return () => stops.forEach((stop) => stop());
  }, [recording, setWalk, map]);
};

export default useWalk;

import Problem from '../../../rules/problem.js';
import { lastSaved } from '../../../rules/rapid/points.js';
import { TABLES } from '../../../rules/tables/index.js';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Text from '../../components/Text.js';
import { useMe } from '../../hooks/useMembers.js';
import { useAction } from '../../hooks/useWorkspace.js';
import { t } from '../../i18n/i18n.js';
import { requestLocation } from '../../services/location.js';
import { skipPoint } from '../../services/rapid.js';
import NextPoint from './NextPoint.js';

/** What to do next in a running session: go to the `next` planned point, or drop one. */
const SessionControls = ({ points, next, moving, onMove, onOpen, onDrop }) => {
  const me = useMe();
  const skipping = useAction(skipPoint);
  const locating = useAction(async () => {
    const fix = await requestLocation();
    if (!fix) throw new Problem('rapid_no_position');
    onDrop(fix.position, fix.accuracyM);
  });
  if (moving) {
    const cancel = { label: t('cancel'), onPress: () => onMove(null) };
    return <Banner message={t('rapid_move_help', { number: moving.number })} action={cancel} />;
  }
  const drop = (
    <Button
      kind={next ? 'quiet' : 'main'}
      icon='crosshairs-gps'
      label={t('rapid_drop_here')}
      busy={locating.isPending}
      onPress={() => locating.mutate()}
    />
  );
  if (!next) {
    return (
      <>
        <Text color='muted'>{t('rapid_tap_help')}</Text>
        {drop}
      </>
    );
  }
  return (
    <>
      <NextPoint next={next} last={lastSaved(points)} />
      <Button
        label={t('rapid_record_point', { number: next.number })}
        onPress={() => onOpen(next)}
      />
      {TABLES.rapidPoints.canWrite(me, next) && (
        <ButtonRow>
          <Button kind='quiet' label={t('rapid_move')} onPress={() => onMove(next)} />
          <Button
            kind='quiet'
            label={t('rapid_skip')}
            onPress={() => skipping.mutate({ id: next.id, skipped: true })}
          />
        </ButtonRow>
      )}
      {drop}
    </>
  );
};

export default SessionControls;

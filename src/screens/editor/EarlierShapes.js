import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { isManager } from '../../../rules/roles.js';
import { dotted, sizeLabel } from '../../components/assetLook.js';
import Button from '../../components/Button.js';
import ListRow from '../../components/ListRow.js';
import Section from '../../components/Section.js';
import { useMe, useUnitSystem } from '../../hooks/useMembers.js';
import { useLocalQuery } from '../../hooks/useWorkspace.js';
import { formatDateTime } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import { listEarlierShapes } from '../../models/earlierShapes.js';

const SHOWN_FIRST = 3;

/** The shapes that an asset had before. Restore opens one in the editor, to be looked at and saved. */
const EarlierShapes = ({ asset: { id, deleted, successorIds } }) => {
  const navigation = useNavigation();
  const unitSystem = useUnitSystem();
  const [limit, setLimit] = useState(SHOWN_FIRST);
  const canRestore = isManager(useMe()) && !deleted && !successorIds;
  const read = (db) => listEarlierShapes(db, id);
  const { data: shapes } = useLocalQuery(['earlierShapes', id], ['earlierShapes', 'members'], read);
  if (!shapes?.length) return null;
  const showAll = { label: t('editor_show_all'), onPress: () => setLimit(Infinity) };
  return (
    <Section title={t('editor_earlier')} action={shapes.length > limit && showAll}>
      {shapes.slice(0, limit).map((shape) => (
        <ListRow
          flush
          key={shape.id}
          icon='history'
          title={sizeLabel(shape, unitSystem) || t('editor_kind_point')}
          detail={dotted(
            t('editor_until', { date: formatDateTime(shape.replacedAt) }),
            shape.replacedBy,
          )}
          trailing={
            canRestore && (
              <Button
                kind='text'
                label={t('restore')}
                onPress={() =>
                  navigation.navigate('ShapeEditor', { assetId: id, earlierShapeId: shape.id })
                }
              />
            )
          }
        />
      ))}
    </Section>
  );
};

export default EarlierShapes;

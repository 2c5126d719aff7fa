import Badge from '../../components/Badge.js';
import ListRow from '../../components/ListRow.js';
import { t } from '../../i18n/i18n.js';
import { describeSkip } from '../../i18n/importReport.js';

/** A shape that was not imported, and why. One whose edges cross opens in the editor. */
const SkippedRow = ({ shape, mended, onEdit }) => {
  const editable = shape.geometry && !mended;
  return (
    <ListRow
      icon={mended ? 'check' : 'alert-outline'}
      title={shape.name}
      detail={describeSkip(shape.fault)}
      {...(editable && { note: t('edit'), chevron: true, onPress: onEdit })}
    >
      {mended && <Badge tone='success' label={t('import_mended')} />}
    </ListRow>
  );
};

export default SkippedRow;

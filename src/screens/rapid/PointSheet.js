import { useMemo, useRef } from 'react';
import Button from '../../components/Button.js';
import confirmHarvest from '../../components/confirmHarvest.js';
import FormFields from '../../components/fields/FormFields.js';
import useAnswers from '../../components/fields/useAnswers.js';
import { confirm, showNotice } from '../../components/notices.js';
import ProblemBanner from '../../components/ProblemBanner.js';
import Sheet from '../../components/Sheet.js';
import { useAction } from '../../hooks/useWorkspace.js';
import { t } from '../../i18n/i18n.js';
import { savePoint } from '../../services/rapid.js';

/**
 * A point's compact form. `entry` is `{ point, recordId, values, photos, kept, changed }`, and each
 * answer goes back through `onChange`, so that an interrupted form comes back as it was.
 */
const PointSheet = ({ session, version, areaHa, entry, onChange, onClose }) => {
  const { point, recordId, values, photos } = entry;
  const scrollRef = useRef(null);
  const kept = useMemo(() => new Set(entry.kept), [entry.kept]);
  const form = useAnswers({
    fields: version.fields,
    values,
    photos,
    scrollRef,
    record: { areaHa, capturedAt: entry.openedAt, utcOffsetMin: entry.utcOffsetMin },
    onChange: (path) => {
      const [key] = path.split('.');
      const still = kept.has(key) ? entry.kept.filter((other) => other !== key) : entry.kept;
      onChange({ ...entry, ...form.read(), kept: still, changed: true });
    },
  });
  const saving = useAction(
    async (workspace) => {
      if (!(await form.check())) return;
      const input = { templateVersionId: version.id, ...form.read() };
      const record = { ...input, values: form.fill.values(), assetId: session.assetId };
      if (!(await confirmHarvest(workspace, [record]))) return;
      await savePoint(workspace, { ...input, session, point, recordId });
      showNotice(t('rapid_saved', { number: point.number }));
      onClose();
    },
    { meta: { shownInPlace: true } },
  );
  const leave = async () => {
    const question = { title: t('leave_title'), message: t('leave_message'), action: t('discard') };
    if (!entry.changed || (await confirm(question))) onClose();
  };
  const footer = (
    <>
      <ProblemBanner error={saving.error} />
      <Button label={t('rapid_save')} busy={saving.isPending} onPress={() => saving.mutate()} />
    </>
  );
  return (
    <Sheet
      title={t('rapid_point', { number: point.number })}
      onClose={leave}
      {...{ footer, scrollRef }}
    >
      <FormFields compact form={form} kept={kept} />
    </Sheet>
  );
};

export default PointSheet;

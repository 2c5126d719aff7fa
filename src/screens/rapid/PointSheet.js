import { useRef, useState } from 'react';
import Button from '../../components/Button.js';
import confirmHarvest from '../../components/confirmHarvest.js';
import FormFields from '../../components/fields/FormFields.js';
import useAnswers from '../../components/fields/useAnswers.js';
import { confirmDiscard, showNotice } from '../../components/notices.js';
import ProblemBanner from '../../components/ProblemBanner.js';
import Sheet from '../../components/Sheet.js';
import useAutosave from '../../hooks/useAutosave.js';
import { useAction } from '../../hooks/useWorkspace.js';
import { t } from '../../i18n/i18n.js';
import { savePoint } from '../../services/rapid.js';

/**
 * A point's compact form. `entry` is `{ point, recordId, values, photos, kept, changed }`. It is given
 * to `keep` as it is typed, so that an interrupted form comes back as it was.
 */
const PointSheet = ({ session, version, areaHa, entry, keep, onClose }) => {
  const { point, recordId, values, photos } = entry;
  const scrollRef = useRef(null);
  const [kept, setKept] = useState(() => new Set(entry.kept));
  const progress = useRef({ kept: entry.kept, changed: entry.changed });
  const form = useAnswers({
    fields: version.fields,
    values,
    photos,
    scrollRef,
    record: { areaHa, capturedAt: entry.openedAt, utcOffsetMin: entry.utcOffsetMin },
    onPause: () => autosave.flush(),
    onChange: (path) => {
      const [key] = path.split('.');
      const still = progress.current.kept.filter((other) => other !== key);
      progress.current = { kept: still, changed: true };
      if (kept.has(key)) setKept(new Set(still));
      autosave.changed();
    },
  });
  const [autosave] = useAutosave(() => keep({ ...entry, ...form.read(), ...progress.current }));
  const close = () => autosave.finish(onClose);
  const saving = useAction(
    async (workspace) => {
      if (!(await form.check())) return;
      const input = { templateVersionId: version.id, ...form.read() };
      const record = { ...input, values: form.fill.values(), assetId: session.assetId };
      if (!(await confirmHarvest(workspace, [record]))) return;
      await savePoint(workspace, { ...input, session, point, recordId });
      showNotice(t('rapid_saved', { number: point.number }));
      await close();
    },
    { meta: { shownInPlace: true } },
  );
  const leave = async () => {
    if (!progress.current.changed || (await confirmDiscard())) await close();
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
      <FormFields compact form={form} kept={kept} assetId={session.assetId} />
    </Sheet>
  );
};

export default PointSheet;

import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { canSitUnder } from '../../../rules/hierarchy.js';
import { draftsOf, startingChoices } from '../../../rules/shapeFiles/drafts.js';
import Button from '../../components/Button.js';
import scrollTo from '../../components/fields/scrollTo.js';
import Header from '../../components/Header.js';
import ProblemBanner from '../../components/ProblemBanner.js';
import { useAssets } from '../../hooks/useAssets.js';
import { useJob, useMatches } from '../../hooks/useImports.js';
import { useRow, useWorkspace } from '../../hooks/useWorkspace.js';
import { t } from '../../i18n/i18n.js';
import { importShapes } from '../../services/import/importShapes.js';
import ImportChoices from './ImportChoices.js';
import JobProgress from './JobProgress.js';
import PreviewLayout from './PreviewLayout.js';
import PreviewMap from './PreviewMap.js';
import PreviewSummary from './PreviewSummary.js';
import ReadingNotes from './ReadingNotes.js';

const FARMS = ['farm'];

/** A file that has been read: its shapes on the map, the choices to make, and Import. */
const Preview = ({ file, parent, onOtherFile, ...reading }) => {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const job = useJob();
  const scroll = useRef(null);
  const parentRef = useRef(null);
  const [chosen, setChosen] = useState(() => startingChoices(file, parent));
  const [tried, setTried] = useState(false);

  // Until a parent is picked or cleared, an organisation's only farm is the one.
  const farms = useAssets(FARMS);
  const { keys, types, unticked } = chosen;
  const onlyFarmId = farms?.length === 1 && !keys.farm && !keys.grower ? farms[0].id : null;
  const choices = {
    ...chosen,
    parentId: chosen.parentId === undefined ? onlyFarmId : chosen.parentId,
  };
  const parentLevel = useRow('assets', choices.parentId)?.level ?? null;

  const drafts = useMemo(
    () => draftsOf(file.shapes, file.name, { keys, types, unticked }),
    [file, keys, types, unticked],
  );
  const matches = useMatches(drafts, job.busy);
  const fresh = drafts.filter(({ id }) => choices.onMatch === 'add' || !matches.has(id));
  const homeless = fresh.filter(
    ({ level, farm, grower }) => !farm && !grower && !canSitUnder(level, parentLevel),
  );
  const count = choices.onMatch === 'skip' ? fresh.length : drafts.length;

  const start = async () => {
    setTried(true);
    if (homeless.length) return scrollTo(scroll, parentRef.current);
    const report = await job.run((pace) => importShapes(workspace, { file, choices, ...pace }));
    return report && navigation.replace('ImportReport');
  };
  const parentError =
    tried &&
    homeless.length > 0 &&
    t(keys.farm || keys.grower ? 'import_parent_needed_some' : 'import_parent_needed', {
      count: homeless.length,
    });

  const footer = job.busy ? (
    <JobProgress job={job} label={t('import_importing')} />
  ) : (
    <>
      <ProblemBanner error={job.error} />
      <Button
        label={t('import_start', { count })}
        disabled={!count && !file.skipped.length}
        onPress={start}
      />
    </>
  );
  const action = { label: t('import_other_file'), onPress: onOtherFile, disabled: job.busy };
  return (
    <PreviewLayout
      header={<Header title={t('import_title')} action={action} />}
      map={<PreviewMap shapes={file.shapes} drafts={drafts} />}
      footer={footer}
      scrollRef={scroll}
      locked={job.busy}
    >
      <PreviewSummary
        {...{ file, drafts, choices }}
        onChange={(ids) => setChosen({ ...chosen, unticked: ids })}
      />
      <ReadingNotes file={file} {...reading} />
      <ImportChoices
        {...{ file, drafts, choices, parentError, parentRef }}
        matched={matches.size}
        onChange={(change) => setChosen({ ...chosen, ...change })}
      />
    </PreviewLayout>
  );
};

export default Preview;

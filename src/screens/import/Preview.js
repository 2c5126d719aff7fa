import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { canSitUnder } from '../../../rules/hierarchy.js';
import { draftsOf, startingChoices } from '../../../rules/shapeFiles/drafts.js';
import Button from '../../components/Button.js';
import Header from '../../components/Header.js';
import ProblemBanner from '../../components/ProblemBanner.js';
import Screen from '../../components/Screen.js';
import { useAssets } from '../../hooks/useAssets.js';
import { useJob, useMatches } from '../../hooks/useImports.js';
import { useRow, useWorkspace } from '../../hooks/useWorkspace.js';
import { t } from '../../i18n/i18n.js';
import { importShapes } from '../../services/import/importShapes.js';
import theme from '../../themes/theme.js';
import ImportChoices from './ImportChoices.js';
import JobProgress from './JobProgress.js';
import PreviewMap from './PreviewMap.js';
import PreviewSummary from './PreviewSummary.js';
import ReadingNotes from './ReadingNotes.js';

const FARMS = ['farm'];

/** A file that has been read: its shapes on the map, the choices to make, and Import. */
const Preview = ({ file, parent, onOtherFile, ...reading }) => {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { width, height } = useWindowDimensions();
  const job = useJob();
  const scroll = useRef(null);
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
    if (homeless.length) return scroll.current?.scrollTo({ y: 0 });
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
  const beside = width > height;
  return (
    <Screen header={<Header title={t('import_title')} action={action} />} footer={footer}>
      <View style={[styles.fill, beside && styles.row]}>
        <View
          style={beside ? styles.fill : { height: height * (width < theme.wideFrom ? 0.22 : 0.34) }}
        >
          <PreviewMap shapes={file.shapes} drafts={drafts} />
        </View>
        <ScrollView
          ref={scroll}
          keyboardShouldPersistTaps='handled'
          style={beside ? styles.side : styles.fill}
          contentContainerStyle={[styles.column, job.busy && styles.waiting]}
        >
          <PreviewSummary
            {...{ file, drafts, choices }}
            onChange={(ids) => setChosen({ ...chosen, unticked: ids })}
          />
          <ReadingNotes file={file} {...reading} />
          <ImportChoices
            {...{ file, drafts, choices, parentError }}
            matched={matches.size}
            onChange={(change) => setChosen({ ...chosen, ...change })}
          />
        </ScrollView>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  side: { flexGrow: 0, width: theme.panelWidth },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: theme.contentWidth,
    gap: theme.space.lg,
    padding: theme.space.lg,
  },
  waiting: { pointerEvents: 'none' },
});

export default Preview;

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import { toggled } from '../../components/choices.js';
import List from '../../components/List.js';
import OptionRow from '../../components/OptionRow.js';
import ProblemBanner from '../../components/ProblemBanner.js';
import Sheet from '../../components/Sheet.js';
import Text from '../../components/Text.js';
import { useJob } from '../../hooks/useImports.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { formatArea } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import { importRepairs } from '../../services/import/importShapes.js';
import theme from '../../themes/theme.js';
import JobProgress from './JobProgress.js';

/** Each proposed repair with its area before and after, to accept or untick. */
const RepairSheet = ({ importId, repairs, failed, onClose }) => {
  const workspace = useWorkspace();
  const unitSystem = useUnitSystem();
  const job = useJob();
  const [refused, setRefused] = useState([]);
  const accepted = repairs.filter(({ id }) => !refused.includes(id));
  const save = () =>
    job.run(async (pace) => {
      await importRepairs(workspace, { importId, repairs: accepted, ...pace });
      onClose();
    });

  const footer = job.busy ? (
    <JobProgress job={job} label={t('import_importing')} />
  ) : (
    <>
      <ProblemBanner error={job.error} />
      <Button
        label={t('import_start', { count: accepted.length })}
        disabled={!accepted.length}
        onPress={save}
      />
    </>
  );
  const top = (
    <View style={styles.top}>
      <Text variant='small' color='muted'>
        {t('import_repairs_hint')}
      </Text>
      {failed > 0 && (
        <Banner tone='warning' message={t('import_repairs_failed', { count: failed })} />
      )}
    </View>
  );
  return (
    <Sheet tall title={t('import_repairs')} footer={footer} onClose={onClose}>
      <List
        data={repairs}
        extraData={refused}
        ListHeaderComponent={top}
        renderItem={({ item }) => (
          <OptionRow
            label={item.name}
            detail={t('import_repair_areas', {
              before: formatArea(item.areaBeforeHa, unitSystem),
              after: formatArea(item.size.areaHa, unitSystem),
            })}
            checked={!refused.includes(item.id)}
            onPress={() => setRefused(toggled(refused, item.id))}
          />
        )}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  top: { gap: theme.space.sm, padding: theme.space.lg, paddingBottom: theme.space.sm },
});

export default RepairSheet;

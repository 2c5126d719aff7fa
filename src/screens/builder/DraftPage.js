import { useNavigation } from '@react-navigation/native';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import IconButton from '../../components/IconButton.js';
import Page from '../../components/Page.js';
import ProblemBanner from '../../components/ProblemBanner.js';
import { t } from '../../i18n/i18n.js';
import { useDraft } from './useDraft.js';
import { describeFault } from './words.js';

/** A page of the builder: undo and redo above; any `fault`, and Done or its own `footer`, below. */
const DraftPage = ({ right, fault, footer, ...page }) => {
  const { undo, redo, canUndo, canRedo, saveError, save } = useDraft();
  const navigation = useNavigation();
  return (
    <Page
      {...page}
      right={
        <>
          <IconButton icon='undo' label={t('undo')} disabled={!canUndo} onPress={undo} />
          {canRedo && <IconButton icon='redo' label={t('redo')} onPress={redo} />}
          {right}
        </>
      }
      footer={
        <>
          <ProblemBanner error={saveError} action={{ label: t('retry'), onPress: save }} />
          {fault && <Banner tone='warning' message={describeFault(fault)} />}
          {footer ?? <Button label={t('done')} onPress={() => navigation.goBack()} />}
        </>
      }
    />
  );
};

export default DraftPage;

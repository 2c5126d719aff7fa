import { StyleSheet, View } from 'react-native';
import ScreenStack from '../../components/ScreenStack.js';
import useLeaveGuard from '../../hooks/useLeaveGuard.js';
import useWide from '../../hooks/useWide.js';
import theme from '../../themes/theme.js';
import FieldPage from './field/FieldPage.js';
import OutlinePage from './outline/OutlinePage.js';
import PreviewPage from './PreviewPage.js';
import PublishPage from './PublishPage.js';
import ConditionPage from './rules/ConditionPage.js';
import FormulaPage from './rules/FormulaPage.js';
import { DraftContext, useNewDraft } from './useDraft.js';

const PAGES = {
  BuilderOutline: OutlinePage,
  BuilderField: FieldPage,
  BuilderCondition: ConditionPage,
  BuilderFormula: FormulaPage,
  BuilderPreview: PreviewPage,
  BuilderPublish: PublishPage,
};

/** The builder's own stack of pages, with the preview beside it where there is room. */
const Builder = ({ id, stored }) => {
  const draft = useNewDraft(id, stored);
  const wide = useWide();
  useLeaveGuard(Boolean(draft.saveError));
  return (
    <DraftContext.Provider value={draft}>
      <View style={styles.panes}>
        <View style={styles.pane}>
          <ScreenStack screens={PAGES} />
        </View>
        {wide && (
          <View style={[styles.pane, styles.side]}>
            <PreviewPage beside />
          </View>
        )}
      </View>
    </DraftContext.Provider>
  );
};

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1, overflow: 'hidden' },
  side: { borderLeftWidth: 1, borderColor: theme.colors.muted },
});

export default Builder;

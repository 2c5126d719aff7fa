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

const Panes = () => (
  <View style={styles.panes}>
    <View style={styles.pane}>
      <ScreenStack screens={PAGES} />
    </View>
    {useWide() && (
      <View style={[styles.pane, styles.side]}>
        <PreviewPage beside />
      </View>
    )}
  </View>
);
// One element for good, so that a keystroke does not draw the whole stack again.
const PANES = <Panes />;

/** The builder's own stack of pages, with the preview beside it where there is room. */
const Builder = ({ id, stored }) => {
  const draft = useNewDraft(id, stored);
  useLeaveGuard(Boolean(draft.saveError));
  return <DraftContext.Provider value={draft}>{PANES}</DraftContext.Provider>;
};

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1, overflow: 'hidden' },
  side: { borderLeftWidth: 1, borderColor: theme.colors.muted },
});

export default Builder;

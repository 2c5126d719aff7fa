import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionSheet from '../../components/ActionSheet.js';
import ToolButton from '../../components/map/ToolButton.js';
import useLandscape from '../../hooks/useLandscape.js';
import useWide from '../../hooks/useWide.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';

/** The `quick` actions, always one tap away, and `more`: in a menu on an upright phone, else beside them. */
const Toolbar = ({ quick, more }) => {
  const [open, setOpen] = useState(false);
  const landscape = useLandscape();
  const spread = useWide() || landscape;
  const usable = more.filter(({ disabled }) => !disabled);
  const menu = {
    icon: 'tools',
    title: t('editor_tools'),
    disabled: !usable.length,
    onPress: () => setOpen(true),
  };
  const columns = landscape ? 3 : 8;
  const size = spread ? { width: `${100 / columns}%` } : { flex: 1 };
  return (
    <View style={styles.bar}>
      {[...quick, ...(spread ? more : [menu])].map(({ detail, ...action }) => (
        <ToolButton
          key={action.title}
          {...action}
          accessibilityHint={detail}
          style={[styles.tool, size]}
        />
      ))}
      {open && (
        <ActionSheet title={t('editor_tools')} actions={usable} onClose={() => setOpen(false)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tool: { minHeight: theme.control },
  bar: { flexDirection: 'row', flexWrap: 'wrap', padding: theme.space.xs, paddingTop: 0 },
});

export default Toolbar;

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Collapsible from 'react-native-collapsible';
import theme from '../themes/theme.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** A heading that unfolds a part of the page which is long and seldom read. */
const FoldingSection = ({ title, children }) => {
  const [open, setOpen] = useState(false);
  return (
    <View>
      <Touchable aria-expanded={open} style={styles.top} onPress={() => setOpen(!open)}>
        <Text variant='heading' style={styles.title}>
          {title}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} color='muted' />
      </Touchable>
      <Collapsible collapsed={!open} duration={150} renderChildrenCollapsed={false}>
        <View style={styles.content}>{children}</View>
      </Collapsible>
    </View>
  );
};

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  content: { gap: theme.space.sm },
});

export default FoldingSection;

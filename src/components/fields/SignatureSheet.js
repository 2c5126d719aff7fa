import { useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { LIMITS } from '../../../rules/forms/schema.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';
import Button from '../Button.js';
import ButtonRow from '../ButtonRow.js';
import Sheet from '../Sheet.js';
import Text from '../Text.js';
import Signature from './Signature.js';

const always = () => true;
const never = () => false;

/** A pad to sign on with a finger. */
const SignatureSheet = ({ title, onSigned, onClose }) => {
  const [path, setPath] = useState('');
  const [size, setSize] = useState(null);
  const corner = useRef(null);

  // From page coordinates, since Android's `locationX` is relative to whatever is under the finger.
  const pointOf = ({ pageX, pageY }) =>
    `${Math.round(pageX - corner.current.x)} ${Math.round(pageY - corner.current.y)}`;
  const draw = (step) =>
    setPath((drawn) =>
      drawn.endsWith(step) || drawn.length + step.length > LIMITS.signature ? drawn : drawn + step,
    );
  const begin = ({ nativeEvent: touch }) => {
    corner.current = { x: touch.pageX - touch.locationX, y: touch.pageY - touch.locationY };
    draw(`M${pointOf(touch)}L${pointOf(touch)}`);
    // On Android this keeps any scrolling view from taking the gesture.
    return true;
  };

  // The pad is in the footer, which does not scroll.
  const footer = (
    <>
      <View
        accessible
        role='img'
        aria-label={t('signature_pad')}
        style={styles.pad}
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: Math.round(layout.width), height: Math.round(layout.height) })
        }
        onStartShouldSetResponder={always}
        onResponderTerminationRequest={never}
        onResponderGrant={begin}
        onResponderMove={({ nativeEvent }) => draw(`L${pointOf(nativeEvent)}`)}
      >
        <View style={styles.line} />
        {size && Boolean(path) && (
          <Signature label={title} value={{ path, ...size }} style={styles.ink} />
        )}
      </View>
      <ButtonRow>
        <Button kind='outline' label={t('clear')} disabled={!path} onPress={() => setPath('')} />
        <Button label={t('done')} disabled={!path} onPress={() => onSigned({ path, ...size })} />
      </ButtonRow>
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <Text color='muted'>{t('signature_how')}</Text>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  pad: {
    height: 180,
    borderRadius: theme.radius,
    backgroundColor: theme.colors.tint,
    ...Platform.select({ web: { touchAction: 'none', userSelect: 'none' } }),
  },
  ink: { flex: 1, pointerEvents: 'none' },
  line: {
    position: 'absolute',
    right: theme.space.xl,
    bottom: 40,
    left: theme.space.xl,
    height: 1,
    backgroundColor: theme.colors.muted,
    pointerEvents: 'none',
  },
});

export default SignatureSheet;

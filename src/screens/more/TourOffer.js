import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button.js';
import IconButton from '../../components/IconButton.js';
import { TextGrowth } from '../../components/Text.js';
import { t } from '../../i18n/i18n.js';
import { settingsChanged } from '../../redux/settings.js';
import theme from '../../themes/theme.js';

/** Offers the tour on first use without standing in the way of the map. */
const TourOffer = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const seen = useSelector(({ settings }) => settings.tourSeen);
  if (seen) return null;
  const dismiss = () => dispatch(settingsChanged({ tourSeen: true }));
  const start = () => {
    dismiss();
    navigation.navigate('Tour');
  };
  return (
    <View style={styles.strip}>
      <TextGrowth value={theme.growth.tools}>
        <Button
          kind='quiet'
          icon='help-circle-outline'
          label={t('tour_offer')}
          onPress={start}
          style={styles.offer}
        />
      </TextGrowth>
      <IconButton icon='close' label={t('tour_skip')} onPress={dismiss} />
    </View>
  );
};

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', backgroundColor: theme.colors.tint },
  offer: { flex: 1 },
});

export default TourOffer;

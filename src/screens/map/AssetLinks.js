import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { iconOf, kindLabel, sizeLabel } from '../../components/assetLook.js';
import Button from '../../components/Button.js';
import ListRow from '../../components/ListRow.js';
import Section from '../../components/Section.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { t } from '../../i18n/i18n.js';

const [FIRST, MORE] = [5, 50];

/** A titled list of assets that each open their own page; nothing if there are none. */
const AssetLinks = ({ title, assets }) => {
  const { push } = useNavigation();
  const unitSystem = useUnitSystem();
  const [limit, setLimit] = useState(FIRST);
  if (!assets?.length) return null;
  return (
    <Section title={title}>
      <View>
        {assets.slice(0, limit).map((asset) => (
          <ListRow
            key={asset.id}
            flush
            chevron
            icon={iconOf(asset)}
            title={asset.name}
            detail={kindLabel(asset)}
            figure={sizeLabel(asset, unitSystem)}
            onPress={() => push('AssetDetail', { assetId: asset.id })}
          />
        ))}
      </View>
      {assets.length > limit && (
        <Button kind='text' label={t('map_panel_more')} onPress={() => setLimit(limit + MORE)} />
      )}
    </Section>
  );
};

export default AssetLinks;

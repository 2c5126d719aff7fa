import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { LEVELS } from '../../../rules/tables/assets.js';
import { AssetOptions } from '../../components/AssetPicker.js';
import Header from '../../components/Header.js';
import IconButton from '../../components/IconButton.js';
import useLandscape from '../../hooks/useLandscape.js';
import { useOrganisation } from '../../hooks/useMembers.js';
import useWide from '../../hooks/useWide.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';
import MapToolbar from './MapToolbar.js';

/** The Map's band: the tools, and a search that gives `onFind` an asset's id. */
const MapHeader = ({ onFind, ...tools }) => {
  const [finding, setFinding] = useState(false);
  const wide = [useWide(), useLandscape()].some(Boolean);
  const toolbar = (
    <MapToolbar {...tools} spaced={wide} style={wide ? styles.beside : styles.below} />
  );
  return (
    <Header
      home
      title={useOrganisation().name}
      right={
        <>
          {wide && toolbar}
          <IconButton icon='magnify' label={t('map_find')} onPress={() => setFinding(true)} />
        </>
      }
    >
      {!wide && toolbar}
      {finding && (
        <AssetOptions
          menu
          title={t('map_find')}
          levels={LEVELS}
          onChange={onFind}
          onClose={() => setFinding(false)}
        />
      )}
    </Header>
  );
};

const styles = StyleSheet.create({
  below: { marginHorizontal: theme.space.sm, marginBottom: theme.space.sm },
  beside: { margin: theme.space.xs },
});

export default MapHeader;

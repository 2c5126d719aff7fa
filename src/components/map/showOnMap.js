/** Closes any flow and shows `{ assetId }` or `{ bbox }` on the Map tab. */
const showOnMap = (navigation, focus) =>
  navigation.navigate(
    'Tabs',
    { screen: 'MapTab', params: { screen: 'Map', params: { focus: { ...focus } }, pop: true } },
    { pop: true },
  );

export default showOnMap;

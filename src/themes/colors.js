/** The palette. It stands apart from the theme because the map page draws with it too. */
export default {
  page: '#FFFFFF',
  text: '#0B3954',
  muted: '#3A6A84',
  band: '#9BDCF2',
  tint: '#E3F4FC',
  divider: '#E2E9EE',
  action: '#D01C4B',
  actionTint: '#FDEEF2',
  success: '#17703F',
  successTint: '#E6F4EC',
  warning: '#9A5200',
  warningTint: '#FFF3DF',
  scrim: 'rgba(11, 57, 84, 0.5)',
};

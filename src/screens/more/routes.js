import MembersScreen from './MembersScreen.js';
import MoreScreen from './MoreScreen.js';
import OrganisationSettingsScreen from './OrganisationSettingsScreen.js';
import SettingsScreen from './SettingsScreen.js';
import TourScreen from './TourScreen.js';

export default {
  homes: { More: MoreScreen },
  details: {
    Members: MembersScreen,
    Settings: SettingsScreen,
    OrganisationSettings: OrganisationSettingsScreen,
  },
  flows: { Tour: TourScreen },
};

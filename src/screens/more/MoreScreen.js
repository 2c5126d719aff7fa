import { Fragment } from 'react';
import { isAdmin, isManager } from '../../../rules/roles.js';
import ListBand from '../../components/ListBand.js';
import ListRow from '../../components/ListRow.js';
import Page from '../../components/Page.js';
import { useMe, useOrganisation } from '../../hooks/useMembers.js';
import { t } from '../../i18n/i18n.js';

const everyone = () => true;

const MENU = {
  more_review: [
    ['Dashboard', 'chart-box-outline', 'more_dashboard', everyone],
    ['Trace', 'source-branch', 'more_trace', everyone],
    ['Export', 'export-variant', 'more_export', everyone],
  ],
  more_field: [
    ['RapidSessions', 'map-marker-multiple-outline', 'more_rapid', everyone],
    ['Equipment', 'tractor', 'more_equipment', everyone],
    ['Sensors', 'access-point', 'more_sensors', everyone],
    ['Weather', 'weather-partly-cloudy', 'more_weather', isManager],
    ['TilePacks', 'satellite-variant', 'more_imagery', everyone],
  ],
  more_manage: [
    ['Templates', 'form-select', 'more_templates', isAdmin],
    ['Members', 'account-multiple-outline', 'more_members', isAdmin],
    ['Trash', 'trash-can-outline', 'more_trash', everyone],
    ['Settings', 'cog-outline', 'more_settings', everyone],
  ],
};

const MoreScreen = ({ navigation }) => {
  const me = useMe();
  return (
    <Page home flush title={useOrganisation().name}>
      {Object.entries(MENU).map(([group, entries]) => (
        <Fragment key={group}>
          <ListBand title={t(group)} />
          {entries.map(
            ([route, icon, words, allowed]) =>
              allowed(me) && (
                <ListRow
                  key={route}
                  chevron
                  icon={icon}
                  title={t(words)}
                  onPress={() => navigation.navigate(route)}
                />
              ),
          )}
        </Fragment>
      ))}
    </Page>
  );
};

export default MoreScreen;

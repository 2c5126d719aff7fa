import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import useLandscape from '../hooks/useLandscape.js';
import { t } from '../i18n/i18n.js';
import TourOffer from '../screens/more/TourOffer.js';
import { DETAILS, HOMES } from './routes.js';
import Scene from '../components/Scene.js';
import ScreenStack from '../components/ScreenStack.js';
import TabBar from './TabBar.js';

const Tab = createBottomTabNavigator();

const ICONS = {
  Map: 'map',
  Assets: 'file-tree',
  Records: 'clipboard-text',
  Work: 'briefcase-clock',
  More: 'dots-horizontal-circle',
};

const renderTabBar = (props) => <TabBar {...props} />;

/** Five tabs, each with a stack of its own. */
const Tabs = () => {
  const tabBarPosition = useLandscape() ? 'left' : 'bottom';
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false, tabBarPosition }}>
      {Object.entries(ICONS)
        .filter(([name]) => HOMES[name])
        .map(([name, icon]) => (
          <Tab.Screen
            key={name}
            name={`${name}Tab`}
            options={{ icon, title: t(`tab_${name.toLowerCase()}`) }}
          >
            {() => (
              <Scene>
                <ScreenStack screens={{ [name]: HOMES[name], ...DETAILS }} />
                {name === 'Map' && <TourOffer />}
              </Scene>
            )}
          </Tab.Screen>
        ))}
    </Tab.Navigator>
  );
};

export default Tabs;

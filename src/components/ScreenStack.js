import { createStackNavigator } from '@react-navigation/stack';
import { memo } from 'react';
import { Platform } from 'react-native';
import FaultBoundary from './FaultBoundary.js';
import Scene from './Scene.js';

const Stack = createStackNavigator();

// Without `flex`, a browser would scroll the whole page, header and all.
const OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

// Detached in a browser, a list would measure every row as zero high, draw them all and lose its place.
const DETACH = Platform.OS !== 'web';

const guarded = ({ children }) => (
  <Scene>
    <FaultBoundary>{children}</FaultBoundary>
  </Scene>
);

/** A stack of screens by route name; the first is its root. Screens draw their own headers. */
const ScreenStack = ({ screens }) => (
  <Stack.Navigator screenOptions={OPTIONS} screenLayout={guarded} detachInactiveScreens={DETACH}>
    {Object.entries(screens).map(([name, component]) => (
      <Stack.Screen key={name} name={name} component={component} />
    ))}
  </Stack.Navigator>
);

export default memo(ScreenStack);

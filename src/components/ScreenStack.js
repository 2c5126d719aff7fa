import { createStackNavigator } from '@react-navigation/stack';
import FaultBoundary from './FaultBoundary.js';
import Scene from './Scene.js';

const Stack = createStackNavigator();

// Without `flex`, a browser would scroll the whole page, header and all.
const OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

const guarded = ({ children }) => (
  <Scene>
    <FaultBoundary>{children}</FaultBoundary>
  </Scene>
);

/** A stack of screens by route name; the first is its root. Screens draw their own headers. */
const ScreenStack = ({ screens }) => (
  <Stack.Navigator screenOptions={OPTIONS} screenLayout={guarded}>
    {Object.entries(screens).map(([name, component]) => (
      <Stack.Screen key={name} name={name} component={component} />
    ))}
  </Stack.Navigator>
);

export default ScreenStack;

import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';
import { Platform } from 'react-native';
import theme from '../themes/theme.js';
import ScreenStack from '../components/ScreenStack.js';

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: theme.colors.page },
};

// A browser's Back button walks the stacks. The address stays `/`, since routes carry whole shapes.
const HISTORY = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};

/** A navigation container around one root stack. A new `language` draws every screen afresh, in place. */
const Frame = ({ screens, language }) => {
  const [place, setPlace] = useState();
  return (
    <NavigationContainer
      key={language}
      theme={THEME}
      linking={HISTORY}
      documentTitle={{ enabled: false }}
      initialState={place}
      onStateChange={setPlace}
    >
      <ScreenStack screens={screens} />
    </NavigationContainer>
  );
};

export default Frame;
